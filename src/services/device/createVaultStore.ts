import type { VaultStoreModule } from '../../../modules/vault-store/VaultStoreModule';
import { AppError } from '../../core/model/appError';
import type { VaultStore } from '../vaultStore';
import { callNative } from './nativeErrors';

/** Paths come from a vault's settings and templates, and must not leave the granted directory. */
function validateSegment(segment: string): string {
  if (['', '.', '..'].includes(segment) || /[/\0]/.test(segment)) {
    throw new AppError('writeRefused', `segment ${JSON.stringify(segment)} is not an entry name`);
  }
  return segment;
}

/** Refuses the root, so that no operation can rename or remove the granted directory. */
function parseEntryPath(path: string): string[] {
  return path.split('/').map(validateSegment);
}

function callVault<Result>(call: () => Promise<Result>): Promise<Result> {
  return callNative('writeRefused', call);
}

export function createVaultStore(nativeModule: VaultStoreModule): VaultStore {
  return {
    pickDirectory: () =>
      callVault(async () => {
        const bookmark = await nativeModule.pickDirectory();
        return bookmark ? nativeModule.verifyAccess(bookmark) : null;
      }),
    verifyAccess: (bookmark) => callVault(() => nativeModule.verifyAccess(bookmark)),
    releaseAccess: (bookmark) => callVault(async () => nativeModule.releaseAccess?.(bookmark)),
    listDirectory: (bookmark, path) =>
      callVault(() =>
        nativeModule.listDirectory(bookmark, path === '' ? [] : parseEntryPath(path)),
      ),
    readFile: (bookmark, path) =>
      callVault(() => nativeModule.readFile(bookmark, parseEntryPath(path))),
    createDirectory: (bookmark, path) =>
      callVault(() => nativeModule.createDirectory(bookmark, parseEntryPath(path))),
    copyIntoVault: (bookmark, path, sourceUri) =>
      callVault(() => nativeModule.copyIntoVault(bookmark, parseEntryPath(path), sourceUri)),
    copyFromVault: (bookmark, path, targetUri) =>
      callVault(() => nativeModule.copyFromVault(bookmark, parseEntryPath(path), targetUri)),
    renameFile: (bookmark, path, fileName) =>
      callVault(() =>
        nativeModule.renameFile(bookmark, parseEntryPath(path), validateSegment(fileName)),
      ),
    appendToFile: (bookmark, path, bytes) =>
      callVault(() => nativeModule.appendToFile(bookmark, parseEntryPath(path), bytes)),
    removeEntry: (bookmark, path) =>
      callVault(() => nativeModule.removeEntry(bookmark, parseEntryPath(path))),
  };
}
