import fs from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import { hasErrorCode } from '../../src/core/model/appError';
import { createId } from '../../src/core/model/id';
import type { FileStorage } from '../../src/services/fileStorage';
import {
  createParentDirectories,
  diskUriAccess,
  mapDiskErrors,
  resolveConfinedPath,
} from './diskAccess';

export function createDiskFileStorage(rootDirectory: string): FileStorage {
  const resolvePath = (path: string): string => resolveConfinedPath(rootDirectory, path);
  const getUri = (path: string): string => pathToFileURL(resolvePath(path)).href;

  return {
    getUri,
    readBytes: async (path) => diskUriAccess.readUri(getUri(path)),
    readText: (path) => mapDiskErrors(() => fs.readFile(resolvePath(path), 'utf8')),
    writeFile: (path, content) =>
      mapDiskErrors(async () => {
        const temporaryPath = resolvePath(`${path}.${createId()}.tmp`);
        await createParentDirectories(temporaryPath);
        try {
          await fs.writeFile(temporaryPath, content);
          await fs.rename(temporaryPath, resolvePath(path));
        } finally {
          await fs.rm(temporaryPath, { force: true });
        }
      }),
    openWriter: (path) =>
      mapDiskErrors(async () => {
        await createParentDirectories(resolvePath(path));
        const handle = await fs.open(resolvePath(path), 'w');
        return {
          write: (bytes) => mapDiskErrors(() => handle.appendFile(bytes)),
          close: () => mapDiskErrors(() => handle.close()),
        };
      }),
    listDirectory: (path) =>
      mapDiskErrors(() => fs.readdir(resolvePath(path))).catch((error) => {
        if (hasErrorCode(error, 'fileMissing')) return [];
        throw error;
      }),
    removeEntry: (path) =>
      mapDiskErrors(() => fs.rm(resolvePath(path), { recursive: true, force: true })),
    // Inputs on Node are the user's originals, so there are no cache copies.
    removeCacheCopy: async () => {},
    clearCacheCopies: async () => {},
  };
}
