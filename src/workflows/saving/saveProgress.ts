export interface SaveProgress {
  /** Waiting for the page queue, assembling the PDF, or writing into the Destination. */
  phase: 'reading' | 'assembling' | 'writing';
  completedPageCount: number;
  pageCount: number;
}

export interface SaveMonitor {
  signal?: AbortSignal;
  onProgress?(progress: SaveProgress): void;
}
