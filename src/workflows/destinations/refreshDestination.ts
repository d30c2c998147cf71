import { hasErrorCode } from '../../core/model/appError';
import type { Runtime } from '../runtime';
import { readVaultSettings } from '../vault/readVaultSettings';
import { getVaultAccess, markAccessLost } from './destinationAccess';

/** Checks the grant and reads the vault's settings again. A lost grant is stored, not thrown. */
export async function refreshDestination(runtime: Runtime, destinationId: string): Promise<void> {
  const { destinations } = runtime.stores;
  const destination = destinations.getRecord(destinationId);
  // Returning from the directory picker starts a refresh that races with the reconnection.
  const isSuperseded = (): boolean => destinations.findRecord(destinationId) !== destination;
  try {
    const { bookmark, displayName } = await runtime.services.vaultStore.verifyAccess(
      destination.bookmark,
    );
    const detectedSettings = await readVaultSettings(
      getVaultAccess(runtime, { bookmark }),
      destination,
    );
    if (isSuperseded()) return;
    await destinations.putRecord({
      ...destination,
      bookmark,
      displayName,
      detectedSettings,
      isAccessLost: false,
      lastVerifiedAt: new Date().toISOString(),
    });
  } catch (error) {
    if (!hasErrorCode(error, 'accessLost')) throw error;
    if (!isSuperseded()) await markAccessLost(runtime, destinationId);
  }
}

export async function refreshAllDestinations(runtime: Runtime): Promise<void> {
  const destinations = runtime.stores.destinations.listRecords();
  await Promise.all(destinations.map(({ id }) => refreshDestination(runtime, id)));
}
