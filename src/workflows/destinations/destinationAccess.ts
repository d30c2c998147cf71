import { AppError } from '../../core/model/appError';
import type { Destination } from '../../core/model/destination';
import type { Runtime } from '../runtime';
import type { VaultAccess } from '../vault/vaultAccess';

/** The Destination with `destinationId`, or the active one when that is null or was removed. */
export function resolveDestination(
  { stores }: Runtime,
  destinationId: string | null,
): Destination | undefined {
  const { activeDestinationId } = stores.settings.getSettings();
  const destinations = stores.destinations.listRecords();
  return (
    destinations.find(({ id }) => id === destinationId) ??
    destinations.find(({ id }) => id === activeDestinationId) ??
    destinations[0]
  );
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
