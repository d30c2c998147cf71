import type { SkImage } from '@shopify/react-native-skia';
import { LUMA_SKSL } from '../color';
import { thresholdRedChannel } from '../regions';
import { getImageSize } from '../skia/imageSize';
import { readPixels, type GrayPixels } from '../skia/pixels';
import { renderShader } from '../skia/renderImage';
import { createRuntimeShader, sampleLinear, sampleNearest } from '../skia/shaders';
import type { SkiaScope } from '../skia/SkiaScope';

/** 0..255. Small text in a reduced photo is only slightly darker than the paper. */
const MAX_LUMA_RATIO = 234;

const LUMA_RATIO_SKSL = `
  uniform shader image;
  uniform shader reference;
  ${LUMA_SKSL}

  half4 main(float2 position) {
    // The offset keeps the noise of dark areas from counting.
    float luma = dot(image.eval(position).rgb, LUMA) + 0.1;
    return half4(min(1, luma / (dot(reference.eval(position).rgb, LUMA) + 0.1)), 0, 0, 1);
  }`;

/** A mask of the pixels of `image` that are darker than `reference`, stretched to the same size. */
export function findDarkerPixels(scope: SkiaScope, image: SkImage, reference: SkImage): GrayPixels {
  const size = getImageSize(image);
  const children = [sampleNearest(scope, image), sampleLinear(scope, reference, size)];
  const ratios = renderShader(scope, size, createRuntimeShader(scope, LUMA_RATIO_SKSL, children));
  return thresholdRedChannel(readPixels(ratios), MAX_LUMA_RATIO);
}
