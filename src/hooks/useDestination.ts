import { useMemo } from 'react';
import type { Destination } from '../core/model/destination';
import { selectDestination } from '../workflows/destinations/destinationAccess';
import { useRecords } from './useRecords';
import { useRuntime } from './useRuntime';
import { useSetting } from './useSetting';

/**
 * The Destination that a save would use: the active one when `destinationId` is null or was
 * removed. A Filing's Destination has no such fallback, so read that with `useRecord`.
 */
export function useDestination(destinationId: string | null): Destination | undefined {
  const destinations = useRecords(useRuntime().stores.destinations);
  const [activeDestinationId] = useSetting('activeDestinationId');
  return selectDestination(destinations, destinationId, activeDestinationId);
}

/** Sorted by name. */
export function useDestinations(): Destination[] {
  const destinations = useRecords(useRuntime().stores.destinations);
  return useMemo(
    () =>
      [...destinations].sort((first, second) =>
        first.displayName.localeCompare(second.displayName),
      ),
    [destinations],
  );
}
