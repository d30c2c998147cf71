import { getFileStem, joinPath } from '../../core/vault/vaultPath';
import {
  type AttachmentTarget,
  type FilePaths,
  type FileTarget,
  findFreeFileName,
} from './findFreeFileName';
import type { VaultAccess } from './vaultAccess';
import { runVaultTransaction, type TransactionOptions } from './vaultTransaction';

interface WriteOptions extends TransactionOptions, FileTarget {
  /** `sourcePath` is a private file. */
  attachment: (AttachmentTarget & { sourcePath: string }) | null;
  /** A private directory for the note's source file. The caller removes it. */
  stagingDirectory: string;
  renderNoteText(paths: FilePaths): string;
}

/**
 * Creates the attachment and then the note, or neither. It never replaces a file. On success the
 * PendingWrite stays stored, and the caller drops it once it has recorded the result.
 */
export function writeVaultFiles(vault: VaultAccess, options: WriteOptions): Promise<FilePaths> {
  const { attachment, fileStorage, stagingDirectory } = options;
  return runVaultTransaction(vault, options, async (transaction) => {
    const paths = await findFreeFileName(vault, options, transaction.readDirectory);
    const attachmentPath =
      attachment && paths.attachmentPath
        ? await transaction.createFile(paths.attachmentPath, attachment.sourcePath)
        : null;

    const noteSourcePath = joinPath(stagingDirectory, 'note.md');
    await fileStorage.writeFile(
      noteSourcePath,
      options.renderNoteText({ ...paths, attachmentPath }),
    );
    const notePath = await transaction.createFile(paths.notePath, noteSourcePath);
    return { ...paths, fileName: getFileStem(notePath), notePath, attachmentPath };
  });
}
