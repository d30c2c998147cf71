import type { SkImage } from '@shopify/react-native-skia';
import type { YieldIfDue } from '../../model/timeSlice';
import type { PagePyramid } from '../page/pagePyramid';
import { thresholdRedChannel } from '../regions';
import { dilateImage, erodeImage } from '../skia/morphology';
import { readPixels } from '../skia/pixels';
import { applyShader, renderImage } from '../skia/renderImage';
import type { SkiaScope } from '../skia/SkiaScope';
import { inpaintImage } from './inpaintImage';
import { segmentPaper } from './segmentPaper';

/** In cells. Text, rules and highlighter up to about 5 mm wide vanish from the background. */
const DILATION_RADIUS = 3;
/** One cell more moves a shadow's edge into the light, where the error clips to white. */
const EROSION_RADIUS = DILATION_RADIUS + 1;
/** The second difference over the brightness, 0..255, from which a cell is on a sharp edge. */
const MIN_EDGE_SHARPNESS = 10;

const SHARPNESS_SKSL = `
  uniform shader background;

  half4 main(float2 cell) {
    float3 center = background.eval(cell).rgb;
    float3 horizontal =
      background.eval(cell - float2(1, 0)).rgb + background.eval(cell + float2(1, 0)).rgb;
    float3 vertical =
      background.eval(cell - float2(0, 1)).rgb + background.eval(cell + float2(0, 1)).rgb;
    float3 curvature = max(abs(horizontal - 2 * center), abs(vertical - 2 * center));
    // The offset keeps the noise of dark cells from counting as edges.
    float3 sharpness = curvature / (center + 0.1);
    return half4(max(sharpness.r, max(sharpness.g, sharpness.b)), 0, 0, 1);
  }`;

export interface Illumination {
  /** The color that blank paper would have in each cell. */
  paperColors: SkImage;
  /** True when the page needs no correction. `paperColors` is then white. */
  isClean: boolean;
}

export async function estimateIllumination(
  scope: SkiaScope,
  { gridSize, localMaximum }: PagePyramid,
  yieldIfDue: YieldIfDue,
): Promise<Illumination> {
  const background = erodeImage(
    scope,
    dilateImage(scope, localMaximum, DILATION_RADIUS - 1),
    EROSION_RADIUS,
  );
  const sharpness = readPixels(applyShader(scope, gridSize, SHARPNESS_SKSL, [background]));
  await yieldIfDue();
  const { figureMask, isClean } = await segmentPaper(
    readPixels(background),
    thresholdRedChannel(sharpness, MIN_EDGE_SHARPNESS),
    EROSION_RADIUS,
    yieldIfDue,
  );
  await yieldIfDue();
  if (isClean) {
    const white = renderImage(scope, gridSize, (canvas) => canvas.clear(scope.skia.Color('white')));
    return { paperColors: white, isClean };
  }
  return { paperColors: inpaintImage(scope, background, figureMask), isClean };
}
