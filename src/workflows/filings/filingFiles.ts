import { AppError } from '../../core/model/appError';
import type { Filing } from '../../core/model/filing';
import { getEntryName } from '../../core/vault/vaultPath';
import type { Sharing } from '../../services/sharing';
import { getVaultAccess } from '../destinations/destinationAccess';
import type { Runtime } from '../runtime';
import { SHARE_DIRECTORY } from '../storage/storagePaths';
import type { VaultAccess } from '../vault/vaultAccess';

export function getFilingVault(runtime: Runtime, { destinationId }: Filing): VaultAccess {
  const destination = runtime.stores.destinations.findRecord(destinationId);
  if (!destination) {
    throw new AppError('destinationRemoved', `Destination ${destinationId} does not exist`);
  }
  return getVaultAccess(runtime, destination);
}

/** Copies the attachment, or the note if there is none, and resolves to its private path. */
export async function copyFilingFile(
  runtime: Runtime,
  filing: Filing,
  targetDirectory: string,
): Promise<string> {
  const { vaultStore, bookmark } = getFilingVault(runtime, filing);
  const vaultPath = filing.attachmentPath ?? filing.notePath;
  const targetPath = `${targetDirectory}/${getEntryName(vaultPath)}`;
  await vaultStore.copyFromVault(
    bookmark,
    vaultPath,
    runtime.services.fileStorage.getUri(targetPath),
  );
  return targetPath;
}

function getMimeType({ kind, attachmentPath }: Filing): string {
  if (attachmentPath === null) return 'text/markdown';
  return kind === 'scan' ? 'application/pdf' : 'image/jpeg';
}

/** Shares the file as it now is in the Destination. */
export async function shareFiling(
  runtime: Runtime,
  sharing: Sharing,
  filing: Filing,
): Promise<void> {
  const { fileStorage } = runtime.services;
  await fileStorage.removeEntry(SHARE_DIRECTORY);
  const path = await copyFilingFile(runtime, filing, SHARE_DIRECTORY);
  await sharing.shareFile(fileStorage.getUri(path), getMimeType(filing));
}
