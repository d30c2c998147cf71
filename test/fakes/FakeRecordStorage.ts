import { Buffer } from 'node:buffer';
import { InMemoryRecordStorage } from '../../dev/node/InMemoryRecordStorage';

/** Android's AsyncStorage stores a larger value, but cannot read it back. */
const MAX_READABLE_BYTE_COUNT = 2 * 1024 * 1024;

export class FakeRecordStorage extends InMemoryRecordStorage {
  /** One refused key also rejects a `multiGet` that includes it. */
  isReadRefused: (key: string) => boolean = () => false;
  isWriteRefused: (key: string) => boolean = () => false;

  override async getItem(key: string): Promise<string | null> {
    const value = await super.getItem(key);
    if (this.isReadRefused(key) || Buffer.byteLength(value ?? '') > MAX_READABLE_BYTE_COUNT) {
      throw new Error(`cannot read key "${key}"`);
    }
    return value;
  }

  override async setItem(key: string, value: string): Promise<void> {
    if (this.isWriteRefused(key)) throw new Error(`cannot write key "${key}"`);
    await super.setItem(key, value);
  }

  override async removeItem(key: string): Promise<void> {
    if (this.isWriteRefused(key)) throw new Error(`cannot remove key "${key}"`);
    await super.removeItem(key);
  }
}
