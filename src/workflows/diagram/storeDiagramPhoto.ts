import { throwIfAborted } from '../../core/model/appError';
import { createId } from '../../core/model/id';
import type { StoredImage } from '../../core/model/page';
import type { InputFile } from '../../services/inputFile';
import { listPageSources } from '../importing/listPageSources';
import type { Runtime } from '../runtime';
import { buildOwnerDirectory } from '../storage/storagePaths';
import { startDiagramDraft, updateDiagramDraft } from './editDiagramDraft';

async function decodePhoto(
  { services }: Runtime,
  file: InputFile,
  path: string,
  signal?: AbortSignal,
): Promise<StoredImage> {
  try {
    const [writeSource] = await listPageSources(services, file);
    const size = await writeSource(services.fileStorage.getUri(path));
    throwIfAborted(signal);
    return { path, ...size };
  } catch (error) {
    await services.fileStorage.removeEntry(path);
    throw error;
  }
}

/** Makes `file` the photo of the DiagramDraft, which is created if it does not exist. */
export async function storeDiagramPhoto(
  runtime: Runtime,
  diagramId: string,
  file: InputFile,
  signal?: AbortSignal,
): Promise<void> {
  // Image views cache by path, so each photo has its own.
  const path = `${buildOwnerDirectory('diagrams', diagramId)}/${createId()}.jpg`;
  const photo = await decodePhoto(runtime, file, path, signal);
  const previousDraft = runtime.stores.diagramDrafts.findRecord(diagramId);
  await startDiagramDraft(runtime, diagramId);
  await updateDiagramDraft(runtime, diagramId, { photo });
  // The rollback of a PendingWrite needs the previous photo to recognize its copy.
  if (previousDraft?.photo && !previousDraft.pendingWrite) {
    await runtime.services.fileStorage.removeEntry(previousDraft.photo.path);
  }
}
