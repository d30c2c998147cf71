import type { SkImage } from '@shopify/react-native-skia';
import type { YieldIfDue } from '../../model/timeSlice';
import { LUMA_SKSL } from '../color';
import { estimateIllumination, type Illumination } from '../illumination/estimateIllumination';
import { buildPagePyramid, type PagePyramid } from '../page/pagePyramid';
import { erodeImage } from '../skia/morphology';
import { readPixels, type RgbaPixels } from '../skia/pixels';
import { applyShader } from '../skia/renderImage';
import { halveImage } from '../skia/resizeImage';
import type { SkiaScope } from '../skia/SkiaScope';

const CELL_MINIMUM_SKSL = `
  uniform shader halfImage;

  half4 findRowMinimum(float2 center) {
    return min(
      min(halfImage.eval(center - float2(1.5, 0)), halfImage.eval(center - float2(0.5, 0))),
      min(halfImage.eval(center + float2(0.5, 0)), halfImage.eval(center + float2(1.5, 0))));
  }

  half4 main(float2 cell) {
    float2 center = 4 * cell;
    return min(
      min(findRowMinimum(center - float2(0, 1.5)), findRowMinimum(center - float2(0, 0.5))),
      min(findRowMinimum(center + float2(0, 0.5)), findRowMinimum(center + float2(0, 1.5))));
  }`;

const STROKE_COLOR_SKSL = `
  uniform shader background;
  uniform shader cellMinimum;
  uniform shader paperColors;

  half4 main(float2 cell) {
    float3 backgroundColor = background.eval(cell).rgb;
    // The lower bounds keep the noise of a dark fill or a deep shadow from being amplified.
    float3 reference = max(backgroundColor, max(0.7 * paperColors.eval(cell).rgb, 0.15));
    return half4(saturate(1 - (backgroundColor - cellMinimum.eval(cell).rgb) / reference), 1);
  }`;

const LEVELS_SKSL = `
  uniform shader background;
  uniform shader cellMinimum;
  uniform shader paperColors;
  uniform shader cellMean;
  ${LUMA_SKSL}

  half4 main(float2 cell) {
    float3 lumas = float3(
      dot(background.eval(cell).rgb, LUMA),
      dot(cellMinimum.eval(cell).rgb, LUMA),
      dot(cellMean.eval(cell).rgb, LUMA));
    return half4(saturate(lumas / (dot(paperColors.eval(cell).rgb, LUMA) + 0.001)), 1);
  }`;

/** The channels of `PageAnalysis.levels`. */
export const LEVEL_CHANNELS = { background: 0, darkest: 1, mean: 2 };

export function readLevel(
  { rgba }: RgbaPixels,
  index: number,
  channel: keyof typeof LEVEL_CHANNELS,
): number {
  return rgba[4 * index + LEVEL_CHANNELS[channel]];
}

/** A map of the cells, both for shaders and for JavaScript. */
interface CellMap {
  image: SkImage;
  pixels: RgbaPixels;
}

/** Every image here has one pixel for each cell of `pyramid`. */
export interface PageAnalysis {
  pyramid: PagePyramid;
  illumination: Illumination;
  cellMinimum: SkImage;
  cellMean: SkImage;
  /** The color of the paper or fill behind strokes up to about 2 mm wide. */
  background: SkImage;
  /** The darkest color as it would look on white: white where there is no stroke. */
  strokeColors: CellMap;
  /** Lumas on a scale where the paper has 255, in the channels of LEVEL_CHANNELS. */
  levels: CellMap;
}

export async function analyzePage(
  scope: SkiaScope,
  page: SkImage,
  yieldIfDue: YieldIfDue,
): Promise<PageAnalysis> {
  const pyramid = buildPagePyramid(scope, page);
  const { gridSize, halfImage, quarterImage, localMaximum } = pyramid;
  const illumination = await estimateIllumination(scope, pyramid, yieldIfDue);

  const cellMinimum = applyShader(scope, gridSize, CELL_MINIMUM_SKSL, [halfImage]);
  const cellMean = halveImage(scope, quarterImage);
  // The larger radius assigns a cell on a fill's edge to the fill, so that the edge is no stroke.
  const background = erodeImage(scope, localMaximum, 2);

  const renderCellMap = (sksl: string, images: SkImage[]): CellMap => {
    const image = applyShader(scope, gridSize, sksl, images);
    return { image, pixels: readPixels(image) };
  };
  const inputs = [background, cellMinimum, illumination.paperColors];
  const strokeColors = renderCellMap(STROKE_COLOR_SKSL, inputs);
  const levels = renderCellMap(LEVELS_SKSL, [...inputs, cellMean]);
  await yieldIfDue();
  return { pyramid, illumination, cellMinimum, cellMean, background, strokeColors, levels };
}
