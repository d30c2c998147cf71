import { Buffer } from 'node:buffer';
import type { UriAccess } from '../../dev/node/diskAccess';
import { AppError } from '../../src/core/model/appError';
import { getEntryName, getParentPath, joinPath, splitPath } from '../../src/core/vault/vaultPath';
import type { DirectoryGrant, VaultEntry, VaultStore } from '../../src/services/vaultStore';
import type { VaultAccess } from '../../src/workflows/vault/vaultAccess';

/** A path that ends with "/" is an empty directory. */
export type VaultFiles = Record<string, string | Uint8Array>;

export interface VaultCall {
  method: keyof VaultStore;
  path: string;
}

type Directory = Map<string, Directory | Uint8Array>;

const ALLOCATING_METHODS = ['createDirectory', 'copyIntoVault', 'appendToFile'];
const WRITING_METHODS = [...ALLOCATING_METHODS, 'renameFile', 'removeEntry'];

function listDescendants(directory: Directory, prefix: string): string[] {
  return [...directory].flatMap(([name, entry]) =>
    entry instanceof Map
      ? [`${prefix}${name}/`, ...listDescendants(entry, `${prefix}${name}/`)]
      : [prefix + name],
  );
}

/** One granted directory whose names are case-sensitive, with a switch for each storage fault. */
export class InMemoryVaultStore implements VaultStore {
  readonly bookmark = 'content://vault/1';
  readonly access: VaultAccess = { vaultStore: this, bookmark: this.bookmark };
  readonly calls: VaultCall[] = [];

  /** `pickDirectory` restores the access. */
  isAccessLost = false;
  isReadOnly = false;
  isDiskFull = false;
  isPickerCancelled = false;
  /** Assigns "name (1).ext" to a duplicate, as Android's providers do, instead of rejecting. */
  renamesDuplicates = false;
  assignFileName?: (requestedName: string, method: VaultCall['method']) => string;
  /** Hooks that can delay a call or reject it, before or after it has had its effect. */
  beforeCall?: (call: VaultCall) => void | Promise<void>;
  afterCall?: (call: VaultCall) => void | Promise<void>;

  private readonly root: Directory = new Map();

  constructor(
    private readonly privateFiles: UriAccess,
    files: VaultFiles = {},
  ) {
    this.addFiles(files);
  }

  /** Changes the directory as another app would: no switch applies, and files are replaced. */
  addFiles(files: VaultFiles): void {
    for (const [path, content] of Object.entries(files)) this.addFile(path, content);
  }

  addFile(path: string, content: string | Uint8Array): void {
    const fileName = getEntryName(path);
    let directory = this.root;
    for (const name of splitPath(fileName ? getParentPath(path) : path)) {
      if (!directory.has(name)) directory.set(name, new Map());
      directory = directory.get(name) as Directory;
    }
    if (fileName) directory.set(fileName, new Uint8Array(Buffer.from(content)));
  }

  readBytes(path: string): Uint8Array {
    const parent = this.getDirectory(getParentPath(path));
    const entry = parent.get(getEntryName(path));
    if (entry && !(entry instanceof Map)) return entry.slice();
    const isOffloaded = parent.has(`.${getEntryName(path)}.icloud`);
    throw new AppError(isOffloaded ? 'fileOffloaded' : 'fileMissing', `cannot read ${path}`);
  }

  readText(path: string): string {
    return Buffer.from(this.readBytes(path)).toString();
  }

  /** Sorted. Directories end with "/". */
  listPaths(): string[] {
    return listDescendants(this.root, '').sort();
  }

  listFilePaths(): string[] {
    return this.listPaths().filter((path) => !path.endsWith('/'));
  }

  async pickDirectory(): Promise<DirectoryGrant | null> {
    if (this.isPickerCancelled) return null;
    this.isAccessLost = false;
    return this.createGrant();
  }

  verifyAccess(bookmark: string): Promise<DirectoryGrant> {
    return this.runCall('verifyAccess', bookmark, '', () => this.createGrant());
  }

  async releaseAccess(): Promise<void> {
    this.calls.push({ method: 'releaseAccess', path: '' });
  }

