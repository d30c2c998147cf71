import { throwIfAborted } from '../../core/model/appError';
import type { InputFile } from '../../services/inputFile';
import { listPageSources } from '../importing/listPageSources';
import type { Runtime } from '../runtime';
import { buildOwnerDirectory } from '../storage/storagePaths';
import { removeMarkup } from './removeMarkup';

/** Creates a Markup with `file` as its photo. After a rejection nothing of it is stored. */
export async function startMarkup(
  runtime: Runtime,
  markupId: string,
  file: InputFile,
  signal?: AbortSignal,
): Promise<void> {
  const { services, stores } = runtime;
  const path = `${buildOwnerDirectory('markups', markupId)}/photo.jpg`;
  try {
    const [writePhoto] = await listPageSources(services, file);
    const { width, height } = await writePhoto(services.fileStorage.getUri(path));
    throwIfAborted(signal);
    await stores.markups.putRecord({
      id: markupId,
      createdAt: new Date().toISOString(),
      photo: { path, width, height },
      hasStrokes: false,
    });
  } catch (error) {
    await removeMarkup(runtime, markupId);
    throw error;
  }
}
