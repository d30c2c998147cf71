import type { SkImage, SkShader } from '@shopify/react-native-skia';
import { LUMA_SKSL } from '../color';
import { createRuntimeShader, sampleLinear, sampleNearest } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';
import type { PageAnalysis } from './analyzePage';

const TEXT_REMOVAL_SKSL = `
  uniform shader page;
  uniform shader background;
  uniform shader thresholds;
  ${LUMA_SKSL}

  // In mask pixels: how far the blurred edge of a stroke extends beyond the mask.
  const float HALO_RADIUS = 3;

  half4 findDarkerOpposite(float2 position, float2 direction) {
    float2 offset = HALO_RADIUS * direction;
    return min(page.eval(position - offset), page.eval(position + offset));
  }

  float findDarkestLuma(float2 position) {
    half4 darkest = findDarkerOpposite(position, float2(1, 0));
    darkest = min(darkest, findDarkerOpposite(position, float2(0, 1)));
    darkest = min(darkest, findDarkerOpposite(position, float2(0.5, 0.5)));
    darkest = min(darkest, findDarkerOpposite(position, float2(0.5, -0.5)));
    return dot(darkest.rgb, LUMA);
  }

  half4 main(float2 position) {
    half4 color = page.eval(position);
    half4 backgroundColor = background.eval(position);
    float luma = dot(color.rgb, LUMA);
    float backgroundLuma = dot(backgroundColor.rgb, LUMA);
    // The mask is thresholded after sharpening, so it also holds somewhat lighter pixels.
    float threshold = mix(thresholds.eval(position).r, backgroundLuma, 0.25);
    bool canBeHalo = luma >= threshold && luma < 0.96 * backgroundLuma;
    float darkestLuma = canBeHalo ? findDarkestLuma(position) : 0;
    return darkestLuma >= threshold ? color : backgroundColor;
  }`;

/**
 * The page in mask coordinates, with the background in place of the pixels below `thresholds`
 * and of their halos. A lighter line that crosses a word is not in the mask, and stays.
 */
export function createTextRemovalShader(
  scope: SkiaScope,
  { pyramid, background }: PageAnalysis,
  thresholds: SkImage,
): SkShader {
  const { page, maskSize, gridExtent } = pyramid;
  const children = [
    sampleLinear(scope, page, maskSize),
    sampleNearest(scope, background, gridExtent),
    sampleLinear(scope, thresholds, gridExtent),
  ];
  return createRuntimeShader(scope, TEXT_REMOVAL_SKSL, children);
}
