import type { SkImage } from '@shopify/react-native-skia';
import { decodeImage } from '../../core/imaging/decodeImage';
import type { StoredImage } from '../../core/model/page';
import type { WorkflowServices } from '../../services/services';

/** The caller disposes of the image. */
export async function readStoredImage(
  { skia, fileStorage }: WorkflowServices,
  { path }: StoredImage,
): Promise<SkImage> {
  return decodeImage(skia, await fileStorage.readBytes(path));
}
