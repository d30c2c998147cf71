import { createTransactionFixture } from '../../../test/vault/createTransactionFixture';

test('creates each missing directory level, the attachment and the note', async () => {
  const { writeFiles, readAllFiles } = createTransactionFixture();
  await writeFiles();
  expect(readAllFiles()).toEqual({
    'Files/2025/Bill.pdf': 'PDF of draft1',
    'Inbox/Bill.md': 'draft1 ![[Files/2025/Bill.pdf]]',
  });
});

test('creates only the note when attachment is null', async () => {
  const { writeFiles, vaultStore } = createTransactionFixture();
  await writeFiles({ attachment: null });
  expect(vaultStore.listPaths()).toEqual(['Inbox/', 'Inbox/Bill.md']);
});

test('writes each file under a hidden name, the attachment first', async () => {
  const { writeFiles, vaultStore } = createTransactionFixture();
  await writeFiles();
  const copyCalls = vaultStore.calls.filter(({ method }) => method === 'copyIntoVault');
  expect(copyCalls.map(({ path }) => path)).toEqual([
    'Files/2025/.scan-notes-draft1-0.tmp',
    'Inbox/.scan-notes-draft1-1.tmp',
  ]);
});

test('names the note Bill.md when the provider appends .txt to new files', async () => {
  const { writeFiles, vaultStore } = createTransactionFixture();
  vaultStore.assignFileName = (name, method) => (method === 'copyIntoVault' ? `${name}.txt` : name);
  await writeFiles();
  expect(vaultStore.listFilePaths()).toEqual(['Files/2025/Bill.pdf', 'Inbox/Bill.md']);
});

test('rejects and leaves nothing when the provider also appends .txt on rename', async () => {
  const { writeFiles, vaultStore } = createTransactionFixture();
  vaultStore.assignFileName = (name) => name.replace(/\.(md|tmp)$/, '$&.txt');
  await expect(writeFiles()).rejects.toMatchObject({ code: 'writeRefused' });
  expect(vaultStore.listPaths()).toEqual([]);
});

test('links to the assigned name when the provider replaces characters', async () => {
  const { writeFiles, vaultStore } = createTransactionFixture();
  vaultStore.assignFileName = (name) => name.replace('🧾', '_');
  const { notePath } = await writeFiles({ fileName: 'Bill 🧾' });
  expect(notePath).toBe('Inbox/Bill _.md');
  expect(vaultStore.readText(notePath)).toBe('draft1 ![[Files/2025/Bill _.pdf]]');
});

describe.each([false, true])('with renamesDuplicates %j', (renamesDuplicates) => {
  it('gives each of three concurrent saves its own pair of files', async () => {
    const { writeFiles, vaultStore } = createTransactionFixture();
    vaultStore.renamesDuplicates = renamesDuplicates;
    const writeIds = ['alpha', 'beta', 'gamma'];
    const results = await Promise.all(writeIds.map((writeId) => writeFiles({ writeId })));

    expect(results.map(({ fileName }) => fileName).sort()).toEqual(['Bill', 'Bill 2', 'Bill 3']);
    expect(vaultStore.listFilePaths()).toHaveLength(6);
    results.forEach(({ fileName }, index) => {
      const pdfPath = `Files/2025/${fileName}.pdf`;
      expect(vaultStore.readText(pdfPath)).toBe(`PDF of ${writeIds[index]}`);
      expect(vaultStore.readText(`Inbox/${fileName}.md`)).toBe(
        `${writeIds[index]} ![[${pdfPath}]]`,
      );
    });
  });

  it('appends " 2" to both files when a sync client takes the note name during the save', async () => {
    const { writeFiles, vaultStore, readAllFiles } = createTransactionFixture();
    vaultStore.renamesDuplicates = renamesDuplicates;
    vaultStore.afterCall = ({ method }) => {
      if (method !== 'renameFile') return;
      vaultStore.addFile('Inbox/Bill.md', 'Synced');
      vaultStore.afterCall = undefined;
    };
    await writeFiles();
    expect(readAllFiles()).toEqual({
      'Files/2025/Bill 2.pdf': 'PDF of draft1',
      'Inbox/Bill 2.md': 'draft1 ![[Files/2025/Bill 2.pdf]]',
      'Inbox/Bill.md': 'Synced',
    });
  });
});

test('removes the attachment when private storage is too full for the note', async () => {
  const { writeFiles, vaultStore, fileStorage } = createTransactionFixture();
  vaultStore.beforeCall = () => {
    fileStorage.isDiskFull = true;
  };
  await expect(writeFiles()).rejects.toMatchObject({ code: 'diskFull' });
  expect(vaultStore.listPaths()).toEqual([]);
});
