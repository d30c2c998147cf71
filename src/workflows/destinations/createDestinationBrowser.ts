import { hasErrorCode } from '../../core/model/appError';
import type { Runtime } from '../runtime';
import { browseDirectory, type DirectoryContents } from '../vault/browseDirectory';
import { createDirectoryReader } from '../vault/directoryReader';
import { getVaultAccess, markAccessLost } from './destinationAccess';

export interface BrowsedDirectory extends DirectoryContents {
  /** True for a directory that the next save will create. */
  isMissing: boolean;
  /** Covers files of every type, and ignores case and Unicode form. */
  hasEntry(name: string): boolean;
}

/** The returned function lists each directory once. It stores a lost grant before it rejects. */
export function createDestinationBrowser(
  runtime: Runtime,
  destinationId: string,
  bookmark: string,
): (path: string) => Promise<BrowsedDirectory> {
  const vault = getVaultAccess(runtime, { bookmark });
  const readDirectory = createDirectoryReader(vault);
  return async (path) => {
    try {
      const { missingPaths, listing } = await readDirectory(path);
      return {
        ...(await browseDirectory(vault, path, readDirectory)),
        isMissing: missingPaths.length > 0,
        hasEntry: (name) => listing.hasEntry(name),
      };
    } catch (error) {
      if (hasErrorCode(error, 'accessLost')) await markAccessLost(runtime, destinationId);
      throw error;
    }
  };
}
