import type { InputFile } from '../../src/services/inputFile';
import type { InMemoryFileStorage } from './InMemoryFileStorage';

/** The coming results of a camera or a picker. */
export class InputQueue {
  /** How often the app has asked for a result. */
  requestCount = 0;
  private readonly results: (InputFile[] | Error)[] = [];

  constructor(private readonly fileStorage: InMemoryFileStorage) {}

  /** An Error is thrown. An empty list, like an empty queue, means that the user cancels. */
  enqueue(result: InputFile[] | Error): void {
    this.results.push(result);
  }

  /** Resolves to cache copies, as the device does, so a fixture can be handed in repeatedly. */
  async dequeue(): Promise<InputFile[]> {
    this.requestCount++;
    const result = this.results.shift() ?? [];
    if (!Array.isArray(result)) throw result;
    return Promise.all(result.map((file) => this.fileStorage.createCacheCopy(file)));
  }
}
