import type { VaultCall } from '../../../test/fakes/InMemoryVaultStore';
import { createTransactionFixture } from '../../../test/vault/createTransactionFixture';

/** A save that lost its grant before the first call of `method`, and has been reconnected. */
async function createInterruptedSave(method: VaultCall['method']) {
  const fixture = createTransactionFixture();
  const { vaultStore } = fixture;
  vaultStore.beforeCall = (call) => {
    if (call.method === method) vaultStore.isAccessLost = true;
  };
  await expect(fixture.writeFiles()).rejects.toMatchObject({ code: 'accessLost' });
  vaultStore.beforeCall = undefined;
  await vaultStore.pickDirectory();
  return fixture;
}

test('keeps an identical foreign file under the final name when the rename never ran', async () => {
  const { vaultStore, rollBack } = await createInterruptedSave('renameFile');
  vaultStore.addFile('Files/2025/Bill.pdf', 'PDF of draft1');
  await rollBack();
  expect(vaultStore.listFilePaths()).toEqual(['Files/2025/Bill.pdf']);
});

test('keeps that foreign file when the rollback is repeated after removing the temporary file', async () => {
  const { vaultStore, rollBack } = await createInterruptedSave('renameFile');
  vaultStore.addFile('Files/2025/Bill.pdf', 'PDF of draft1');
  vaultStore.afterCall = ({ method }) => {
    if (method === 'removeEntry') throw new Error('injected fault');
  };
  await expect(rollBack()).rejects.toThrow('injected fault');
  vaultStore.afterCall = undefined;
  await rollBack();
  expect(vaultStore.listFilePaths()).toEqual(['Files/2025/Bill.pdf']);
});

test('keeps a created directory that has gained a foreign file', async () => {
  const { vaultStore, rollBack } = await createInterruptedSave('renameFile');
  vaultStore.addFile('Files/Other.pdf', '');
  await rollBack();
  expect(vaultStore.listPaths()).toEqual(['Files/', 'Files/Other.pdf']);
});

test('keeps a foreign file that has the name of a pending directory', async () => {
  const { vaultStore, rollBack } = await createInterruptedSave('createDirectory');
  vaultStore.addFile('Files', 'Foreign');
  await rollBack();
  expect(vaultStore.listPaths()).toEqual(['Files']);
});

test('keeps a note that the user has edited, and its attachment', async () => {
  const { vaultStore, writeFiles, rollBack } = createTransactionFixture();
  const { notePath } = await writeFiles();
  vaultStore.addFile(notePath, vaultStore.readText(notePath).replace('draft1', 'edited'));
  await rollBack();
  expect(vaultStore.listFilePaths()).toEqual(['Files/2025/Bill.pdf', 'Inbox/Bill.md']);
});

test('keeps a renamed file whose private source is missing', async () => {
  const { vaultStore, fileStorage, writeFiles, rollBack } = createTransactionFixture();
  await writeFiles();
  await fileStorage.removeEntry('draft1/document.pdf');
  await rollBack();
  expect(vaultStore.listFilePaths()).toEqual(['Files/2025/Bill.pdf']);
});

test('rejects and keeps the PendingWrite when a removal is refused', async () => {
  const { vaultStore, stored, rollBack } = await createInterruptedSave('renameFile');
  vaultStore.isReadOnly = true;
  await expect(rollBack()).rejects.toMatchObject({ code: 'writeRefused' });
  expect(stored.pendingWrite?.files).toHaveLength(1);
});
