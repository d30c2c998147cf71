import { isNoteName, resolveCloudPlaceholders, sortNames } from '../../core/vault/entryName';
import { createDirectoryReader } from './directoryReader';
import type { VaultAccess } from './vaultAccess';

export interface DirectoryContents {
  /** As the provider spells it. */
  path: string;
  directoryNames: string[];
  /** With their extension. An offloaded note has its real name. */
  noteNames: string[];
}

/** The visible subdirectories and notes of `path`, sorted. A missing directory is empty. */
export async function browseDirectory(
  vault: VaultAccess,
  path: string,
  readDirectory = createDirectoryReader(vault),
): Promise<DirectoryContents> {
  const directory = await readDirectory(path);
  const noteNames = directory.listing.entries
    .filter((entry) => !entry.isDirectory)
    .map(({ name }) => resolveCloudPlaceholders(name))
    .filter(isNoteName);
  return {
    path: directory.path,
    directoryNames: sortNames(directory.listing.listVisibleDirectoryNames()),
    noteNames: sortNames([...new Set(noteNames)]),
  };
}
