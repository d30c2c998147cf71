import { AppError } from './appError';
import type { Size } from './geometry';

export const MAX_INPUT_BYTE_COUNT = 1_000_000_000;
const MAX_INPUT_PIXEL_COUNT = 250_000_000;

/** The budget is an area, so that a long receipt keeps a legible width. */
const MAX_SOURCE_PIXEL_COUNT = 16_000_000;
/** The smallest maximum texture size among the GPUs of supported devices. */
export const MAX_IMAGE_SIDE = 8192;

const PDF_PIXELS_PER_POINT = 300 / 72;
/** An A4 page at 300 dpi, rounded up. */
const MAX_PDF_PAGE_PIXEL_COUNT = 8_720_000;

/** The largest whole size in the proportions of `size` within both limits and MAX_IMAGE_SIDE. */
export function fitPixelCount({ width, height }: Size, pixelCount: number, maxScale = 1): Size {
  const scale = Math.min(
    maxScale,
    Math.sqrt(pixelCount / (width * height)),
    MAX_IMAGE_SIDE / Math.max(width, height),
  );
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** The pixel size at which an image of `inputSize` is stored. Throws `imageTooLarge`. */
export function computeNormalizedSize(inputSize: Size): Size {
  const pixelCount = inputSize.width * inputSize.height;
  if (pixelCount > MAX_INPUT_PIXEL_COUNT) {
    throw new AppError(
      'imageTooLarge',
      `pixelCount ${pixelCount} exceeds MAX_INPUT_PIXEL_COUNT ${MAX_INPUT_PIXEL_COUNT}`,
    );
  }
  return fitPixelCount(inputSize, MAX_SOURCE_PIXEL_COUNT);
}

/** The pixel size at which a PDF page of `pointSize` is rasterized. */
export function computePdfPagePixelSize(pointSize: Size): Size {
  return fitPixelCount(pointSize, MAX_PDF_PAGE_PIXEL_COUNT, PDF_PIXELS_PER_POINT);
}
