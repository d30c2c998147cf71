import type { Filing } from '../../core/model/filing';
import { getEntryName, getParentPath } from '../../core/vault/vaultPath';
import type { Runtime } from '../runtime';
import { createDirectoryReader } from '../vault/directoryReader';
import { getFilingVault } from './filingFiles';

/** Records which of the Filing's files were moved or deleted in its Destination. */
export async function verifyFilingFiles(runtime: Runtime, filing: Filing): Promise<void> {
  const readDirectory = createDirectoryReader(getFilingVault(runtime, filing));
  const isFileMissing = async (path: string): Promise<boolean> => {
    const { listing } = await readDirectory(getParentPath(path));
    return !listing.hasEntry(getEntryName(path));
  };

  const missingFiles: Filing['missingFiles'] = [];
  if (filing.attachmentPath !== null && (await isFileMissing(filing.attachmentPath))) {
    missingFiles.push('attachment');
  }
  if (await isFileMissing(filing.notePath)) missingFiles.push('note');
  if (missingFiles.join() === (filing.missingFiles ?? []).join()) return;
  await runtime.stores.filings.updateRecord(filing.id, (record) => ({ ...record, missingFiles }));
}
