import type { SkImage } from '@shopify/react-native-skia';
import type { YieldIfDue } from '../../model/timeSlice';
import { LUMA_SKSL } from '../color';
import { estimateIllumination, type Illumination } from '../illumination/estimateIllumination';
import { buildPagePyramid, type PagePyramid } from '../page/pagePyramid';
import { dilateImage, erodeImage } from '../skia/morphology';
import { readPixels, type RgbaPixels } from '../skia/pixels';
import { applyShader } from '../skia/renderImage';
import { halveImage } from '../skia/resizeImage';
import type { SkiaScope } from '../skia/SkiaScope';
import { estimateNoiseContrast } from './estimateNoiseContrast';

const STROKE_COLOR_SKSL = `
  uniform shader halfImage;
  uniform shader background;

  half4 main(float2 cell) {
    half4 darkest = half4(1);
    for (float row = -1.5; row < 2; row++) {
      float2 center = 4 * cell + float2(0, row);
      darkest = min(darkest, min(
        min(halfImage.eval(center - float2(1.5, 0)), halfImage.eval(center - float2(0.5, 0))),
        min(halfImage.eval(center + float2(0.5, 0)), halfImage.eval(center + float2(1.5, 0)))));
    }
    return half4(saturate((darkest.rgb + 0.01) / (background.eval(cell).rgb + 0.01)), 1);
  }`;

const LEVELS_SKSL = `
  uniform shader background;
  uniform shader strokeColors;
  uniform shader meanColors;
  uniform shader paperColors;
  ${LUMA_SKSL}

  half4 main(float2 cell) {
    float3 weights = LUMA / (paperColors.eval(cell).rgb + 0.001);
    float3 backgroundColor = background.eval(cell).rgb;
    return saturate(half4(
      dot(backgroundColor, weights),
      dot(backgroundColor * strokeColors.eval(cell).rgb, weights),
      dot(meanColors.eval(cell).rgb, weights),
      1));
  }`;

/** The channels of `PageAnalysis.levels`. */
export const LEVEL_CHANNELS = { background: 0, darkest: 1, mean: 2 };

/** Every image and pixel array here has one pixel for each cell of `pyramid`. */
export interface PageAnalysis {
  pyramid: PagePyramid;
  illumination: Illumination;
  /** The brightest color within one cell's distance. */
  localMaximum: SkImage;
  /** The color of the paper or fill behind strokes up to about 2 mm wide. */
  background: SkImage;
  /** The darkest color divided by `background`: white where there is no stroke. */
  strokeColors: SkImage;
  strokePixels: RgbaPixels;
  /** Lumas on a scale where the paper has 255, in the channels of LEVEL_CHANNELS. */
  levels: RgbaPixels;
  /** The contrast, 0..1, up to which a stroke is noise, paper texture or show-through. */
  noiseContrast: number;
}

export async function analyzePage(
  scope: SkiaScope,
  page: SkImage,
  yieldIfDue: YieldIfDue,
): Promise<PageAnalysis> {
  const pyramid = buildPagePyramid(scope, page);
  const { gridSize, halfImage, quarterImage, cellMaximum } = pyramid;
  const illumination = await estimateIllumination(scope, pyramid, yieldIfDue);

  const localMaximum = dilateImage(scope, cellMaximum, 1);
  // The larger radius assigns a cell on a fill's edge to the fill, so that the edge is no stroke.
  const background = erodeImage(scope, localMaximum, 1 + 1);
  const strokeColors = applyShader(scope, gridSize, STROKE_COLOR_SKSL, [halfImage, background]);
  const levelInputs = [
    background,
    strokeColors,
    halveImage(scope, quarterImage),
    illumination.paperColors,
  ];
  const levels = readPixels(applyShader(scope, gridSize, LEVELS_SKSL, levelInputs));
  const strokePixels = readPixels(strokeColors);
  await yieldIfDue();

  const noiseContrast = estimateNoiseContrast(strokePixels);
  await yieldIfDue();
  return {
    pyramid,
    illumination,
    localMaximum,
    background,
    strokeColors,
    strokePixels,
    levels,
    noiseContrast,
  };
}
