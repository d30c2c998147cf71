import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, isAbsolute, relative, resolve, sep } from 'node:path';
import { fileURLToPath } from 'node:url';
import { AppError, type ErrorCode } from '../../src/core/model/appError';

const ERROR_CODE_BY_ERRNO: Record<string, ErrorCode | undefined> = {
  EACCES: 'writeRefused',
  EPERM: 'writeRefused',
  EROFS: 'writeRefused',
  ENOTEMPTY: 'writeRefused',
  ENAMETOOLONG: 'writeRefused',
  ENOSPC: 'diskFull',
  EDQUOT: 'diskFull',
  EFBIG: 'diskFull',
  EEXIST: 'fileExists',
  ENOENT: 'fileMissing',
  ENOTDIR: 'fileMissing',
  EISDIR: 'fileMissing',
};

/** Runs `operation`, and rethrows a known errno as an AppError. */
export async function mapDiskErrors<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    const errorCode = ERROR_CODE_BY_ERRNO[code];
    throw errorCode ? new AppError(errorCode, message) : error;
  }
}

/** The absolute form of `path`. Throws `writeRefused` when it lies outside `rootDirectory`. */
export function resolveConfinedPath(rootDirectory: string, path: string): string {
  const absolutePath = resolve(rootDirectory, path);
  const relativePath = relative(rootDirectory, absolutePath);
  if (relativePath.split(sep)[0] === '..' || isAbsolute(relativePath)) {
    throw new AppError('writeRefused', `path "${path}" is outside "${rootDirectory}"`);
  }
  return absolutePath;
}

export async function createParentDirectories(path: string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
}

/** How the decoders reach the files behind the URIs that they are given. */
export interface UriAccess {
  readUri(uri: string): Promise<Uint8Array>;
  /** Creates missing parent directories. */
  writeUri(uri: string, bytes: Uint8Array): Promise<void>;
}

export const diskUriAccess: UriAccess = {
  readUri: (uri) => mapDiskErrors(async () => new Uint8Array(await readFile(fileURLToPath(uri)))),
  writeUri: (uri, bytes) =>
    mapDiskErrors(async () => {
      const path = fileURLToPath(uri);
      await createParentDirectories(path);
      await writeFile(path, bytes);
    }),
};
