export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/**
 * The app's private files, excluded from backups. Records store the relative `path` only, because
 * the absolute location changes when iOS updates the app. Writes create missing directories.
 *
 * Methods reject with an AppError for `fileMissing` and `diskFull`.
 */
export interface FileStorage {
  /** The URI that image views and the other services accept. */
  getUri(path: string): string;
  readBytes(path: string): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Atomic: a reader sees the previous content or the new one. */
  writeFile(path: string, content: Uint8Array | string): Promise<void>;
  /** Truncates `path` and streams to it. Not atomic. */
  openWriter(path: string): Promise<FileWriter>;
  /** The entry names of a directory. Empty when it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Removes a file or a whole directory. Does nothing when it does not exist. */
  removeEntry(path: string): Promise<void>;
  /** Removes the app's own cache copy behind a camera or picker URI, and never a user's original. */
  removeCacheCopy(uri: string): Promise<void>;
  /** Removes every copy that the camera, the pickers and the decoders left in the app's caches. */
  clearCacheCopies(): Promise<void>;
}
