import type { SkShader } from '@shopify/react-native-skia';
import type { PagePyramid } from '../page/pagePyramid';
import { createRuntimeShader, sampleLinear } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';
import type { Illumination } from './estimateIllumination';

const DEFAULT_SHARPENING = 0.8;

const FLATTENING_SKSL = `
  uniform shader page;
  uniform shader blurredPage;
  uniform shader paperColors;
  uniform float sharpening;

  // Reflectances. Noise and show-through fade to white between the last two.
  const float BLACK_POINT = 0.08;
  const float FADE_START = 0.82;
  const float WHITE_POINT = 0.93;

  half4 main(float2 position) {
    float3 color = page.eval(position).rgb;
    float3 paperColor = paperColors.eval(position).rgb;
    half4 result = half4(1);
    if (any(lessThan(color, WHITE_POINT * paperColor))) {
      // Sharpening comes first, so that thin pale strokes escape the fade.
      color += sharpening * (color - blurredPage.eval(position).rgb);
      float3 reflectance = color / (paperColor + 0.001);
      float darkest = min(reflectance.r, min(reflectance.g, reflectance.b));
      float fade = saturate((darkest - FADE_START) / (WHITE_POINT - FADE_START));
      result.rgb = mix(saturate((reflectance - BLACK_POINT) / (1 - BLACK_POINT)), float3(1), fade);
    }
    return result;
  }`;

/**
 * Divides `page` by the illumination, which makes the paper white and keeps the color of print.
 * Both `page` and the result take mask coordinates.
 */
export function createFlatteningShader(
  scope: SkiaScope,
  { pyramid, illumination }: { pyramid: PagePyramid; illumination: Illumination },
  page: SkShader,
  sharpening = DEFAULT_SHARPENING,
): SkShader {
  if (illumination.isClean) return page;
  const maps = [pyramid.quarterImage, illumination.paperColors].map((image) =>
    sampleLinear(scope, image, pyramid.gridExtent),
  );
  return createRuntimeShader(scope, FLATTENING_SKSL, [page, ...maps], [sharpening]);
}
