import type { FileStorage } from '../../services/fileStorage';
import { ignoreErrorCodes } from '../vault/vaultAccess';

/** Null when `path` is null or its file is missing, so that a lost thumbnail blocks nothing. */
export async function readThumbnail(
  fileStorage: FileStorage,
  path: string | null,
): Promise<Uint8Array | null> {
  return path === null ? null : ignoreErrorCodes(fileStorage.readBytes(path), 'fileMissing');
}
