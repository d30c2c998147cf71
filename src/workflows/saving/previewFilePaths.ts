import { joinPath } from '../../core/vault/vaultPath';
import { createDirectoryReader } from '../vault/directoryReader';
import { findFreeFileName, type FilePaths, type FileTarget } from '../vault/findFreeFileName';
import type { VaultAccess } from '../vault/vaultAccess';

export type PreviewFilePaths = (target: FileTarget) => Promise<FilePaths>;

function buildUncheckedPaths({ fileName, noteDirectory, attachment }: FileTarget): FilePaths {
  return {
    fileName,
    notePath: joinPath(noteDirectory, `${fileName}.md`),
    attachmentPath:
      attachment && joinPath(attachment.directory, `${fileName}.${attachment.extension}`),
    isAttachmentNameShared: false,
  };
}

/**
 * The returned function gives the paths that a save would use, listing each directory once. Where
 * the Destination cannot be read it gives them without a suffix, and the save reports the cause.
 */
export function createFilePathPreview(vault: VaultAccess | null): PreviewFilePaths {
  if (!vault) return async (target) => buildUncheckedPaths(target);
  const readDirectory = createDirectoryReader(vault);
  return (target) =>
    findFreeFileName(vault, target, readDirectory).catch(() => buildUncheckedPaths(target));
}
