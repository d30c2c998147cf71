import type { PendingFile, PendingWrite } from '../../core/model/pendingWrite';
import { getEntryName, getParentPath, joinPath } from '../../core/vault/vaultPath';
import type { FileStorage } from '../../services/fileStorage';
import type { VaultEntry } from '../../services/vaultStore';
import { ignoreErrorCodes, type VaultAccess } from './vaultAccess';

export interface RollbackOptions {
  fileStorage: FileStorage;
  /** The value must survive a kill once the promise resolves. Null means that nothing is left. */
  storePendingWrite(pendingWrite: PendingWrite | null): Promise<void>;
}

async function listEntries(
  { vaultStore, bookmark }: VaultAccess,
  path: string,
): Promise<VaultEntry[]> {
  return (await ignoreErrorCodes(vaultStore.listDirectory(bookmark, path), 'fileMissing')) ?? [];
}

async function findTemporaryPaths(vault: VaultAccess, file: PendingFile): Promise<string[]> {
  const entries = await listEntries(vault, file.directory);
  return entries
    .filter(({ name }) => name.includes(file.temporaryMarker))
    .map(({ name }) => joinPath(file.directory, name));
}

/** Removes `path` unless it differs from `sourcePath`. Resolves to false when it remains. */
async function removeUnmodifiedCopy(
  { vaultStore, bookmark }: VaultAccess,
  path: string,
  sourcePath: string,
  fileStorage: FileStorage,
): Promise<boolean> {
  const bytes = await ignoreErrorCodes(vaultStore.readFile(bookmark, path), 'fileMissing');
  if (bytes === null) return true;
  const sourceBytes = await ignoreErrorCodes(fileStorage.readBytes(sourcePath), 'fileMissing');
  const isUnmodified =
    sourceBytes?.length === bytes.length &&
    sourceBytes.every((byte, index) => byte === bytes[index]);
  if (isUnmodified) await vaultStore.removeEntry(bookmark, path);
  return isUnmodified;
}

async function removeEmptyDirectory(vault: VaultAccess, path: string): Promise<void> {
  // removeEntry would also remove a file that has taken this name.
  const siblings = await listEntries(vault, getParentPath(path));
  const isDirectory = siblings.some(
    (entry) => entry.isDirectory && entry.name.normalize('NFC') === getEntryName(path),
  );
  if (!isDirectory) return;
  const removal = vault.vaultStore.removeEntry(vault.bookmark, path);
  await ignoreErrorCodes(removal, 'writeRefused', 'fileMissing');
}

/**
 * Removes what an unfinished save created, newest first. It can be interrupted and repeated. The
 * private source files must be unchanged, since they prove which files are the save's own.
 */
export async function rollBackPendingWrite(
  vault: VaultAccess,
  pendingWrite: PendingWrite,
  { fileStorage, storePendingWrite }: RollbackOptions,
): Promise<void> {
  const earlierFiles = [...pendingWrite.files];
  for (let file = earlierFiles.pop(); file; file = earlierFiles.pop()) {
    const temporaryPaths = await findTemporaryPaths(vault, file);
    if (temporaryPaths.length > 0) {
      // The rename did not happen, so a file under finalName is foreign. That is stored first,
      // because removing the temporary file also removes the proof.
      if (file.finalName !== null) {
        await storePendingWrite({
          ...pendingWrite,
          files: [...earlierFiles, { ...file, finalName: null }],
        });
      }
      for (const path of temporaryPaths) await vault.vaultStore.removeEntry(vault.bookmark, path);
    } else if (file.finalName !== null) {
      const path = joinPath(file.directory, file.finalName);
      // A note that the user has edited since keeps the attachment that it embeds.
      if (!(await removeUnmodifiedCopy(vault, path, file.sourcePath, fileStorage))) break;
    }
  }
  for (const path of [...pendingWrite.directories].reverse()) {
    await removeEmptyDirectory(vault, path);
  }
  await storePendingWrite(null);
}
