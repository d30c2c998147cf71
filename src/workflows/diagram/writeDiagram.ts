import type { DiagramDraft } from '../../core/model/diagramDraft';
import { joinPath } from '../../core/vault/vaultPath';
import { getVaultAccess, requireDestination } from '../destinations/destinationAccess';
import type { Runtime } from '../runtime';
import { storePendingWrite } from '../saving/rollBackDraftWrite';
import { buildOwnerDirectory } from '../storage/storagePaths';
import { appendToNote, type AppendOptions } from '../vault/appendToNote';
import { createDirectoryReader } from '../vault/directoryReader';
import { describePaths, type FilePaths } from '../vault/findFreeFileName';
import { ignoreErrorCodes } from '../vault/vaultAccess';
import type { TransactionOptions } from '../vault/vaultTransaction';
import { writeVaultFiles } from '../vault/writeVaultFiles';
import { planDiagramFiling } from './planDiagramFiling';

export type DiagramSaveOptions = Pick<AppendOptions, 'signal' | 'onAppendStart'>;

/** Writes the photo, and then the new note or the end of the picked note. */
export function writeDiagram(
  runtime: Runtime,
  draft: DiagramDraft,
  { signal, onAppendStart }: DiagramSaveOptions,
): Promise<FilePaths> {
  const destination = requireDestination(runtime, draft.destinationId);
  const vault = getVaultAccess(runtime, destination);
  const { fileName, notePath, noteDirectory, photo, photoDirectory, renderText } =
    planDiagramFiling(runtime, draft, destination);
  const attachment = photo && {
    fileName,
    directory: photoDirectory,
    extension: 'jpg' as const,
    sourcePath: photo.path,
  };
  const transactionOptions: TransactionOptions = {
    fileStorage: runtime.services.fileStorage,
    destinationId: destination.id,
    writeId: draft.id,
    signal,
    storePendingWrite: (pendingWrite) =>
      storePendingWrite(runtime.stores.diagramDrafts, draft.id, pendingWrite),
  };
  if (notePath !== null) {
    return appendToNote(vault, {
      ...transactionOptions,
      notePath,
      attachment,
      renderText,
      onAppendStart,
    });
  }
  return writeVaultFiles(vault, {
    ...transactionOptions,
    stagingDirectory: buildOwnerDirectory('diagrams', draft.id),
    fileName,
    noteDirectory,
    attachment,
    renderNoteText: renderText,
  });
}

/** Resolves to the paths of an earlier attempt whose text has reached the picked note, or to null. */
export async function findAppendedDiagram(
  runtime: Runtime,
  draft: DiagramDraft,
): Promise<FilePaths | null> {
  const destination = requireDestination(runtime, draft.destinationId);
  const { notePath, photo, renderText } = planDiagramFiling(runtime, draft, destination);
  const photoCopy = draft.pendingWrite?.files.at(0);
  const photoPath = photoCopy?.finalName
    ? joinPath(photoCopy.directory, photoCopy.finalName)
    : null;
  if (notePath === null || (photo !== null && photoPath === null)) return null;

  const vault = getVaultAccess(runtime, destination);
  const noteBytes = await ignoreErrorCodes(
    vault.vaultStore.readFile(vault.bookmark, notePath),
    'fileMissing',
  );
  if (noteBytes === null) return null;
  const noteText = new TextDecoder().decode(noteBytes).replace(/\r\n/g, '\n');
  const paths = await describePaths(createDirectoryReader(vault), notePath, photoPath);
  return noteText.includes(renderText(paths).trim()) ? paths : null;
}
