import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../model/geometry';
import { renderShader } from './renderImage';
import { sampleLinear } from './shaders';
import type { SkiaScope } from './SkiaScope';

/** Each pixel of the result is the mean of exactly 2 × 2 pixels of `image`. */
export function halveImage(scope: SkiaScope, image: SkImage): SkImage {
  const extent = { width: image.width() / 2, height: image.height() / 2 };
  const size = { width: Math.ceil(extent.width), height: Math.ceil(extent.height) };
  return renderShader(scope, size, sampleLinear(scope, image, extent));
}

/**
 * Returns `image` itself when it has `size`. A bilinear step below half size would skip pixels and
 * lose thin lines, so larger reductions halve first.
 */
export function resizeImage(scope: SkiaScope, image: SkImage, size: Size): SkImage {
  if (image.width() === size.width && image.height() === size.height) return image;
  if (image.width() > 2 * size.width && image.height() > 2 * size.height) {
    return resizeImage(scope, halveImage(scope, image), size);
  }
  return renderShader(scope, size, sampleLinear(scope, image, size));
}
