import type { PendingWrite } from '../../core/model/pendingWrite';
import type { RecordStore } from '../../store/RecordStore';
import { getVaultAccess, resolveDestination } from '../destinations/destinationAccess';
import { removeFiling } from '../filings/recordFiling';
import type { Runtime } from '../runtime';
import { rollBackPendingWrite } from '../vault/rollBackPendingWrite';
import { enqueueDraftWrite } from './enqueueDraftWrite';

/** A Draft or a DiagramDraft. */
interface SavableRecord {
  id: string;
  destinationId: string | null;
  pendingWrite: PendingWrite | null;
}

export function storePendingWrite<Data extends SavableRecord>(
  store: RecordStore<Data>,
  id: string,
  pendingWrite: PendingWrite | null,
): Promise<void> {
  return store.updateRecord(id, (record) => ({ ...record, pendingWrite }));
}

/**
 * Removes what the record's unfinished save left in a Destination, and of its Filing. A failure in
 * a Destination that the user has switched away from is ignored, so that it blocks no save.
 */
export function rollBackDraftWrite<Data extends SavableRecord>(
  runtime: Runtime,
  store: RecordStore<Data>,
  id: string,
): Promise<void> {
  return enqueueDraftWrite(runtime, id, async () => {
    const record = store.findRecord(id);
    if (!record?.pendingWrite) return;
    await removeFiling(runtime, id);
    const destination = runtime.stores.destinations.findRecord(record.pendingWrite.destinationId);
    if (!destination) return;
    try {
      await rollBackPendingWrite(getVaultAccess(runtime, destination), record.pendingWrite, {
        fileStorage: runtime.services.fileStorage,
        storePendingWrite: (remainingWrite) => storePendingWrite(store, id, remainingWrite),
      });
    } catch (error) {
      if (destination.id === resolveDestination(runtime, record.destinationId)?.id) throw error;
    }
  });
}
