import { throwIfAborted } from '../../core/model/appError';
import { formatAppendedText } from '../../core/note/formatAppendedText';
import { getParentPath } from '../../core/vault/vaultPath';
import {
  assertWritableDirectory,
  type AttachmentTarget,
  describePaths,
  type FilePaths,
  findFreePaths,
} from './findFreeFileName';
import type { VaultAccess } from './vaultAccess';
import { runVaultTransaction, type TransactionOptions } from './vaultTransaction';

export interface AppendOptions extends TransactionOptions {
  notePath: string;
  /** `fileName` has no extension, and `sourcePath` is a private file. */
  attachment: (AttachmentTarget & { fileName: string; sourcePath: string }) | null;
  renderText(paths: FilePaths): string;
  /** From this call on, `signal` has no effect. */
  onAppendStart?(): void;
}

/**
 * Adds Markdown at the end of an existing note, whose bytes are never rewritten. A failure removes
 * the new attachment. On success the caller drops the PendingWrite, as with `writeVaultFiles`.
 */
export async function appendToNote(vault: VaultAccess, options: AppendOptions): Promise<FilePaths> {
  const { vaultStore, bookmark } = vault;
  const { notePath, attachment } = options;
  assertWritableDirectory(getParentPath(notePath));

  return runVaultTransaction(vault, options, async (transaction) => {
    const { readDirectory } = transaction;
    let attachmentPath: string | null = null;
    if (attachment) {
      const [freePath] = await findFreePaths(readDirectory, attachment.fileName, [attachment]);
      attachmentPath = await transaction.createFile(freePath, attachment.sourcePath);
    }
    const paths = await describePaths(readDirectory, notePath, attachmentPath);

    const noteText = new TextDecoder().decode(await vaultStore.readFile(bookmark, notePath));
    const text = formatAppendedText(noteText, options.renderText(paths));
    throwIfAborted(options.signal);
    options.onAppendStart?.();
    await vaultStore.appendToFile(bookmark, notePath, new TextEncoder().encode(text));
    return paths;
  });
}
