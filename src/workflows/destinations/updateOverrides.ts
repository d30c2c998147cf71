import type { VaultOverrides } from '../../core/model/destination';
import type { Runtime } from '../runtime';
import { refreshDestination } from './refreshDestination';

/** An undefined field of `changes` returns to its detected value. */
export async function updateOverrides(
  runtime: Runtime,
  destinationId: string,
  changes: VaultOverrides,
): Promise<void> {
  await runtime.stores.destinations.updateRecord(destinationId, (destination) => ({
    ...destination,
    overrides: { ...destination.overrides, ...changes },
  }));
  // Every other detected value is read from the settings directory.
  if ('settingsDirectory' in changes) await refreshDestination(runtime, destinationId);
}
