import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { RecordStore } from '../store/RecordStore';

export function useRecord<Data extends { id: string }>(
  store: RecordStore<Data>,
  id: string | null | undefined,
): Data | undefined {
  return useStore(store.state, ({ records }) => (id ? records[id] : undefined));
}

/** In no particular order. The array keeps its identity until a record changes. */
export function useRecords<Data extends { id: string }>(store: RecordStore<Data>): Data[] {
  const records = useStore(store.state, (state) => state.records);
  return useMemo(() => Object.values(records), [records]);
}

/** Like `useRecord`, but keeps a removed record, so that its screen is whole while it slides away. */
export function useLastKnownRecord<Data extends { id: string }>(
  store: RecordStore<Data>,
  id: string,
): Data | undefined {
  const record = useRecord(store, id);
  const [lastKnownRecord, setLastKnownRecord] = useState(record);
  if (record && record !== lastKnownRecord) setLastKnownRecord(record);
  return record ?? lastKnownRecord;
}
