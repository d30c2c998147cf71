import { createId } from '../../core/model/id';
import type { DirectoryGrant } from '../../services/vaultStore';
import type { Runtime } from '../runtime';
import { readVaultSettings } from '../vault/readVaultSettings';
import { getVaultAccess } from './destinationAccess';

async function storeGrant(
  runtime: Runtime,
  destinationId: string,
  grant: DirectoryGrant,
): Promise<void> {
  const previous = runtime.stores.destinations.findRecord(destinationId);
  await runtime.stores.destinations.putRecord({
    id: destinationId,
    displayName: grant.displayName,
    bookmark: grant.bookmark,
    isAccessLost: false,
    lastVerifiedAt: new Date().toISOString(),
    detectedSettings: await readVaultSettings(getVaultAccess(runtime, grant), previous),
    overrides: previous?.overrides ?? {},
  });
}

/** Adds the granted directory and makes it the active Destination. */
export async function addDestination(runtime: Runtime, grant: DirectoryGrant): Promise<void> {
  const destinationId = createId();
  await storeGrant(runtime, destinationId, grant);
  await runtime.stores.settings.updateSetting('activeDestinationId', destinationId);
}

/** The Destination keeps its id, and so its Drafts and Filings. Resolves to false on cancel. */
export async function reconnectDestination(
  runtime: Runtime,
  destinationId: string,
): Promise<boolean> {
  const grant = await runtime.services.vaultStore.pickDirectory();
  if (grant) await storeGrant(runtime, destinationId, grant);
  return grant !== null;
}
