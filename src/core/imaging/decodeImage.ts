import type { SkImage } from '@shopify/react-native-skia';
import { AppError } from '../model/appError';
import type { SkiaApi } from '../model/skiaApi';

/** The caller disposes of the image. Throws `unreadableFile`. */
export function decodeImage(skia: SkiaApi, bytes: Uint8Array): SkImage {
  const data = skia.Data.fromBytes(bytes);
  try {
    const image = skia.Image.MakeImageFromEncoded(data);
    if (!image) throw new AppError('unreadableFile', `${bytes.length} bytes are not an image`);
    return image;
  } finally {
    data.dispose();
  }
}