  listDirectory(bookmark: string, path: string): Promise<VaultEntry[]> {
    return this.runCall('listDirectory', bookmark, path, () => {
      const entries: VaultEntry[] = [];
      this.getDirectory(path).forEach((entry, name) =>
        entries.push({ name, isDirectory: entry instanceof Map }),
      );
      return entries;
    });
  }

  readFile(bookmark: string, path: string): Promise<Uint8Array> {
    return this.runCall('readFile', bookmark, path, () => this.readBytes(path));
  }

  createDirectory(bookmark: string, path: string): Promise<void> {
    return this.runCall('createDirectory', bookmark, path, () => {
      const parent = this.getDirectory(getParentPath(path));
      if (parent.has(getEntryName(path))) throw new AppError('fileExists', `${path} exists`);
      parent.set(getEntryName(path), new Map());
    });
  }

  copyIntoVault(bookmark: string, path: string, sourceUri: string): Promise<string> {
    return this.runCall('copyIntoVault', bookmark, path, async () =>
      this.createFile('copyIntoVault', path, await this.privateFiles.readUri(sourceUri)),
    );
  }

  copyFromVault(bookmark: string, path: string, targetUri: string): Promise<void> {
    return this.runCall('copyFromVault', bookmark, path, () =>
      this.privateFiles.writeUri(targetUri, this.readBytes(path)),
    );
  }

  renameFile(bookmark: string, path: string, fileName: string): Promise<string> {
    return this.runCall('renameFile', bookmark, path, () => {
      const targetPath = joinPath(getParentPath(path), fileName);
      const assignedName = this.createFile('renameFile', targetPath, this.readBytes(path));
      this.getDirectory(getParentPath(path)).delete(getEntryName(path));
      return assignedName;
    });
  }

  appendToFile(bookmark: string, path: string, bytes: Uint8Array): Promise<void> {
    return this.runCall('appendToFile', bookmark, path, () =>
      this.addFile(path, Buffer.concat([this.readBytes(path), bytes])),
    );
  }

  removeEntry(bookmark: string, path: string): Promise<void> {
    return this.runCall('removeEntry', bookmark, path, () => {
      const parent = this.getDirectory(getParentPath(path));
      const entry = parent.get(getEntryName(path));
      if (!entry) throw new AppError('fileMissing', `${path} does not exist`);
      if (entry instanceof Map && entry.size > 0) {
        throw new AppError('writeRefused', `directory ${path} is not empty`);
      }
      parent.delete(getEntryName(path));
    });
  }

  private createGrant(): DirectoryGrant {
    return { bookmark: this.bookmark, directoryId: 'vault-1', displayName: 'My Vault' };
  }

  private async runCall<Result>(
    method: VaultCall['method'],
    bookmark: string,
    path: string,
    operation: () => Result | Promise<Result>,
  ): Promise<Result> {
    const call = { method, path };
    this.calls.push(call);
    await this.beforeCall?.(call);
    const message = `${method} failed for path "${path}"`;
    if (this.isAccessLost || bookmark !== this.bookmark) throw new AppError('accessLost', message);
    if (this.isReadOnly && WRITING_METHODS.includes(method)) {
      throw new AppError('writeRefused', message);
    }
    if (this.isDiskFull && ALLOCATING_METHODS.includes(method)) {
      throw new AppError('diskFull', message);
    }
    const result = await operation();
    await this.afterCall?.(call);
    return result;
  }

  private getDirectory(path: string): Directory {
    return splitPath(path).reduce((parent, name) => {
      const entry = parent.get(name);
      if (entry instanceof Map) return entry;
      throw new AppError('fileMissing', `directory ${path} does not exist`);
    }, this.root);
  }

  private createFile(method: VaultCall['method'], path: string, bytes: Uint8Array): string {
    const parent = this.getDirectory(getParentPath(path));
    const requestedName = this.assignFileName?.(getEntryName(path), method) ?? getEntryName(path);
    let name = requestedName;
    for (let copyNumber = 1; parent.has(name); copyNumber++) {
      if (!this.renamesDuplicates) throw new AppError('fileExists', `${path} exists`);
      name = requestedName.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
    }
    parent.set(name, bytes);
    return name;
  }
}
