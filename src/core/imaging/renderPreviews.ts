import type { SkImage } from '@shopify/react-native-skia';
import type { JpegImage } from '../model/pageLayers';
import type { SkiaApi } from '../model/skiaApi';
import { fitPixelCount } from '../model/importLimits';
import { computePagePixelCount, getImageSize } from './skia/imageSize';
import { encodeJpeg } from './skia/pixels';
import { resizeImage } from './skia/resizeImage';
import { SkiaScope } from './skia/SkiaScope';

const MAX_PREVIEW_PIXEL_COUNT = computePagePixelCount(200);
const THUMBNAIL_WIDTH = 256;
const JPEG_QUALITY = 82;

export interface Previews {
  /** Large enough to zoom into. */
  preview: JpegImage;
  thumbnail: JpegImage;
}

export function renderPreviews(skia: SkiaApi, image: SkImage): Previews {
  const scope = new SkiaScope(skia);
  try {
    const size = getImageSize(image);
    const preview = resizeImage(scope, image, fitPixelCount(size, MAX_PREVIEW_PIXEL_COUNT));
    const thumbnailSize = fitPixelCount(size, Infinity, THUMBNAIL_WIDTH / size.width);
    return {
      preview: encodeJpeg(preview, JPEG_QUALITY),
      thumbnail: encodeJpeg(resizeImage(scope, preview, thumbnailSize), JPEG_QUALITY),
    };
  } finally {
    scope.dispose();
  }
}
