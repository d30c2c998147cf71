import type { ZodType } from 'zod';
import { createStore } from 'zustand/vanilla';
import { SerialQueue } from '../core/model/SerialQueue';
import { createYieldIfDue } from '../core/model/timeSlice';
import type { RecordStorage } from '../services/recordStorage';
import { parseStoredRecord, serializeStoredRecord } from './storedRecord';

const LOAD_BATCH_SIZE = 200;

export interface RecordStoreState<Data> {
  records: Record<string, Data>;
  isLoaded: boolean;
  /** Records that exist but could not be read. They and their files are left untouched. */
  unreadableIds: string[];
}

/** A zustand store of records, each persisted under the key `<keyPrefix>/<id>`. */
export class RecordStore<Data extends { id: string }> {
  readonly state = createStore<RecordStoreState<Data>>(() => ({
    records: {},
    isLoaded: false,
    unreadableIds: [],
  }));

  private readonly writeQueue = new SerialQueue();

  constructor(
    private readonly storage: RecordStorage,
    private readonly keyPrefix: string,
    private readonly schema: ZodType<Data>,
  ) {}

  /** Publishes the stored records in batches, newest first, so a long list shows at once. */
  async loadRecords(storageKeys: readonly string[]): Promise<void> {
    const ids = storageKeys
      .filter((key) => key.startsWith(`${this.keyPrefix}/`))
      .map((key) => key.slice(this.keyPrefix.length + 1))
      .sort()
      .reverse();
    const yieldIfDue = createYieldIfDue();
    for (let startIndex = 0; startIndex < ids.length; startIndex += LOAD_BATCH_SIZE) {
      await this.loadBatch(ids.slice(startIndex, startIndex + LOAD_BATCH_SIZE));
      await yieldIfDue();
    }
    this.state.setState({ isLoaded: true });
  }

  findRecord(id: string): Data | undefined {
    return this.state.getState().records[id];
  }

  getRecord(id: string): Data {
    const record = this.findRecord(id);
    if (!record) throw new Error(`${this.keyPrefix} ${id} does not exist`);
    return record;
  }

  listRecords(): Data[] {
    return Object.values(this.state.getState().records);
  }

  /** The ids of the readable and the unreadable records. */
  listStoredIds(): string[] {
    const { records, unreadableIds } = this.state.getState();
    return [...Object.keys(records), ...unreadableIds];
  }

  /** Updates the state at once, and resolves when the record is stored. */
  putRecord(record: Data): Promise<void> {
    this.state.setState(({ records }) => ({ records: { ...records, [record.id]: record } }));
    return this.writeQueue.enqueueTask(() =>
      this.storage.setItem(this.buildKey(record.id), serializeStoredRecord(record)),
    );
  }

  /** Does nothing when the record was removed meanwhile, or `update` returns it unchanged. */
  async updateRecord(id: string, update: (record: Data) => Data): Promise<void> {
    const record = this.findRecord(id);
    if (!record) return;
    const updatedRecord = update(record);
    if (updatedRecord !== record) await this.putRecord(updatedRecord);
  }

  removeRecord(id: string): Promise<void> {
    const records = { ...this.state.getState().records };
    delete records[id];
    this.state.setState({ records });
    return this.writeQueue.enqueueTask(() => this.storage.removeItem(this.buildKey(id)));
  }

  private buildKey(id: string): string {
    return `${this.keyPrefix}/${id}`;
  }

  /** One failing key rejects a whole `multiGet`, so a failed batch is retried record by record. */
  private async loadBatch(ids: string[]): Promise<void> {
    try {
      const loadedRecords: Record<string, Data> = {};
      for (const [, json] of await this.storage.multiGet(ids.map((id) => this.buildKey(id)))) {
        if (json === null) continue;
        const record = parseStoredRecord(json, this.schema);
        loadedRecords[record.id] = record;
      }
      this.state.setState(({ records }) => ({ records: { ...loadedRecords, ...records } }));
    } catch {
      if (ids.length > 1) {
        for (const id of ids) await this.loadBatch([id]);
      } else {
        this.state.setState(({ unreadableIds }) => ({ unreadableIds: [...unreadableIds, ...ids] }));
      }
    }
  }
}
