import type { ImageDecoderModule } from '../../../modules/rasterizer/ImageDecoderModule';
import { computeNormalizedSize } from '../../core/model/importLimits';
import type { ImageDecoder } from '../imageDecoder';
import { callNative } from './nativeErrors';

export function createImageDecoder(nativeModule: ImageDecoderModule): ImageDecoder {
  return {
    normalizeImage: (sourceUri, targetUri) =>
      callNative('unreadableFile', async () => {
        const { width, height } = computeNormalizedSize(
          await nativeModule.readStoredSize(sourceUri),
        );
        // The orientation can swap width and height, but not the long and the short side.
        const longSide = Math.max(width, height);
        const shortSide = Math.min(width, height);
        return nativeModule.convertToJpeg(sourceUri, longSide, shortSide, targetUri);
      }),
  };
}
