import type { Size } from '../../core/model/geometry';
import { createId } from '../../core/model/id';
import { createPage, type Page } from '../../core/model/page';
import type { Runtime } from '../runtime';
import { buildOwnerDirectory, buildSourcePath } from '../storage/storagePaths';

/** Removes the files of a page that is in no Draft. */
export async function removeDetachedPage(runtime: Runtime, pageId: string): Promise<void> {
  runtime.detachedPages.delete(pageId);
  await runtime.services.fileStorage.removeEntry(buildOwnerDirectory('pages', pageId));
}

/** Stores a source image as a page that is not yet in its Draft. `draftId` is null for a new one. */
export async function createDetachedPage(
  runtime: Runtime,
  draftId: string | null,
  writeSource: (path: string) => Promise<Size>,
  fields: Pick<Page, 'mode' | 'isSourceCropped'>,
): Promise<Page> {
  const id = createId();
  const path = buildSourcePath(id);
  runtime.detachedPages.set(id, draftId);
  try {
    const { width, height } = await writeSource(path);
    return createPage({ id, source: { path, width, height }, ...fields });
  } catch (error) {
    await removeDetachedPage(runtime, id);
    throw error;
  }
}
