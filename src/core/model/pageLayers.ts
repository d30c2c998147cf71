import type { Size } from './geometry';

/** A baseline RGB JPEG without metadata. */
export interface JpegImage extends Size {
  bytes: Uint8Array;
}

/**
 * A 1-bit image. Each row takes `ceil(width / 8)` bytes, most significant bit first.
 * 1 is black, and padding bits are 0.
 */
export interface Bitmap extends Size {
  bits: Uint8Array;
}

/**
 * The redacted pixels of a page. Each layer covers the whole page, and at least one is present.
 * The black pixels of `foregroundMask` are painted over `colorImage`, or over white without one.
 */
export interface PageLayers {
  colorImage: JpegImage | null;
  foregroundMask: Bitmap | null;
}
