import { AppError } from '../../src/core/model/appError';
import { chooseDestination } from '../../src/workflows/destinations/connectDestination';
import { createFakeServices } from '../fakes/createFakeServices';
import { InMemoryVaultStore } from '../fakes/InMemoryVaultStore';
import { launchRuntime } from '../support/startTestRuntime';

/** Any number of empty directories. As on Android, a directory has one bookmark: here, its name. */
class MultiDirectoryVaultStore extends InMemoryVaultStore {
  readonly grantedNames = new Set<string>();
  /** What the picker answers. Null cancels. */
  pickedName: string | null = null;
  unreadableName: string | null = null;

  override async pickDirectory() {
    if (this.pickedName === null) return null;
    this.grantedNames.add(this.pickedName);
    return this.verifyAccess(this.pickedName);
  }

  override async verifyAccess(name: string) {
    if (!this.grantedNames.has(name)) throw new AppError('accessLost', `${name} is not granted`);
    return { bookmark: name, directoryId: name, displayName: name };
  }

  override async releaseAccess(name = '') {
    this.grantedNames.delete(name);
  }

  override async listDirectory(name: string) {
    if (name === this.unreadableName) throw new AppError('accessLost', `${name} is unreadable`);
    return [];
  }
}

export async function startMultiDirectoryRuntime() {
  const services = await createFakeServices();
  const vaultStore = new MultiDirectoryVaultStore(services.fileStorage);
  const runtime = await launchRuntime({ ...services, vaultStore });

  /** Resolves to the id of the directory's Destination. */
  async function chooseDirectory(name: string) {
    vaultStore.pickedName = name;
    return (await chooseDestination(runtime))!;
  }

  const listDestinationNames = () =>
    runtime.stores.destinations.listRecords().map(({ displayName }) => displayName);

  return { runtime, vaultStore, chooseDirectory, listDestinationNames };
}
