import type { PendingWrite } from '../../core/model/pendingWrite';
import { getVaultAccess } from '../destinations/destinationAccess';
import type { RecordStore } from '../../store/RecordStore';
import { removeFiling } from '../filings/recordFiling';
import type { Runtime } from '../runtime';
import { rollBackPendingWrite } from '../vault/rollBackPendingWrite';

/** A Draft or a DiagramDraft. */
interface SavableRecord {
  id: string;
  pendingWrite: PendingWrite | null;
}

export function storePendingWrite<Data extends SavableRecord>(
  store: RecordStore<Data>,
  id: string,
  pendingWrite: PendingWrite | null,
): Promise<void> {
  return store.updateRecord(id, (record) => ({ ...record, pendingWrite }));
}

/** Removes what the record's unfinished save left in its Destination, and of its Filing. */
export async function rollBackDraftWrite<Data extends SavableRecord>(
  runtime: Runtime,
  store: RecordStore<Data>,
  id: string,
): Promise<void> {
  const pendingWrite = store.findRecord(id)?.pendingWrite;
  const destination =
    pendingWrite && runtime.stores.destinations.findRecord(pendingWrite.destinationId);
  if (!pendingWrite || !destination) return;
  await removeFiling(runtime, id);
  await rollBackPendingWrite(getVaultAccess(runtime, destination), pendingWrite, {
    fileStorage: runtime.services.fileStorage,
    storePendingWrite: (remainingWrite) => storePendingWrite(store, id, remainingWrite),
  });
}
