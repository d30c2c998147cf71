import { AppError } from '../../core/model/appError';
import type { Destination } from '../../core/model/destination';
import type { Runtime } from '../runtime';
import type { VaultAccess } from '../vault/vaultAccess';

/** The Destination with `destinationId`, or the active one when that is null or was removed. */
export function selectDestination(
  destinations: Destination[],
  destinationId: string | null,
  activeDestinationId: string | null,
): Destination | undefined {
  return (
    destinations.find(({ id }) => id === destinationId) ??
    destinations.find(({ id }) => id === activeDestinationId) ??
    destinations[0]
  );
}

/** Applies `selectDestination` to the current state of the stores. */
export function resolveDestination(
  { stores }: Runtime,
  destinationId: string | null,
): Destination | undefined {
  const { activeDestinationId } = stores.settings.getSettings();
  return selectDestination(stores.destinations.listRecords(), destinationId, activeDestinationId);
}

export function requireDestination(runtime: Runtime, destinationId: string | null): Destination {
  const destination = resolveDestination(runtime, destinationId);
  if (!destination) throw new AppError('noDestination', 'no Destination exists');
  return destination;
}

export function getVaultAccess(
  { services }: Runtime,
  { bookmark }: Pick<Destination, 'bookmark'>,
): VaultAccess {
  return { vaultStore: services.vaultStore, bookmark };
}

export function markAccessLost({ stores }: Runtime, destinationId: string): Promise<void> {
  return stores.destinations.updateRecord(destinationId, (destination) =>
    destination.isAccessLost ? destination : { ...destination, isAccessLost: true },
  );
}

/** Android gives every grant of a directory the same bookmark, so one that is in use is kept. */
export async function releaseUnusedGrant(
  { stores, services }: Runtime,
  bookmark: string,
): Promise<void> {
  const isInUse = stores.destinations.listRecords().some((record) => record.bookmark === bookmark);
  if (!isInUse) await services.vaultStore.releaseAccess(bookmark);
}
