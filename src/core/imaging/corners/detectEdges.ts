import type { SkImage } from '@shopify/react-native-skia';
import { LUMA_SKSL } from '../color';
import { getImageSize } from '../skia/imageSize';
import { readPixels, type RgbaPixels } from '../skia/pixels';
import { applyShader } from '../skia/renderImage';
import type { SkiaScope } from '../skia/SkiaScope';

/**
 * Di Zenzo's color gradient, which also finds a border between colors of equal brightness. It is
 * relative to the luma, so that an edge keeps most of its strength in a shadow.
 */
const GRADIENT_SKSL = `
  uniform shader image;
  ${LUMA_SKSL}

  // Keeps the noise of dark areas from counting.
  const float LUMA_OFFSET = 0.3;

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
    float luma = dot(image.eval(position).rgb, LUMA);
    return half4(saturate(sqrt(length(tensor) / 3) / (luma + LUMA_OFFSET)), angle / 255, 0, 1);
  }`;

/**
 * A page has a sharp edge and a plain margin. An edge with gradients on both sides, as in text, in
 * gravel or along a soft shadow, weighs less.
 */
const THINNING_SKSL = `
  uniform shader gradient;

  // Gradients, 0..1. Weights saturate early, so a long faint edge beats a short strong one.
  const float MIN_STEP = 0.017;
  const float FULL_WEIGHT_STEP = 0.04;
  const float TEXTURE_FACTOR = 8;

  float measureTexture(float2 position, float2 normal) {
    float2 tangent = float2(normal.y, -normal.x);
    float sum = 0;
    for (float along = -4; along <= 4; along += 4) {
      sum += gradient.eval(position + along * tangent + 2 * normal).r;
      sum += gradient.eval(position + along * tangent + 4 * normal).r;
    }
    return sum / 6;
  }

  half4 main(float2 position) {
    float2 center = gradient.eval(position).rg;
    float angle = radians(255 * center.g);
    float2 normal = float2(cos(angle), sin(angle));
    bool isEdge = center.r > MIN_STEP &&
      center.r >= gradient.eval(position + normal).r &&
      center.r > gradient.eval(position - normal).r;
    if (!isEdge) return half4(0, 0, 0, 1);

    float plainerTexture = min(measureTexture(position, normal), measureTexture(position, -normal));
    float weight = sqrt(saturate(center.r / (FULL_WEIGHT_STEP + TEXTURE_FACTOR * plainerTexture)));
    return half4(weight, center.g, 0, 1);
  }`;

/** `weight` is 0..255, and 0 off the edges. `degrees` is the angle of the edge's normal, 0..180. */
export const EDGE_CHANNELS = { weight: 0, degrees: 1 };

/** The edges of `image`, one pixel wide, in the channels of EDGE_CHANNELS. */
export function detectEdges(scope: SkiaScope, image: SkImage): RgbaPixels {
  const size = getImageSize(image);
  const gradient = applyShader(scope, size, GRADIENT_SKSL, [image]);
  return readPixels(applyShader(scope, size, THINNING_SKSL, [gradient]));
}
