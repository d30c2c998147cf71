import type { FileStorage } from '../../services/fileStorage';

/** Clears the copies of the camera and the pickers, but never while they are being imported. */
export class CacheCleaner {
  private retainCount = 0;
  private isClearPending = false;

  constructor(private readonly fileStorage: FileStorage) {}

  /** Clears at once, or else when the last running `retainCopies` call ends. */
  async clearCopies(): Promise<void> {
    this.isClearPending = this.retainCount > 0;
    if (!this.isClearPending) await this.fileStorage.clearCacheCopies();
  }

  /** Keeps every cache copy for as long as `operation` runs. */
  async retainCopies<Result>(operation: () => Promise<Result>): Promise<Result> {
    this.retainCount++;
    try {
      return await operation();
    } finally {
      this.retainCount--;
      // The next launch repeats a cleanup that fails here.
      if (this.isClearPending) await this.clearCopies().catch(() => undefined);
    }
  }
}
