import type { InputFile } from './inputFile';

export interface IncomingShare {
  files: InputFile[];
  /** Shared items that are not files, such as text and links. */
  unsupportedItemCount: number;
}

/** Requests that reach the app from the system, other than plain links. */
export interface SystemEntry {
  /**
   * Calls `listener` once for each run of the Scan intent, including a run that launched the app
   * before the subscription. Returns the function that unsubscribes.
   */
  subscribeToScanRequests(listener: () => void): () => void;
  readIncomingShare(): Promise<IncomingShare>;
  /** Deletes the shared copies, so it follows the import. */
  clearIncomingShare(): void;
}
