import { constants, type Dirent } from 'node:fs';
import fs from 'node:fs/promises';
import { basename, dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { AppError } from '../../src/core/model/appError';
import type { DirectoryGrant, VaultEntry, VaultStore } from '../../src/services/vaultStore';
import { diskUriAccess, mapDiskErrors, resolveConfinedPath } from './diskAccess';

async function verifyAccess(bookmark: string): Promise<DirectoryGrant> {
  try {
    const directory = await fs.realpath(bookmark);
    await (await fs.opendir(directory)).close();
    return { bookmark, directoryId: directory, displayName: basename(directory) };
  } catch (error) {
    throw new AppError(
      'accessLost',
      `bookmark "${bookmark}" is not a readable directory: ${error}`,
    );
  }
}

async function accessPath<Result>(
  bookmark: string,
  path: string,
  operation: (absolutePath: string) => Promise<Result>,
): Promise<Result> {
  await verifyAccess(bookmark);
  return mapDiskErrors(() => operation(resolveConfinedPath(bookmark, path)));
}

async function describeEntry(directory: string, entry: Dirent): Promise<VaultEntry> {
  // A dangling symbolic link still occupies its name, so it is listed as a file.
  const target = entry.isSymbolicLink()
    ? await fs.stat(join(directory, entry.name)).catch(() => entry)
    : entry;
  return { name: entry.name, isDirectory: target.isDirectory() };
}

/** A VaultStore on the local disk. A bookmark is a directory's path, and there is no picker. */
export const diskVaultStore: VaultStore = {
  pickDirectory: async () => null,
  verifyAccess,
  releaseAccess: async () => {},
  listDirectory: (bookmark, path) =>
    accessPath(bookmark, path, async (directory) => {
      const entries = await fs.readdir(directory, { withFileTypes: true });
      return Promise.all(entries.map((entry) => describeEntry(directory, entry)));
    }),
  readFile: (bookmark, path) =>
    accessPath(bookmark, path, async (filePath) => new Uint8Array(await fs.readFile(filePath))),
  createDirectory: (bookmark, path) =>
    accessPath(bookmark, path, (directory) => fs.mkdir(directory)),
  copyIntoVault: (bookmark, path, sourceUri) =>
    accessPath(bookmark, path, async (targetPath) => {
      await fs.copyFile(fileURLToPath(sourceUri), targetPath, constants.COPYFILE_EXCL);
      return basename(targetPath);
    }),
  copyFromVault: (bookmark, path, targetUri) =>
    accessPath(bookmark, path, async (sourcePath) =>
      diskUriAccess.writeUri(targetUri, await fs.readFile(sourcePath)),
    ),
  renameFile: (bookmark, path, fileName) =>
    accessPath(bookmark, path, async (sourcePath) => {
      // Unlike rename, link fails when the target exists.
      await fs.link(sourcePath, resolveConfinedPath(dirname(sourcePath), fileName));
      await fs.unlink(sourcePath);
      return fileName;
    }),
  appendToFile: (bookmark, path, bytes) =>
    accessPath(bookmark, path, (filePath) =>
      fs.appendFile(filePath, bytes, { flag: constants.O_WRONLY | constants.O_APPEND }),
    ),
  removeEntry: (bookmark, path) =>
    accessPath(bookmark, path, async (entryPath) =>
      (await fs.lstat(entryPath)).isDirectory() ? fs.rmdir(entryPath) : fs.unlink(entryPath),
    ),
};
