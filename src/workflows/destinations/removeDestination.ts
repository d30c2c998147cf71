import type { Runtime } from '../runtime';
import { assignDraftDestination } from './assignDraftDestination';
import { releaseUnusedGrant, resolveDestination } from './destinationAccess';

/**
 * Releases the grant and changes nothing in the directory. The Destination's Drafts move to the
 * active Destination, and its Filings are kept.
 */
export async function removeDestination(runtime: Runtime, destinationId: string): Promise<void> {
  const { destinations, drafts, settings } = runtime.stores;
  const { bookmark } = destinations.getRecord(destinationId);
  await destinations.removeRecord(destinationId);

  const activeDestinationId = resolveDestination(runtime, null)?.id ?? null;
  await settings.updateSetting('activeDestinationId', activeDestinationId);
  for (const draft of drafts.listRecords()) {
    if (draft.destinationId === destinationId) {
      await assignDraftDestination(runtime, draft.id, activeDestinationId);
    }
  }
  await releaseUnusedGrant(runtime, bookmark);
}
