export interface DirectoryGrant {
  /** Opaque: a security-scoped bookmark on iOS, a tree URI on Android. */
  bookmark: string;
  /** Opaque, and equal for two current grants of the same directory. */
  directoryId: string;
  displayName: string;
}

export interface VaultEntry {
  /** As the provider spells it: possibly NFD, or a cloud placeholder such as `.a.md.icloud`. */
  name: string;
  isDirectory: boolean;
}

/**
 * Access to a directory that the user granted. A `path` runs from that directory with `/`
 * separators, and the root is "". No method replaces a file.
 *
 * Methods reject with an AppError: `accessLost`, `writeRefused`, `diskFull`, `fileExists`,
 * `fileMissing`, or `fileOffloaded` when a cloud file could not be downloaded in time.
 */
export interface VaultStore {
  /** Shows the system's directory picker. Resolves to null when the user cancels. */
  pickDirectory(): Promise<DirectoryGrant | null>;
  /** Resolves to the current grant, whose bookmark replaces a stale one. */
  verifyAccess(bookmark: string): Promise<DirectoryGrant>;
  releaseAccess(bookmark: string): Promise<void>;
  listDirectory(bookmark: string, path: string): Promise<VaultEntry[]>;
  readFile(bookmark: string, path: string): Promise<Uint8Array>;
  /** Creates one directory level. Its parent must exist. */
  createDirectory(bookmark: string, path: string): Promise<void>;
  /** Creates `path` from a private file. Resolves to the file name that the provider assigned. */
  copyIntoVault(bookmark: string, path: string, sourceUri: string): Promise<string>;
  /** Copies `path` to a private file, creating the parent directories of `targetUri`. */
  copyFromVault(bookmark: string, path: string, targetUri: string): Promise<void>;
  /** Renames within the directory. Resolves to the file name that the provider assigned. */
  renameFile(bookmark: string, path: string, fileName: string): Promise<string>;
  /** Adds `bytes` at the end of an existing file, without rewriting its content. */
  appendToFile(bookmark: string, path: string, bytes: Uint8Array): Promise<void>;
  /** Removes a file or an empty directory. A directory with entries rejects with `writeRefused`. */
  removeEntry(bookmark: string, path: string): Promise<void>;
}
