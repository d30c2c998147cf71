import { AppError, hasErrorCode, throwIfAborted } from '../../core/model/appError';
import type { PendingWrite } from '../../core/model/pendingWrite';
import { computeNameKey, filterSimilarNames } from '../../core/vault/entryName';
import { validateFileName } from '../../core/vault/fileName';
import {
  getEntryName,
  getExtension,
  getFileStem,
  getParentPath,
  joinPath,
} from '../../core/vault/vaultPath';
import { createDirectoryReader, type DirectoryReader } from './directoryReader';
import { rollBackPendingWrite, type RollbackOptions } from './rollBackPendingWrite';
import type { VaultAccess } from './vaultAccess';

/** Another save or a sync client can take a name between the listing and the rename. */
const MAX_ATTEMPT_COUNT = 8;

export interface TransactionOptions extends RollbackOptions {
  destinationId: string;
  /** The id of the Draft. It makes the temporary names unique. */
  writeId: string;
  signal?: AbortSignal;
}

/** Creates files in a vault, and stores each step as a PendingWrite before it runs. */
class VaultTransaction {
  readonly readDirectory: DirectoryReader;
  private pendingWrite: PendingWrite;

  constructor(
    private readonly vault: VaultAccess,
    private readonly options: TransactionOptions,
  ) {
    this.readDirectory = createDirectoryReader(vault);
    this.pendingWrite = { destinationId: options.destinationId, directories: [], files: [] };
  }

  /** Copies the private file `sourcePath` to `path`. Resolves to the path that it really has. */
  async createFile(path: string, sourcePath: string): Promise<string> {
    const { vaultStore, bookmark } = this.vault;
    const { fileStorage, writeId, signal } = this.options;
    const directory = getParentPath(path);
    const requestedName = getEntryName(path);
    const earlierFiles = this.pendingWrite.files;
    const temporaryMarker = `scan-notes-${writeId}-${earlierFiles.length}`;
    const recordFile = (finalName: string | null, foreignNames?: string[]): Promise<void> =>
      this.recordStep({
        files: [
          ...earlierFiles,
          { directory, temporaryMarker, finalName, foreignNames, sourcePath },
        ],
      });

    throwIfAborted(signal);
    await this.createMissingDirectories(directory);
    await recordFile(null);
    const temporaryName = await vaultStore.copyIntoVault(
      bookmark,
      joinPath(directory, `.${temporaryMarker}.tmp`),
      fileStorage.getUri(sourcePath),
    );

    const { listing } = await this.readDirectory(directory);
    const existingNames = listing.entries.map(({ name }) => name);
    await recordFile(requestedName, filterSimilarNames(existingNames, requestedName));
    throwIfAborted(signal);
    const temporaryPath = joinPath(directory, temporaryName);
    const assignedName = await vaultStore.renameFile(bookmark, temporaryPath, requestedName);
    const finalName =
      assignedName.normalize('NFC') === requestedName ? requestedName : assignedName;

    await recordFile(finalName);
    if (finalName !== requestedName) await this.checkAssignedName(path, finalName);
    return joinPath(directory, finalName);
  }

  /** Resolves to false when the rollback failed. The PendingWrite then stays stored. */
  async tryRollBack(): Promise<boolean> {
    try {
      await rollBackPendingWrite(this.vault, this.pendingWrite, this.options);
      return true;
    } catch {
      return false;
    }
  }

  private async recordStep(changes: Partial<PendingWrite>): Promise<void> {
    this.pendingWrite = { ...this.pendingWrite, ...changes };
    await this.options.storePendingWrite(this.pendingWrite);
  }

  private async createMissingDirectories(directory: string): Promise<void> {
    const { missingPaths } = await this.readDirectory(directory);
    for (const path of missingPaths) {
      const { directories } = this.pendingWrite;
      if (directories.includes(path)) continue;
      await this.recordStep({ directories: [...directories, path] });
      try {
        await this.vault.vaultStore.createDirectory(this.vault.bookmark, path);
      } catch (error) {
        if (!hasErrorCode(error, 'fileExists')) throw error;
        await this.recordStep({ directories });
      }
    }
  }

  /** A provider renames a duplicate instead of failing, and replaces characters that it refuses. */
  private async checkAssignedName(requestedPath: string, assignedName: string): Promise<void> {
    const message = `provider assigned the name "${assignedName}" to ${requestedPath}`;
    const fileName = getEntryName(requestedPath);
    const { listing } = await createDirectoryReader(this.vault)(getParentPath(requestedPath));
    const isOtherName = computeNameKey(assignedName) !== computeNameKey(fileName);
    if (isOtherName && listing.hasEntry(fileName)) {
      throw new AppError('fileExists', message, { fileName });
    }
    const isUsable =
      getExtension(assignedName) === getExtension(fileName) &&
      validateFileName(getFileStem(assignedName)) === null;
    if (!isUsable) throw new AppError('writeRefused', message);
  }
}

/** Runs `operation`, and removes the files that it created when it rejects. */
export async function runVaultTransaction<Result>(
  vault: VaultAccess,
  options: TransactionOptions,
  operation: (transaction: VaultTransaction) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    const transaction = new VaultTransaction(vault, options);
    try {
      return await operation(transaction);
    } catch (error) {
      const isRolledBack = await transaction.tryRollBack();
      const isRetryable = isRolledBack && hasErrorCode(error, 'fileExists');
      if (!isRetryable || attemptCount === MAX_ATTEMPT_COUNT) throw error;
    }
  }
}
