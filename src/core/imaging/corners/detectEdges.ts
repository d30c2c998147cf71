import type { SkImage } from '@shopify/react-native-skia';
import { getImageSize } from '../skia/imageSize';
import { readPixels, type RgbaPixels } from '../skia/pixels';
import { applyShader } from '../skia/renderImage';
import type { SkiaScope } from '../skia/SkiaScope';

/** Di Zenzo's color gradient, which also finds a border between colors of equal brightness. */
const GRADIENT_SKSL = `
  uniform shader image;

  float3 computeDifference(float2 position, float2 offset) {
    return image.eval(position + offset).rgb - image.eval(position - offset).rgb;
  }

  half4 main(float2 position) {
    float3 falling = computeDifference(position, float2(1, 1));
    float3 rising = computeDifference(position, float2(1, -1));
    float3 alongX = (2 * computeDifference(position, float2(1, 0)) + falling + rising) / 4;
    float3 alongY = (2 * computeDifference(position, float2(0, 1)) + falling - rising) / 4;
    float2 tensor = float2(dot(alongX, alongX) - dot(alongY, alongY), 2 * dot(alongX, alongY));
    float angle = mod(degrees(atan(tensor.y, tensor.x + 1e-9)) / 2, 180);
    return half4(saturate(sqrt(length(tensor) / 3)), angle / 255, 0, 1);
  }`;

const THINNING_SKSL = `
  uniform shader gradient;

  // Steps in color, 0..1. Weights saturate early, so a long faint edge beats a short strong one.
  const float MIN_STEP = 0.012;
  const float FULL_WEIGHT_STEP = 0.12;

  half4 main(float2 position) {
    float2 center = gradient.eval(position).rg;
    float angle = radians(255 * center.g);
    float2 normal = float2(cos(angle), sin(angle));
    bool isEdge = center.r > MIN_STEP &&
      center.r >= gradient.eval(position + normal).r &&
      center.r > gradient.eval(position - normal).r;
    float weight = isEdge ? sqrt(saturate(center.r / FULL_WEIGHT_STEP)) : 0;
    return half4(weight, center.g, isEdge ? sqrt(center.r) : 0, 1);
  }`;

/**
 * `weight` and `strength` are 0..255, and 0 off the edges; `strength` does not saturate early.
 * `degrees` is the angle of the edge's normal, 0..180.
 */
export const EDGE_CHANNELS = { weight: 0, degrees: 1, strength: 2 };

/** The edges of `image`, one pixel wide, in the channels of EDGE_CHANNELS. */
export function detectEdges(scope: SkiaScope, image: SkImage): RgbaPixels {
  const size = getImageSize(image);
  const gradient = applyShader(scope, size, GRADIENT_SKSL, [image]);
  return readPixels(applyShader(scope, size, THINNING_SKSL, [gradient]));
}
