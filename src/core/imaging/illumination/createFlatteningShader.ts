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
  const float FADE_START = 0.85;
  const float WHITE_POINT = 0.95;
  // Sensor noise does not shrink with the light, so a deep shadow needs a lower white point.
  const float SENSOR_NOISE = 0.016;

  half4 flattenColor(float2 position, float3 color, float3 paperColor) {
    // Sharpening comes first, so that thin pale strokes escape the fade.
    color += sharpening * (color - blurredPage.eval(position).rgb);
    float3 gain = 1 / (paperColor + 0.001);
    float3 lifted = gain * (color + SENSOR_NOISE);
    float darkest = min(lifted.r, min(lifted.g, lifted.b));
    float fade = saturate((darkest - FADE_START) / (WHITE_POINT - FADE_START));
    float3 stretched = saturate((gain * color - BLACK_POINT) / (1 - BLACK_POINT));
    return half4(mix(stretched, float3(1), fade), 1);
  }

  half4 main(float2 position) {
    float3 color = page.eval(position).rgb;
    float3 paperColor = paperColors.eval(position).rgb;
    bool isPrint = any(lessThan(color + SENSOR_NOISE, WHITE_POINT * paperColor));
    return isPrint ? flattenColor(position, color, paperColor) : half4(1);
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
