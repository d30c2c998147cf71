import type { PendingFile, PendingWrite } from '../../core/model/pendingWrite';
import { filterSimilarNames } from '../../core/vault/entryName';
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

async function compareWithSource(
  { vaultStore, bookmark }: VaultAccess,
  fileStorage: FileStorage,
  { directory, sourcePath }: PendingFile,
  name: string,
): Promise<'identical' | 'different' | 'missing'> {
  const path = joinPath(directory, name);
  const bytes = await ignoreErrorCodes(vaultStore.readFile(bookmark, path), 'fileMissing');
  if (bytes === null) return 'missing';
  const sourceBytes = await ignoreErrorCodes(fileStorage.readBytes(sourcePath), 'fileMissing');
  const isIdentical =
    sourceBytes?.length === bytes.length &&
    sourceBytes.every((byte, index) => byte === bytes[index]);
  return isIdentical ? 'identical' : 'different';
}

/** The names that a rename to `requestedName` can have produced, when its result was not stored. */
async function listCandidateNames(
  vault: VaultAccess,
  directory: string,
  requestedName: string,
  foreignNames: string[],
): Promise<string[]> {
  const entries = await listEntries(vault, directory);
  const fileNames = entries.filter(({ isDirectory }) => !isDirectory).map(({ name }) => name);
  return filterSimilarNames(fileNames, requestedName).filter(
    (name) => !foreignNames.includes(name),
  );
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
  // It precedes a removal, which also removes the proof of how the rename ended.
  const storeFinalName = (file: PendingFile, finalName: string | null): Promise<void> =>
    storePendingWrite({
      ...pendingWrite,
      files: [...earlierFiles, { ...file, finalName, foreignNames: undefined }],
    });

  for (let file = earlierFiles.pop(); file; file = earlierFiles.pop()) {
    const temporaryPaths = await findTemporaryPaths(vault, file);
    if (temporaryPaths.length > 0) {
      // The rename did not happen, so a file under finalName is foreign.
      if (file.finalName !== null) await storeFinalName(file, null);
      for (const path of temporaryPaths) await vault.vaultStore.removeEntry(vault.bookmark, path);
    } else if (file.finalName !== null) {
      let name = file.finalName;
      if (file.foreignNames) {
        const candidateNames = await listCandidateNames(
          vault,
          file.directory,
          name,
          file.foreignNames,
        );
        // Bytes cannot tell the save's file from a copy, so it stays, and so does its attachment.
        if (candidateNames.length !== 1) break;
        name = candidateNames[0];
        await storeFinalName(file, name);
      }
      const comparison = await compareWithSource(vault, fileStorage, file, name);
      // A note that the user has edited since keeps the attachment that it embeds.
      if (comparison === 'different') break;
      if (comparison === 'identical') {
        await vault.vaultStore.removeEntry(vault.bookmark, joinPath(file.directory, name));
      }
    }
  }
  for (const path of [...pendingWrite.directories].reverse()) {
    await removeEmptyDirectory(vault, path);
  }
  await storePendingWrite(null);
}
