import type { Size } from '../core/model/geometry';

export interface ImageDecoder {
  /**
   * Writes the image at `sourceUri` to `targetUri` as an upright sRGB JPEG without metadata, with
   * transparency over white, downscaled while decoding to `computeNormalizedSize`. Creates the
   * parent directories of `targetUri`, and resolves to the written size.
   *
   * Rejects with an AppError: `unreadableFile`, or `imageTooLarge` above `MAX_INPUT_PIXEL_COUNT`.
   */
  normalizeImage(sourceUri: string, targetUri: string): Promise<Size>;
}
