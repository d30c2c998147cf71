import type { SkImage } from '@shopify/react-native-skia';
import { getImageSize } from '../skia/imageSize';
import { createAlphaImage, type GrayPixels } from '../skia/pixels';
import { applyShader, renderShader } from '../skia/renderImage';
import { createRuntimeShader, sampleLinear, sampleNearest } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';

// Pure black marks a hole. Alpha cannot: CanvasKit and the GPU interpolate it differently.
const CUT_OUT_SKSL = `
  uniform shader image;
  uniform shader mask;

  half4 main(float2 position) {
    return half4(image.eval(position).rgb * (1 - mask.eval(position).a), 1);
  }`;

const PULL_SKSL = `
  uniform shader image;

  float4 readWeighted(float2 position) {
    float3 color = image.eval(position).rgb;
    return float4(color, color.r + color.g + color.b > 0 ? 1 : 0);
  }

  half4 main(float2 position) {
    float2 center = 2 * position;
    float4 sum = readWeighted(center - 0.5) + readWeighted(center + float2(0.5, -0.5)) +
      readWeighted(center + 0.5) + readWeighted(center + float2(-0.5, 0.5));
    return half4(sum.rgb / max(1, sum.a), 1);
  }`;

const PUSH_SKSL = `
  uniform shader image;
  uniform shader coarseImage;

  half4 main(float2 position) {
    half4 color = image.eval(position);
    if (color.r + color.g + color.b == 0) color = coarseImage.eval(position);
    return color;
  }`;

function fillHoles(scope: SkiaScope, image: SkImage): SkImage {
  const size = getImageSize(image);
  if (size.width === 1 && size.height === 1) return image;
  const [width, height] = [Math.ceil(size.width / 2), Math.ceil(size.height / 2)];
  const coarseImage = fillHoles(scope, applyShader(scope, { width, height }, PULL_SKSL, [image]));
  const children = [
    sampleNearest(scope, image),
    sampleLinear(scope, coarseImage, { width: 2 * width, height: 2 * height }),
  ];
  return renderShader(scope, size, createRuntimeShader(scope, PUSH_SKSL, children));
}

/** Replaces the pixels that `mask` sets by pull-push interpolation of the others. */
export function inpaintImage(scope: SkiaScope, image: SkImage, mask: GrayPixels): SkImage {
  const inputs = [image, createAlphaImage(scope, mask)];
  return fillHoles(scope, applyShader(scope, getImageSize(image), CUT_OUT_SKSL, inputs));
}
