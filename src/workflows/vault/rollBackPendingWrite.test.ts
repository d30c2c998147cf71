import type { VaultCall, VaultFiles } from '../../../test/fakes/InMemoryVaultStore';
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

/** Saves `fileName`, and suspends the save forever once it has renamed a file in `directory`. */
async function saveUntilRenamed(
  { vaultStore, writeFiles }: ReturnType<typeof createTransactionFixture>,
  directory: string,
  fileName: string,
) {
  vaultStore.renamesDuplicates = true;
  await new Promise<void>((notifyKilled) => {
    vaultStore.afterCall = ({ method, path }) =>
      method === 'renameFile' && path.startsWith(directory)
        ? new Promise(() => notifyKilled())
        : undefined;
    void writeFiles({ fileName });
  });
  vaultStore.afterCall = undefined;
}

describe('after a kill during a rename', () => {
  it('keeps an edited note, an unedited copy of it and their attachment', async () => {
    const fixture = createTransactionFixture();
    const { vaultStore, rollBack } = fixture;
    await saveUntilRenamed(fixture, 'Inbox', 'Bill');
    vaultStore.addFile('Inbox/Bill (1).md', vaultStore.readText('Inbox/Bill.md'));
    vaultStore.addFile('Inbox/Bill.md', 'Edited');
    await rollBack();
    expect(vaultStore.listFilePaths()).toEqual([
      'Files/2025/Bill.pdf',
      'Inbox/Bill (1).md',
      'Inbox/Bill.md',
    ]);
  });

  it('keeps an identical foreign file that took the name during the save', async () => {
    const fixture = createTransactionFixture();
    const { vaultStore, rollBack } = fixture;
    vaultStore.beforeCall = ({ method }) => {
      if (method === 'copyIntoVault') vaultStore.addFile('Files/2025/Bill.pdf', 'PDF of draft1');
    };
    await saveUntilRenamed(fixture, 'Files/2025', 'Bill');
    await rollBack();
    expect(vaultStore.listFilePaths()).toContain('Files/2025/Bill.pdf');
  });

  it('keeps the attachment of a note that the user has renamed', async () => {
    const fixture = createTransactionFixture();
    const { vaultStore, rollBack } = fixture;
    await saveUntilRenamed(fixture, 'Inbox', 'Bill');
    await vaultStore.renameFile(vaultStore.bookmark, 'Inbox/Bill.md', 'Energy.md');
    await rollBack();
    expect(vaultStore.listFilePaths()).toEqual(['Files/2025/Bill.pdf', 'Inbox/Energy.md']);
  });
});

describe('after a kill during a rename whose name the provider changed', () => {
  /** Saves "Q&A" with a provider that replaces "&", until it has renamed a file in `directory`. */
  async function createKilledSave(directory: string, files: VaultFiles = {}) {
    const fixture = createTransactionFixture(files);
    fixture.vaultStore.assignFileName = (name) => name.replace('&', '_');
    await saveUntilRenamed(fixture, directory, 'Q&A');
    return fixture;
  }

  it.each(['Files/2025', 'Inbox'])('removes the renamed file in %s', async (directory) => {
    const { vaultStore, rollBack } = await createKilledSave(directory);
    await rollBack();
    expect(vaultStore.listPaths()).toEqual([]);
  });

  it('keeps an identical file that had a similar name before the save', async () => {
    const files = { 'Files/2025/Q_A.pdf': 'PDF of draft1' };
    const { readAllFiles, rollBack } = await createKilledSave('Files/2025', files);
    await rollBack();
    expect(readAllFiles()).toEqual(files);
  });

  it('keeps a new file with identical bytes and another name', async () => {
    const { vaultStore, rollBack } = await createKilledSave('Files/2025');
    vaultStore.addFile('Files/2025/Backup.pdf', 'PDF of draft1');
    await rollBack();
    expect(vaultStore.listFilePaths()).toEqual(['Files/2025/Backup.pdf']);
  });

  it.each([
    ['Files/2025/Q-A.pdf', 'Foreign'],
    ['Files/2025/Q&A.pdf', 'Foreign'],
    ['Files/2025/Q_A (1).pdf', 'PDF of draft1'],
  ])('keeps both files when the similar name %s is also new', async (path, content) => {
    const { vaultStore, rollBack } = await createKilledSave('Files/2025');
    vaultStore.addFile(path, content);
    await rollBack();
    expect(vaultStore.listFilePaths()).toEqual([path, 'Files/2025/Q_A.pdf']);
  });

  it('keeps a renamed note that the user has edited, and its attachment', async () => {
    const { vaultStore, rollBack } = await createKilledSave('Inbox');
    vaultStore.addFile('Inbox/Q_A.md', 'Edited');
    await rollBack();
    expect(vaultStore.listFilePaths()).toEqual(['Files/2025/Q_A.pdf', 'Inbox/Q_A.md']);
  });
});
