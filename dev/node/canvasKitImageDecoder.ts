import { AppError } from '../../src/core/model/appError';
import { computeNormalizedSize } from '../../src/core/model/importLimits';
import type { SkiaApi } from '../../src/core/model/skiaApi';
import type { ImageDecoder } from '../../src/services/imageDecoder';
import type { UriAccess } from './diskAccess';
import { isImageTruncated } from './isImageTruncated';
import { consumeImage, openImage, transcodeImage } from './rasterImage';

/** CanvasKit has no HEIC codec, so such a file is `unreadableFile`. */
export function createCanvasKitImageDecoder(skia: SkiaApi, uriAccess: UriAccess): ImageDecoder {
  return {
    async normalizeImage(sourceUri, targetUri) {
      const bytes = await uriAccess.readUri(sourceUri);
      if (isImageTruncated(bytes)) {
        throw new AppError('unreadableFile', `sourceUri "${sourceUri}" is truncated`);
      }
      const size = consumeImage(openImage(skia, bytes), (image) =>
        computeNormalizedSize(image.getImageInfo()),
      );
      await uriAccess.writeUri(targetUri, transcodeImage(skia, bytes, { size }));
      return size;
    },
  };
}
