import { AppError } from '../../core/model/appError';
import type { DirectoryGrant } from '../../services/vaultStore';
import type { Runtime } from '../runtime';
import { readVaultSettings } from '../vault/readVaultSettings';
import { assignDraftDestination } from './assignDraftDestination';
import { getVaultAccess, releaseUnusedGrant } from './destinationAccess';
import { createDestinationId, findDestinationByGrant } from './destinationIdentity';

/** Releases the grant that is replaced, or `grant` itself when its directory cannot be read. */
async function storeGrant(
  runtime: Runtime,
  destinationId: string,
  grant: DirectoryGrant,
): Promise<void> {
  const previous = runtime.stores.destinations.findRecord(destinationId);
  try {
    const detectedSettings = await readVaultSettings(getVaultAccess(runtime, grant), previous);
    // A plain directory has no controls that could show or undo a vault's overrides.
    const isSameKind = previous?.detectedSettings.isVault === detectedSettings.isVault;
    await runtime.stores.destinations.putRecord({
      id: destinationId,
      displayName: grant.displayName,
      bookmark: grant.bookmark,
      isAccessLost: false,
      lastVerifiedAt: new Date().toISOString(),
      detectedSettings,
      overrides: isSameKind ? previous.overrides : {},
    });
  } catch (error) {
    await releaseUnusedGrant(runtime, grant.bookmark);
    throw error;
  }
  if (previous) await releaseUnusedGrant(runtime, previous.bookmark);
}

/**
 * Makes the granted directory the active Destination, and adds it unless it already is one. It also
 * becomes the Destination of the Drafts that have none.
 */
export async function addDestination(runtime: Runtime, grant: DirectoryGrant): Promise<void> {
  const existing = await findDestinationByGrant(runtime, grant);
  const destinationId = existing?.id ?? createDestinationId(runtime, grant);
  await storeGrant(runtime, destinationId, grant);
  await runtime.stores.settings.updateSetting('activeDestinationId', destinationId);
  for (const draft of runtime.stores.drafts.listRecords()) {
    if (draft.destinationId === null) {
      await assignDraftDestination(runtime, draft.id, destinationId);
    }
  }
}

/** Shows the directory picker. Resolves to the id of the now active Destination, or null on cancel. */
export async function chooseDestination(runtime: Runtime): Promise<string | null> {
  const grant = await runtime.services.vaultStore.pickDirectory();
  if (!grant) return null;
  await addDestination(runtime, grant);
  return runtime.stores.settings.getSettings().activeDestinationId;
}

/**
 * The Destination keeps its id, and so its Drafts and Filings. Resolves to false on cancel, and
 * rejects with `destinationExists` when the picked directory belongs to another Destination.
 */
export async function reconnectDestination(
  runtime: Runtime,
  destinationId: string,
): Promise<boolean> {
  const grant = await runtime.services.vaultStore.pickDirectory();
  if (!grant) return false;
  const existing = await findDestinationByGrant(runtime, grant);
  if (existing && existing.id !== destinationId) {
    throw new AppError('destinationExists', `the directory belongs to Destination ${existing.id}`, {
      displayName: existing.displayName,
    });
  }
  await storeGrant(runtime, destinationId, grant);
  return true;
}
