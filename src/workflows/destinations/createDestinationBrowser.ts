import { hasErrorCode } from '../../core/model/appError';
import type { Destination } from '../../core/model/destination';
import { sortNames } from '../../core/vault/entryName';
import type { Runtime } from '../runtime';
import { browseDirectory, type DirectoryContents } from '../vault/browseDirectory';
import { createDirectoryReader, type VaultDirectory } from '../vault/directoryReader';
import { getVaultAccess, markAccessLost } from './destinationAccess';

export interface BrowsedDirectory extends DirectoryContents {
  /** True for a directory that the next save will create. */
  isMissing: boolean;
  /** Covers files of every type, and ignores case and Unicode form. */
  hasEntry(name: string): boolean;
}

function listSubdirectories({ path, listing }: VaultDirectory): DirectoryContents {
  return { path, directoryNames: sortNames(listing.listVisibleDirectoryNames()), noteNames: [] };
}

/**
 * The returned function lists each directory once, and stores a lost grant before it rejects.
 * Without `includesNotes`, `noteNames` is empty, which saves sorting them.
 */
export function createDestinationBrowser(
  runtime: Runtime,
  destination: Pick<Destination, 'id' | 'bookmark'>,
  { includesNotes }: { includesNotes: boolean },
): (path: string) => Promise<BrowsedDirectory> {
  const vault = getVaultAccess(runtime, destination);
  const readDirectory = createDirectoryReader(vault);
  return async (path) => {
    try {
      const directory = await readDirectory(path);
      const contents = includesNotes
        ? await browseDirectory(vault, path, readDirectory)
        : listSubdirectories(directory);
      return {
        ...contents,
        isMissing: directory.missingPaths.length > 0,
        hasEntry: (name) => directory.listing.hasEntry(name),
      };
    } catch (error) {
      if (hasErrorCode(error, 'accessLost')) await markAccessLost(runtime, destination.id);
      throw error;
    }
  };
}
