import type { PendingWrite } from '../../src/core/model/pendingWrite';
import { rollBackPendingWrite } from '../../src/workflows/vault/rollBackPendingWrite';
import { writeVaultFiles } from '../../src/workflows/vault/writeVaultFiles';
import { InMemoryFileStorage } from '../fakes/InMemoryFileStorage';
import { InMemoryVaultStore, type VaultFiles } from '../fakes/InMemoryVaultStore';

type WriteOptions = Parameters<typeof writeVaultFiles>[1];

/** A vault with `files`, and a save of "Bill" into `Files/2025` and `Inbox`. */
export function createTransactionFixture(files: VaultFiles = {}) {
  const fileStorage = new InMemoryFileStorage();
  const vaultStore = new InMemoryVaultStore(fileStorage, files);
  const stored: { pendingWrite: PendingWrite | null } = { pendingWrite: null };
  const transactionOptions = {
    fileStorage,
    destinationId: 'destination1',
    writeId: 'draft1',
    async storePendingWrite(pendingWrite: PendingWrite | null) {
      stored.pendingWrite = pendingWrite;
    },
  };

  async function rollBack() {
    if (!stored.pendingWrite) return;
    await rollBackPendingWrite(vaultStore.access, stored.pendingWrite, transactionOptions);
  }

  async function writeFiles(options: Partial<WriteOptions> = {}) {
    const { writeId } = { ...transactionOptions, ...options };
    const sourcePath = `${writeId}/document.pdf`;
    await fileStorage.writeFile(sourcePath, `PDF of ${writeId}`);
    return writeVaultFiles(vaultStore.access, {
      ...transactionOptions,
      stagingDirectory: writeId,
      fileName: 'Bill',
      noteDirectory: 'Inbox',
      attachment: { directory: 'Files/2025', extension: 'pdf', sourcePath },
      renderNoteText: ({ attachmentPath }) => `${writeId} ![[${attachmentPath}]]`,
      ...options,
    });
  }

  function readAllFiles() {
    return Object.fromEntries(
      vaultStore.listFilePaths().map((path) => [path, vaultStore.readText(path)]),
    );
  }

  return {
    fileStorage,
    vaultStore,
    stored,
    transactionOptions,
    rollBack,
    writeFiles,
    readAllFiles,
  };
}
