import { renderMarkup } from '../../core/markup/renderMarkup';
import type { Markup, Stroke } from '../../core/model/markup';
import type { StoredImage } from '../../core/model/page';
import type { WorkflowServices } from '../../services/services';

/** Writes the photo with `strokes` to the private file `path`, as a JPEG. */
export async function exportMarkup(
  { skia, fileStorage }: WorkflowServices,
  { photo }: Markup,
  strokes: Stroke[],
  path: string,
): Promise<StoredImage> {
  const { bytes, ...size } = renderMarkup(skia, await fileStorage.readBytes(photo.path), strokes);
  await fileStorage.writeFile(path, bytes);
  return { path, ...size };
}
