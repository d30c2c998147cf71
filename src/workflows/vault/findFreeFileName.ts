import { AppError } from '../../core/model/appError';
import { chooseFreeFileName, sanitizeFileName } from '../../core/vault/fileName';
import {
  getEntryName,
  getFileStem,
  getParentPath,
  isWritableDirectory,
  joinPath,
} from '../../core/vault/vaultPath';
import {
  createDirectoryReader,
  createInvalidDirectoryError,
  type DirectoryReader,
  type VaultDirectory,
} from './directoryReader';
import type { VaultAccess } from './vaultAccess';

export interface AttachmentTarget {
  directory: string;
  extension: 'pdf' | 'jpg';
}

export interface FileTarget {
  /** Without an extension. */
  fileName: string;
  noteDirectory: string;
  attachment: AttachmentTarget | null;
}

export interface FilePaths {
  /** With the collision suffix, and without an extension. */
  fileName: string;
  notePath: string;
  attachmentPath: string | null;
  /** True when a link needs more than the attachment's name to be unambiguous. */
  isAttachmentNameShared: boolean;
}

export function assertWritableDirectory(path: string): void {
  if (!isWritableDirectory(path)) {
    throw createInvalidDirectoryError(path, 'is hidden or leaves the root');
  }
}

async function readOutputDirectory(
  readDirectory: DirectoryReader,
  path: string,
): Promise<VaultDirectory> {
  assertWritableDirectory(path);
  const directory = await readDirectory(path);
  const [firstMissingPath] = directory.missingPaths;
  if (firstMissingPath) {
    const parent = await readDirectory(getParentPath(firstMissingPath));
    if (parent.listing.hasEntry(getEntryName(firstMissingPath))) {
      throw createInvalidDirectoryError(path, `collides with the file ${firstMissingPath}`);
    }
  }
  return directory;
}

/** Returns one path for each of `targets`. All have the same name, which is free for each. */
export async function findFreePaths(
  readDirectory: DirectoryReader,
  fileName: string,
  targets: { directory: string; extension: string }[],
): Promise<string[]> {
  const sanitizedName = sanitizeFileName(fileName);
  if (sanitizedName === '') {
    throw new AppError('invalidFileName', `fileName "${fileName}" has no valid character`, {
      fileName,
    });
  }
  const outputs: (VaultDirectory & { extension: string })[] = [];
  for (const { directory, extension } of targets) {
    outputs.push({ ...(await readOutputDirectory(readDirectory, directory)), extension });
  }
  const freeName = chooseFreeFileName(sanitizedName, (candidate) =>
    outputs.some(({ listing, extension }) => listing.hasEntry(`${candidate}.${extension}`)),
  );
  return outputs.map(({ path, extension }) => joinPath(path, `${freeName}.${extension}`));
}

/** Looks for the attachment's name in the root and beside the note, not in the whole vault. */
export async function describePaths(
  readDirectory: DirectoryReader,
  notePath: string,
  attachmentPath: string | null,
): Promise<FilePaths> {
  const directories = [await readDirectory(''), await readDirectory(getParentPath(notePath))];
  const isAttachmentNameShared =
    attachmentPath !== null &&
    directories
      .filter(({ path }) => path !== getParentPath(attachmentPath))
      .some(({ listing }) => listing.hasEntry(getEntryName(attachmentPath)));
  return { fileName: getFileStem(notePath), notePath, attachmentPath, isAttachmentNameShared };
}

/** Pass the same `readDirectory` to check many names against one set of listings. */
export async function findFreeFileName(
  vault: VaultAccess,
  { fileName, noteDirectory, attachment }: FileTarget,
  readDirectory = createDirectoryReader(vault),
): Promise<FilePaths> {
  const note = { directory: noteDirectory, extension: 'md' };
  const targets = attachment ? [note, attachment] : [note];
  const [notePath, attachmentPath = null] = await findFreePaths(readDirectory, fileName, targets);
  return describePaths(readDirectory, notePath, attachmentPath);
}
