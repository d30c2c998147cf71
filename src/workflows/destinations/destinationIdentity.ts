import type { Destination } from '../../core/model/destination';
import { createId } from '../../core/model/id';
import type { DirectoryGrant } from '../../services/vaultStore';
import type { Runtime } from '../runtime';

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** The FNV-1a hash of `directoryId`, which itself is not valid in a route. */
function deriveDestinationId({ directoryId }: DirectoryGrant): string {
  let hash = FNV_OFFSET_BASIS;
  for (const byte of new TextEncoder().encode(directoryId)) {
    hash = Math.imul(hash ^ byte, FNV_PRIME);
  }
  return (hash >>> 0).toString(36);
}

/**
 * The id derives from the directory, so that one that is removed and added again has its Filings
 * back. It is random when a Destination that was reconnected elsewhere has kept the derived id.
 */
export function createDestinationId({ stores }: Runtime, grant: DirectoryGrant): string {
  const derivedId = deriveDestinationId(grant);
  return stores.destinations.findRecord(derivedId) ? createId() : derivedId;
}

/** A Destination whose own grant is lost matches the directory that it was added with. */
export async function findDestinationByGrant(
  { stores, services }: Runtime,
  grant: DirectoryGrant,
): Promise<Destination | undefined> {
  for (const destination of stores.destinations.listRecords()) {
    const ownGrant = await services.vaultStore.verifyAccess(destination.bookmark).catch(() => null);
    const isSameDirectory = ownGrant
      ? ownGrant.directoryId === grant.directoryId
      : destination.id === deriveDestinationId(grant);
    if (isSameDirectory) return destination;
  }
  return undefined;
}
