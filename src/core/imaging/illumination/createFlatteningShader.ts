import type { SkShader } from '@shopify/react-native-skia';
import type { Size } from '../../model/geometry';
import { createRuntimeShader, sampleLinear } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';
import type { Illumination } from './estimateIllumination';

const FLATTENING_SKSL = `
  uniform shader page;
  uniform shader paperColors;

  // Reflectances. Noise and show-through fade to white between the last two.
  const float BLACK_POINT = 0.12;
  const float FADE_START = 0.8;
  const float WHITE_POINT = 0.92;

  half4 main(float2 position) {
    float3 reflectance = page.eval(position).rgb / (paperColors.eval(position).rgb + 0.001);
    float darkest = min(reflectance.r, min(reflectance.g, reflectance.b));
    half4 color = half4(1);
    if (darkest < WHITE_POINT) {
      float fade = max(0, (darkest - FADE_START) / (WHITE_POINT - FADE_START));
      color.rgb = mix(saturate((reflectance - BLACK_POINT) / (1 - BLACK_POINT)), float3(1), fade);
    }
    return color;
  }`;

/**
 * Divides `page` by the illumination, which makes the paper white and keeps the color of ink.
 * `gridExtent` is the extent of the cell grid in the coordinates of `page`.
 */
export function createFlatteningShader(
  scope: SkiaScope,
  page: SkShader,
  { paperColors, isClean }: Illumination,
  gridExtent: Size,
): SkShader {
  if (isClean) return page;
  return createRuntimeShader(scope, FLATTENING_SKSL, [
    page,
    sampleLinear(scope, paperColors, gridExtent),
  ]);
}
