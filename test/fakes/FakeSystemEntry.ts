import type { IncomingShare, SystemEntry } from '../../src/services/systemEntry';

const EMPTY_SHARE: IncomingShare = { files: [], unsupportedItemCount: 0 };

export class FakeSystemEntry implements SystemEntry {
  incomingShare = EMPTY_SHARE;
  private readonly listeners = new Set<() => void>();
  private hasPendingScanRequest = false;

  /** Runs the Scan intent. Without a subscriber, as at a cold start, the request waits for one. */
  requestScan(): void {
    this.hasPendingScanRequest = this.listeners.size === 0;
    this.listeners.forEach((listener) => listener());
  }

  subscribeToScanRequests(listener: () => void): () => void {
    this.listeners.add(listener);
    if (this.hasPendingScanRequest) this.requestScan();
    return () => void this.listeners.delete(listener);
  }

  async readIncomingShare(): Promise<IncomingShare> {
    return this.incomingShare;
  }

  clearIncomingShare(): void {
    this.incomingShare = EMPTY_SHARE;
  }
}
