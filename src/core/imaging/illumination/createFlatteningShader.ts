import type { SkImage, SkShader } from '@shopify/react-native-skia';
import { LUMA_SKSL } from '../color';
import type { PagePyramid } from '../page/pagePyramid';
import { createRuntimeShader, sampleLinear } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';
import type { Illumination } from './estimateIllumination';

const DEFAULT_SHARPENING = 0.8;

const FLATTENING_SKSL = `
  uniform shader page;
  uniform shader blurredPage;
  uniform shader paperColors;
  uniform shader thresholds;
  uniform float sharpening;
  ${LUMA_SKSL}

  // Reflectances. Noise and show-through fade to white from FADE_START to WHITE_POINT.
  const float BLACK_POINT = 0.08;
  const float FADE_START = 0.85;
  const float WHITE_POINT = 0.95;
  // Sensor noise does not shrink with the light, so a deep shadow needs a lower white point.
  const float SENSOR_NOISE = 0.016;

  // In luma, on each side of the threshold.
  const float STROKE_EDGE_WIDTH = 0.01;
  // A stroke whose edge has less contrast is darkened, by up to MAX_STROKE_GAIN.
  const float LEGIBLE_EDGE_CONTRAST = 0.15;
  const float MAX_STROKE_GAIN = 1.7;

  half4 flattenColor(float2 position, float3 color, float3 paperColor, float threshold) {
    // Sharpening comes first, so that thin pale strokes escape the fade.
    color += sharpening * (color - blurredPage.eval(position).rgb);
    float3 gain = 1 / (paperColor + 0.001);
    float3 darkness = 1 - saturate((gain * color - BLACK_POINT) / (1 - BLACK_POINT));

    float3 lifted = gain * (color + SENSOR_NOISE);
    float darkest = min(lifted.r, min(lifted.g, lifted.b));
    float paperGain = saturate((WHITE_POINT - darkest) / (WHITE_POINT - FADE_START));

    float edgeContrast = max(0.001, 1 - threshold / (dot(paperColor, LUMA) + 0.001));
    float strokeGain = clamp(LEGIBLE_EDGE_CONTRAST / edgeContrast, 1, MAX_STROKE_GAIN);

    float paperShare =
      smoothstep(-STROKE_EDGE_WIDTH, STROKE_EDGE_WIDTH, dot(color, LUMA) - threshold);
    return half4(saturate(1 - mix(strokeGain, paperGain, paperShare) * darkness), 1);
  }

  half4 main(float2 position) {
    float3 color = page.eval(position).rgb;
    float3 paperColor = paperColors.eval(position).rgb;
    float threshold = thresholds.eval(position).r;
    bool isStroke = dot(color, LUMA) < threshold + STROKE_EDGE_WIDTH;
    bool isDark = any(lessThan(color + SENSOR_NOISE, WHITE_POINT * paperColor));
    return isStroke || isDark ? flattenColor(position, color, paperColor, threshold) : half4(1);
  }`;

interface FlatteningOptions {
  /** From `renderThresholds`. Without them, every faint mark fades. */
  thresholds?: SkImage;
  sharpening?: number;
}

/**
 * Divides `page` by the illumination, which makes the paper white and keeps the color of print.
 * Both `page` and the result take mask coordinates.
 */
export function createFlatteningShader(
  scope: SkiaScope,
  { pyramid, illumination }: { pyramid: PagePyramid; illumination: Illumination },
  page: SkShader,
  { thresholds, sharpening = DEFAULT_SHARPENING }: FlatteningOptions = {},
): SkShader {
  if (illumination.isClean) return page;
  const maps = [pyramid.quarterImage, illumination.paperColors].map((image) =>
    sampleLinear(scope, image, pyramid.gridExtent),
  );
  const thresholdShader = thresholds
    ? sampleLinear(scope, thresholds, pyramid.gridExtent)
    : scope.own(scope.skia.Shader.MakeColor(scope.skia.Color('black')));
  const children = [page, ...maps, thresholdShader];
  return createRuntimeShader(scope, FLATTENING_SKSL, children, [sharpening]);
}
