import { z } from 'zod';
import type { Filing } from '../../core/model/filing';
import { compareNewestFirst } from '../../core/model/id';
import { SerialQueue } from '../../core/model/SerialQueue';
import { createSearchEntry, type SearchEntry } from '../../core/search/searchEntries';
import type { FileStorage } from '../../services/fileStorage';
import type { RecordStore } from '../../store/RecordStore';
import { parseStoredRecord, serializeStoredRecord } from '../../store/storedRecord';
import { waitForState } from '../../store/waitForState';
import { readFilingText } from '../filings/readFilingText';

/** An id ends in a random one of these characters, so the shards fill evenly. */
const SHARD_NAMES = [...'0123456789abcdefghijklmnopqrstuvwxyz'];

// Validating each entry would take longer than the search itself.
const shardSchema = z.custom<SearchEntry[]>(Array.isArray);

function buildShardPath(shardName: string): string {
  return `search/${shardName}.json`;
}

/**
 * The SearchEntry of every Filing. They are stored in 36 files, so that the first search reads few
 * files and a save rewrites a small one. Nothing is read before the first use, and a file that is
 * missing or damaged is rebuilt from its Filings.
 */
export class SearchIndex {
  private readonly shardsByName = new Map<string, Promise<SearchEntry[]>>();
  private sortedEntries: Promise<SearchEntry[]> | null = null;
  private readonly updateQueue = new SerialQueue();

  constructor(
    private readonly fileStorage: FileStorage,
    private readonly filings: RecordStore<Filing>,
  ) {}

  /** Newest first. */
  loadEntries(): Promise<SearchEntry[]> {
    this.sortedEntries ??= this.readAllEntries().catch((error: unknown) => {
      this.sortedEntries = null;
      throw error;
    });
    return this.sortedEntries;
  }

  /** A null `entry` removes the Filing. */
  updateEntry(filingId: string, entry: SearchEntry | null): Promise<void> {
    return this.updateQueue.enqueueTask(async () => {
      const shardName = filingId.slice(-1);
      const previousEntries = await this.loadShard(shardName);
      const entries = previousEntries.filter(({ id }) => id !== filingId);
      if (entry) entries.push(entry);
      else if (entries.length === previousEntries.length) return;
      await this.writeShard(shardName, entries);
      this.shardsByName.set(shardName, Promise.resolve(entries));
      this.sortedEntries = null;
    });
  }

  private async readAllEntries(): Promise<SearchEntry[]> {
    const shards = await Promise.all(SHARD_NAMES.map((shardName) => this.loadShard(shardName)));
    return shards.flat().sort(compareNewestFirst);
  }

  private loadShard(shardName: string): Promise<SearchEntry[]> {
    const shard =
      this.shardsByName.get(shardName) ??
      this.readShard(shardName).catch((error: unknown) => {
        this.shardsByName.delete(shardName);
        throw error;
      });
    this.shardsByName.set(shardName, shard);
    return shard;
  }

  private async readShard(shardName: string): Promise<SearchEntry[]> {
    try {
      const json = await this.fileStorage.readText(buildShardPath(shardName));
      return parseStoredRecord(json, shardSchema);
    } catch {
      return this.rebuildShard(shardName);
    }
  }

  private async rebuildShard(shardName: string): Promise<SearchEntry[]> {
    await waitForState(this.filings.state, ({ isLoaded }) => isLoaded);
    const entries: SearchEntry[] = [];
    for (const filing of this.filings.listRecords().filter(({ id }) => id.endsWith(shardName))) {
      entries.push(createSearchEntry(filing, await readFilingText(this.fileStorage, filing.id)));
    }
    await this.writeShard(shardName, entries);
    return entries;
  }

  private writeShard(shardName: string, entries: SearchEntry[]): Promise<void> {
    const path = buildShardPath(shardName);
    return entries.length === 0
      ? this.fileStorage.removeEntry(path)
      : this.fileStorage.writeFile(path, serializeStoredRecord(entries));
  }
}
