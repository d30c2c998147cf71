import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';
import type { RecordStoreState } from '../../store/RecordStore';

function isLoadedAndEmpty({ isLoaded, records }: RecordStoreState<unknown>): boolean {
  return isLoaded && Object.keys(records).length === 0;
}

/** True without any Destination, unfinished work or Filing. False while the Filings are loading. */
export function useIsAppEmpty(): boolean {
  const { destinations, drafts, markups, diagramDrafts, filings } = useRuntime().stores;
  return [
    useStore(destinations.state, isLoadedAndEmpty),
    useStore(drafts.state, isLoadedAndEmpty),
    useStore(markups.state, isLoadedAndEmpty),
    useStore(diagramDrafts.state, isLoadedAndEmpty),
    useStore(filings.state, isLoadedAndEmpty),
  ].every(Boolean);
}
