import type { Destination } from '../../core/model/destination';
import { createId } from '../../core/model/id';
import type { DirectoryGrant } from '../../services/vaultStore';
import type { Runtime } from '../runtime';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** A Destination whose own grant cannot be verified matches no directory. */
export async function findDestinationByGrant(
  { stores, services }: Runtime,
  { directoryId }: DirectoryGrant,
): Promise<Destination | undefined> {
  for (const destination of stores.destinations.listRecords()) {
    const grant = await services.vaultStore.verifyAccess(destination.bookmark).catch(() => null);
    if (grant?.directoryId === directoryId) return destination;
  }
  return undefined;
}

function computeFnv1aHash(text: string): number {
  let hash = FNV_OFFSET_BASIS;
  for (const byte of new TextEncoder().encode(text)) hash = Math.imul(hash ^ byte, FNV_PRIME);
  return hash >>> 0;
}

/**
 * The id derives from the directory, so that one that is removed and added again has its Filings
 * back. It is random when a Destination that was reconnected elsewhere has kept the derived id.
 */
export function createDestinationId({ stores }: Runtime, { directoryId }: DirectoryGrant): string {
  const derivedId = computeFnv1aHash(directoryId).toString(36);
  return stores.destinations.findRecord(derivedId) ? createId() : derivedId;
}
