import type { FileStorage } from '../../services/fileStorage';
import { buildFilingTextPath } from '../storage/storagePaths';
import { ignoreErrorCodes } from '../vault/vaultAccess';

/** A missing file reads as empty, so that its Filing can still be found and removed. */
export async function readFilingText(fileStorage: FileStorage, filingId: string): Promise<string> {
  const path = buildFilingTextPath(filingId);
  return (await ignoreErrorCodes(fileStorage.readText(path), 'fileMissing')) ?? '';
}
