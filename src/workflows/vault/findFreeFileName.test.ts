import { createVaultFixture } from '../../../test/vault/createVaultFixture';
import { createDirectoryReader } from './directoryReader';
import { type FileTarget, findFreeFileName } from './findFreeFileName';

const TARGET: FileTarget = {
  fileName: 'Büro',
  noteDirectory: 'Inbox',
  attachment: { directory: 'Files', extension: 'pdf' },
};

function findPaths(existingPaths: string[], target: Partial<FileTarget> = {}) {
  const { access } = createVaultFixture(
    Object.fromEntries(existingPaths.map((path) => [path, ''])),
  );
  return findFreeFileName(access, { ...TARGET, ...target });
}

test.each([
  [['Files/Büro.md', 'Büro.md'], 'Büro'],
  [['Inbox/Büro.md'], 'Büro 2'],
  [['Files/Büro.pdf', 'Inbox/Büro 2.md'], 'Büro 3'],
  [['Files/BÜRO.PDF'], 'Büro 2'],
  [['Files/Bu\u0308ro.pdf'], 'Büro 2'],
  [['Files/a.pdf', 'Files/.Büro.pdf.icloud', 'Files/.Büro 2.pdf.icloud'], 'Büro 3'],
  [['Inbox/Büro.md/'], 'Büro 2'],
])('with the entries %j, names both files %j', async (existingPaths, fileName) => {
  expect(await findPaths(existingPaths)).toMatchObject({
    fileName,
    notePath: `Inbox/${fileName}.md`,
    attachmentPath: `Files/${fileName}.pdf`,
  });
});

test('reuses a directory under the case and Unicode form of its listing', async () => {
  const { notePath } = await findPaths(['BU\u0308RO/'], { noteDirectory: 'büro/New' });
  expect(notePath).toBe('BU\u0308RO/New/Büro.md');
});

test('prefers the exact spelling among directories that differ only in case', async () => {
  expect((await findPaths(['inbox/', 'Inbox/'])).notePath).toBe('Inbox/Büro.md');
});

test.each(['Büro.pdf', 'Inbox/Büro.pdf'])(
  'sets isAttachmentNameShared when %j exists',
  async (path) => {
    expect(await findPaths([path])).toMatchObject({
      fileName: 'Büro',
      isAttachmentNameShared: true,
    });
  },
);

test.each(['../Outside', '.obsidian', 'readme/Bills'])(
  'rejects noteDirectory %j',
  async (noteDirectory) => {
    await expect(findPaths(['README'], { noteDirectory })).rejects.toMatchObject({
      code: 'invalidDirectory',
    });
  },
);

test('strips path separators from fileName', async () => {
  expect((await findPaths([], { fileName: '../../a' })).notePath).toBe('Inbox/a.md');
});

test('rejects a fileName without a valid character', async () => {
  await expect(findPaths([], { fileName: '?' })).rejects.toMatchObject({ code: 'invalidFileName' });
});

test('lists each directory once for checks that share a DirectoryReader', async () => {
  const { access, calls } = createVaultFixture({ 'Inbox/': '', 'Files/': '' });
  const readDirectory = createDirectoryReader(access);
  await findFreeFileName(access, TARGET, readDirectory);
  await findFreeFileName(access, { ...TARGET, fileName: 'Other' }, readDirectory);
  expect(calls.map(({ path }) => path)).toEqual(['', 'Inbox', 'Files']);
});
