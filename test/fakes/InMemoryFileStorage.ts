import { Buffer } from 'node:buffer';
import type { UriAccess } from '../../dev/node/diskAccess';
import { AppError } from '../../src/core/model/appError';
import type { FileStorage, FileWriter } from '../../src/services/fileStorage';
import type { InputFile } from '../../src/services/inputFile';

const PRIVATE_ROOT_URI = 'file:///private/';
const CACHE_ROOT_URI = 'file:///cache/';
const EXTERNAL_ROOT_URI = 'file:///external/';

/** The app's private files, and the cache in which the camera and the pickers leave theirs. */
export class InMemoryFileStorage implements FileStorage, UriAccess {
  /** While true, every write rejects with `diskFull`. */
  isDiskFull = false;
  private readonly bytesByUri = new Map<string, Uint8Array>();
  private inputCount = 0;

  getUri(path: string): string {
    return PRIVATE_ROOT_URI + path;
  }

  readBytes(path: string): Promise<Uint8Array> {
    return this.readUri(this.getUri(path));
  }

  async readText(path: string): Promise<string> {
    return Buffer.from(await this.readBytes(path)).toString();
  }

  writeFile(path: string, content: Uint8Array | string): Promise<void> {
    return this.writeUri(this.getUri(path), Buffer.from(content));
  }

  async openWriter(path: string): Promise<FileWriter> {
    await this.writeFile(path, '');
    return {
      write: async (bytes) =>
        this.writeFile(path, Buffer.concat([await this.readBytes(path), bytes])),
      close: async () => {},
    };
  }

  async listDirectory(path: string): Promise<string[]> {
    const descendants = this.listDescendants(this.getUri(path ? `${path}/` : ''));
    return [...new Set(descendants.map((descendant) => descendant.split('/')[0]))];
  }

  async removeEntry(path: string): Promise<void> {
    this.bytesByUri.delete(this.getUri(path));
    this.removeDescendants(this.getUri(`${path}/`));
  }

  async removeCacheCopy(uri: string): Promise<void> {
    if (uri.startsWith(CACHE_ROOT_URI)) this.bytesByUri.delete(uri);
  }

  async clearCacheCopies(): Promise<void> {
    this.removeDescendants(CACHE_ROOT_URI);
  }

  async readUri(uri: string): Promise<Uint8Array> {
    const bytes = this.bytesByUri.get(uri);
    if (!bytes) throw new AppError('fileMissing', `uri "${uri}" does not exist`);
    return bytes.slice();
  }

  async writeUri(uri: string, bytes: Uint8Array): Promise<void> {
    if (this.isDiskFull) throw new AppError('diskFull', `no space is left for uri "${uri}"`);
    this.bytesByUri.set(uri, new Uint8Array(bytes));
  }

  /** Stores a user's original outside the app's directories, where the app cannot remove it. */
  addExternalFile(name: string, mimeType: string | null, bytes: Uint8Array): InputFile {
    const uri = this.storeInput(EXTERNAL_ROOT_URI, name, bytes);
    return { uri, name, mimeType, byteCount: bytes.length };
  }

  async createCacheCopy({ uri, name, mimeType, byteCount }: InputFile): Promise<InputFile> {
    const cacheUri = this.storeInput(CACHE_ROOT_URI, name, await this.readUri(uri));
    return { uri: cacheUri, name, mimeType, byteCount };
  }

  /** The sorted paths of all private files. */
  listPaths(): string[] {
    return this.listDescendants(PRIVATE_ROOT_URI);
  }

  listCacheCopies(): string[] {
    return this.listDescendants(CACHE_ROOT_URI);
  }

  private storeInput(rootUri: string, name: string, bytes: Uint8Array): string {
    const uri = `${rootUri}${++this.inputCount}/${encodeURIComponent(name)}`;
    this.bytesByUri.set(uri, bytes);
    return uri;
  }

  private listDescendants(directoryUri: string): string[] {
    return [...this.bytesByUri.keys()]
      .filter((uri) => uri.startsWith(directoryUri))
      .map((uri) => uri.slice(directoryUri.length))
      .sort();
  }

  private removeDescendants(directoryUri: string): void {
    for (const path of this.listDescendants(directoryUri)) {
      this.bytesByUri.delete(directoryUri + path);
    }
  }
}
