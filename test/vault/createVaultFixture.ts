import { InMemoryFileStorage } from '../fakes/InMemoryFileStorage';
import { InMemoryVaultStore, type VaultFiles } from '../fakes/InMemoryVaultStore';

export function createVaultFixture(files: VaultFiles = {}) {
  return new InMemoryVaultStore(new InMemoryFileStorage(), files);
}
