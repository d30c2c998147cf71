import type { SkImage } from '@shopify/react-native-skia';
import type { Rect, Size } from '../../model/geometry';

const A4_SQUARE_INCHES = (210 * 297) / 25.4 ** 2;

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

/** A photo does not tell its paper size, so every resolution assumes the area of an A4 sheet. */
export function computePagePixelCount(dotsPerInch: number): number {
  return A4_SQUARE_INCHES * dotsPerInch ** 2;
}

/** Converts a normalized `rect` to the whole pixels that it touches, plus `margin` on each side. */
export function roundRectOutward(rect: Rect, size: Size, margin = 0): Rect {
  const x = Math.floor(rect.x * size.width - margin);
  const y = Math.floor(rect.y * size.height - margin);
  return {
    x,
    y,
    width: Math.ceil((rect.x + rect.width) * size.width + margin) - x,
    height: Math.ceil((rect.y + rect.height) * size.height + margin) - y,
  };
}
