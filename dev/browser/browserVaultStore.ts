import { AppError } from '../../src/core/model/appError';
import type { VaultStore } from '../../src/services/vaultStore';
import type { SampleDirectoryName } from '../samples/sampleDirectories';
import { bindServerMethod } from './serverClient';
import { type Choice, showChooser } from './showChooser';
import { applySwitchDelay, readSwitch, writeSwitch } from './switches';

const DIRECTORY_CHOICES: (Choice & { title: SampleDirectoryName })[] = [
  { title: 'Personal vault', description: 'A notes vault with three templates' },
  { title: 'Empty folder', description: 'A plain folder, without templates' },
];

function checkReadAccess(): void {
  if (readSwitch('vault') === 'accessLost') throw new AppError('accessLost', 'vault is accessLost');
}

async function checkWriteAccess(): Promise<void> {
  await applySwitchDelay('vault');
  checkReadAccess();
  const state = readSwitch('vault');
  if (state === 'diskFull' || state === 'writeRefused') {
    throw new AppError(state, `vault is ${state}`);
  }
}

const createSampleDirectory = bindServerMethod('samples', 'createDirectory');
const verifyAccess = bindServerMethod('vault', 'verifyAccess', checkReadAccess);

export const browserVaultStore: VaultStore = {
  async pickDirectory() {
    const choice = await showChooser('Choose a sample folder', DIRECTORY_CHOICES);
    if (!choice) return null;
    if (readSwitch('vault') === 'accessLost') writeSwitch('vault', 'normal');
    await createSampleDirectory(choice.title);
    return verifyAccess(choice.title);
  },
  verifyAccess,
  releaseAccess: async () => {},
  listDirectory: bindServerMethod('vault', 'listDirectory', checkReadAccess),
  readFile: bindServerMethod('vault', 'readFile', checkReadAccess),
  copyFromVault: bindServerMethod('vault', 'copyFromVault', checkReadAccess),
  // A failed or cancelled save has to be able to remove its files.
  removeEntry: bindServerMethod('vault', 'removeEntry', checkReadAccess),
  createDirectory: bindServerMethod('vault', 'createDirectory', checkWriteAccess),
  copyIntoVault: bindServerMethod('vault', 'copyIntoVault', checkWriteAccess),
  renameFile: bindServerMethod('vault', 'renameFile', checkWriteAccess),
  appendToFile: bindServerMethod('vault', 'appendToFile', checkWriteAccess),
};
