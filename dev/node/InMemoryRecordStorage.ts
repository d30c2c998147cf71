import type { RecordStorage } from '../../src/services/recordStorage';

export class InMemoryRecordStorage implements RecordStorage {
  readonly records = new Map<string, string>();

  async getAllKeys(): Promise<string[]> {
    return [...this.records.keys()];
  }

  async getItem(key: string): Promise<string | null> {
    return this.records.get(key) ?? null;
  }

  multiGet(keys: readonly string[]): Promise<(readonly [string, string | null])[]> {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
  }

  async setItem(key: string, value: string): Promise<void> {
    this.records.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.records.delete(key);
  }
}
