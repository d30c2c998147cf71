import { z } from 'zod';
import { hasErrorCode } from '../../core/model/appError';
import type { SearchEntry } from '../../core/search/searchEntries';
import type { FileStorage } from '../../services/fileStorage';
import { parseStoredRecord, serializeStoredRecord } from '../../store/storedRecord';

const INDEX_DIRECTORY = 'search';

// Validating each entry would take longer than the search itself.
const shardSchema = z.custom<SearchEntry[]>(Array.isArray);

/** An id ends in one of 36 random characters, so the shards fill evenly. */
function getShardName(filingId: string): string {
  return `${filingId.slice(-1)}.json`;
}

/**
 * The SearchEntry of every Filing. They are stored in 36 files, so that the first search reads few
 * files and a save rewrites a small one. Nothing is read before the first use.
 */
export class SearchIndex {
  private readonly shardsByName = new Map<string, SearchEntry[]>();
  private sortedEntries: Promise<SearchEntry[]> | null = null;
  private lastUpdate: Promise<void> = Promise.resolve();

  constructor(private readonly fileStorage: FileStorage) {}

  /** Newest first. */
  loadEntries(): Promise<SearchEntry[]> {
    this.sortedEntries ??= this.readAllEntries().catch((error: unknown) => {
      this.sortedEntries = null;
      throw error;
    });
    return this.sortedEntries;
  }

  /** A null `entry` removes the Filing. Updates run one after another. */
  updateEntry(filingId: string, entry: SearchEntry | null): Promise<void> {
    const writeShard = async (): Promise<void> => {
      const shardName = getShardName(filingId);
      const previousEntries = await this.readShard(shardName);
      const entries = previousEntries.filter(({ id }) => id !== filingId);
      if (entry) entries.push(entry);
      else if (entries.length === previousEntries.length) return;
      await this.fileStorage.writeFile(
        `${INDEX_DIRECTORY}/${shardName}`,
        serializeStoredRecord(entries),
      );
      this.shardsByName.set(shardName, entries);
      this.sortedEntries = null;
    };
    this.lastUpdate = this.lastUpdate.then(writeShard, writeShard);
    return this.lastUpdate;
  }

  private async readAllEntries(): Promise<SearchEntry[]> {
    const fileNames = await this.fileStorage.listDirectory(INDEX_DIRECTORY);
    const shardNames = fileNames.filter((fileName) => fileName === getShardName(fileName[0]));
    const shards = await Promise.all(shardNames.map((shardName) => this.readShard(shardName)));
    return shards.flat().sort((first, second) => (first.id < second.id ? 1 : -1));
  }

  private async readShard(shardName: string): Promise<SearchEntry[]> {
    const cachedEntries = this.shardsByName.get(shardName);
    if (cachedEntries) return cachedEntries;
    try {
      const json = await this.fileStorage.readText(`${INDEX_DIRECTORY}/${shardName}`);
      const entries = this.shardsByName.get(shardName) ?? parseStoredRecord(json, shardSchema);
      this.shardsByName.set(shardName, entries);
      return entries;
    } catch (error) {
      if (hasErrorCode(error, 'fileMissing')) return [];
      throw error;
    }
  }
}
