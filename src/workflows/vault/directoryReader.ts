import { AppError, hasErrorCode } from '../../core/model/appError';
import { computeNameKey, computeNameKeys } from '../../core/vault/entryName';
import { isHiddenName, joinPath, normalizePath, splitPath } from '../../core/vault/vaultPath';
import type { VaultEntry } from '../../services/vaultStore';
import type { VaultAccess } from './vaultAccess';

/** The entries of one directory, with look-ups that ignore case and Unicode form. */
class DirectoryListing {
  readonly directoryNames: string[];
  private nameKeys: Set<string> | undefined;

  constructor(readonly entries: VaultEntry[]) {
    this.directoryNames = entries.filter((entry) => entry.isDirectory).map(({ name }) => name);
  }

  listVisibleDirectoryNames(): string[] {
    return this.directoryNames.filter((name) => !isHiddenName(name));
  }

  /** Also true when only a cloud placeholder for `name` is listed. */
  hasEntry(name: string): boolean {
    this.nameKeys ??= new Set(computeNameKeys(this.entries.map((entry) => entry.name)));
    return this.nameKeys.has(computeNameKey(name));
  }

  /** Returns the provider's spelling of the subdirectory `name`. An exact match comes first. */
  findDirectoryName(name: string): string | undefined {
    if (this.directoryNames.includes(name)) return name;
    return this.directoryNames[computeNameKeys(this.directoryNames).indexOf(computeNameKey(name))];
  }
}

export interface VaultDirectory {
  /** Existing levels have the provider's spelling, and missing levels are NFC. */
  path: string;
  /** The levels of `path` that do not exist, outermost first. */
  missingPaths: string[];
  listing: DirectoryListing;
}

export type DirectoryReader = (path: string) => Promise<VaultDirectory>;

export function createInvalidDirectoryError(directory: string, reason: string): AppError {
  return new AppError('invalidDirectory', `directory "${directory}" ${reason}`, { directory });
}

/**
 * The reader lists each directory once, so it does not see later changes. With `skipsUnreadable`,
 * a subdirectory that cannot be listed is empty for as long as the grant itself is valid.
 */
export function createDirectoryReader(
  { vaultStore, bookmark }: VaultAccess,
  { skipsUnreadable = false } = {},
): DirectoryReader {
  const listingsByPath = new Map<string, DirectoryListing>();

  async function listEntries(path: string): Promise<VaultEntry[]> {
    try {
      return await vaultStore.listDirectory(bookmark, path);
    } catch (error) {
      if (path === '' && hasErrorCode(error, 'fileMissing')) {
        throw new AppError('accessLost', 'the granted directory no longer exists');
      }
      if (path === '' || !skipsUnreadable) throw error;
      await vaultStore.verifyAccess(bookmark);
      return [];
    }
  }

  async function readListing(path: string): Promise<DirectoryListing> {
    const listing = listingsByPath.get(path) ?? new DirectoryListing(await listEntries(path));
    listingsByPath.set(path, listing);
    return listing;
  }

  return async (requestedPath) => {
    const normalizedPath = normalizePath(requestedPath);
    if (normalizedPath === null) {
      throw createInvalidDirectoryError(requestedPath, 'leaves the root');
    }
    const missingPaths: string[] = [];
    let path = '';
    let listing = await readListing(path);
    for (const segment of splitPath(normalizedPath)) {
      const existingName = listing.findDirectoryName(segment);
      path = joinPath(path, existingName ?? segment.normalize('NFC'));
      listing = existingName ? await readListing(path) : new DirectoryListing([]);
      if (!existingName) missingPaths.push(path);
    }
    return { path, missingPaths, listing };
  };
}
