import { z } from 'zod';
import { FakeRecordStorage } from '../../test/fakes/FakeRecordStorage';
import { RecordStore } from './RecordStore';

const schema = z.object({ id: z.string(), title: z.string() });

async function loadStore(storage: FakeRecordStorage) {
  const store = new RecordStore(storage, 'item', schema);
  await store.loadRecords(await storage.getAllKeys());
  return store;
}

async function createStorageWithRecords(...ids: string[]) {
  const storage = new FakeRecordStorage();
  const store = await loadStore(storage);
  for (const id of ids) await store.putRecord({ id, title: id });
  return storage;
}

describe('RecordStore', () => {
  it('stores each record under its own key with a format version', async () => {
    const storage = await createStorageWithRecords('a');

    expect(JSON.parse(storage.records.get('item/a')!)).toEqual({
      formatVersion: 1,
      data: { id: 'a', title: 'a' },
    });
  });

  it('loads more records than one batch holds', async () => {
    const ids = Array.from({ length: 450 }, (_, index) => String(index));

    const store = await loadStore(await createStorageWithRecords(...ids));

    expect(store.listRecords()).toHaveLength(450);
  });

  it('loads the other records when one read fails', async () => {
    const storage = await createStorageWithRecords('a', 'b', 'c');
    storage.isReadRefused = (key) => key === 'item/b';

    const { records, unreadableIds } = (await loadStore(storage)).state.getState();

    expect({ ids: Object.keys(records).sort(), unreadableIds }).toEqual({
      ids: ['a', 'c'],
      unreadableIds: ['b'],
    });
  });

  it.each([
    ['truncated JSON', '{"formatVersion":1,"da'],
    ['a later format version', '{"formatVersion":2,"data":{"id":"a","title":"a"}}'],
    ['a schema violation', '{"formatVersion":1,"data":{"id":"a"}}'],
  ])('leaves a record with %s in storage', async (_, json) => {
    const storage = new FakeRecordStorage();
    await storage.setItem('item/a', json);

    const store = await loadStore(storage);

    expect(store.state.getState().unreadableIds).toEqual(['a']);
    expect(storage.records.get('item/a')).toBe(json);
  });

  it('stores a write that follows a rejected one', async () => {
    const storage = new FakeRecordStorage();
    const store = await loadStore(storage);
    storage.isWriteRefused = (key) => key === 'item/a';

    await expect(store.putRecord({ id: 'a', title: '' })).rejects.toThrow();
    await store.putRecord({ id: 'b', title: '' });

    expect(await storage.getAllKeys()).toEqual(['item/b']);
  });

  it('does not recreate a removed record on a late update', async () => {
    const storage = await createStorageWithRecords('a');
    const store = await loadStore(storage);

    await store.removeRecord('a');
    await store.updateRecord('a', (record) => ({ ...record, title: 'late' }));

    expect(await storage.getAllKeys()).toEqual([]);
  });
});
