import { createTransactionFixture } from '../../../test/vault/createTransactionFixture';
import { appendToNote } from './appendToNote';

function createAppendFixture() {
  const fixture = createTransactionFixture({ 'Plan.md': 'Old\n' });
  async function appendEmbed(options: Partial<Parameters<typeof appendToNote>[1]> = {}) {
    await fixture.fileStorage.writeFile('photo.jpg', 'JPEG');
    return appendToNote(fixture.vaultStore.access, {
      ...fixture.transactionOptions,
      notePath: 'Plan.md',
      attachment: { fileName: 'Plan', directory: '', extension: 'jpg', sourcePath: 'photo.jpg' },
      renderText: ({ attachmentPath }) => `![[${attachmentPath}]]`,
      ...options,
    });
  }
  return { ...fixture, appendEmbed };
}

test('creates the attachment under a free name and appends its link', async () => {
  const { vaultStore, appendEmbed, readAllFiles } = createAppendFixture();
  vaultStore.addFile('Plan.jpg', 'Other');
  await appendEmbed();
  expect(readAllFiles()).toEqual({
    'Plan.md': 'Old\n\n![[Plan 2.jpg]]\n',
    'Plan.jpg': 'Other',
    'Plan 2.jpg': 'JPEG',
  });
});

test('keeps a byte order mark and invalid UTF-8 in the note', async () => {
  const { vaultStore, appendEmbed } = createAppendFixture();
  const existingBytes = [0xef, 0xbb, 0xbf, 0xfc, 0x0a];
  vaultStore.addFile('Plan.md', new Uint8Array(existingBytes));
  await appendEmbed({ attachment: null, renderText: () => 'A' });
  expect([...vaultStore.readBytes('Plan.md')]).toEqual([...existingBytes, 0x0a, 0x41, 0x0a]);
});

test('keeps an edit that is made between the read and the append', async () => {
  const { vaultStore, appendEmbed } = createAppendFixture();
  vaultStore.beforeCall = ({ method }) => {
    if (method === 'appendToFile') vaultStore.addFile('Plan.md', 'Edited\n');
  };
  await appendEmbed();
  expect(vaultStore.readText('Plan.md')).toBe('Edited\n\n![[Plan.jpg]]\n');
});

test('removes the attachment when the append fails', async () => {
  const { vaultStore, appendEmbed, readAllFiles } = createAppendFixture();
  vaultStore.beforeCall = ({ method }) => {
    if (method === 'appendToFile') vaultStore.isDiskFull = true;
  };
  await expect(appendEmbed()).rejects.toMatchObject({ code: 'diskFull' });
  expect(readAllFiles()).toEqual({ 'Plan.md': 'Old\n' });
});

test('appends once when a completed append is rolled back and retried', async () => {
  const { appendEmbed, rollBack, readAllFiles } = createAppendFixture();
  await appendEmbed();
  await rollBack();
  await appendEmbed();
  expect(readAllFiles()).toEqual({ 'Plan.md': 'Old\n\n![[Plan.jpg]]\n', 'Plan.jpg': 'JPEG' });
});

test.each([
  ['Missing.md', 'fileMissing'],
  ['.obsidian/Plan.md', 'invalidDirectory'],
  ['../Plan.md', 'invalidDirectory'],
])('rejects notePath %j with %s and leaves no file', async (notePath, code) => {
  const { appendEmbed, readAllFiles } = createAppendFixture();
  await expect(appendEmbed({ notePath })).rejects.toMatchObject({ code });
  expect(readAllFiles()).toEqual({ 'Plan.md': 'Old\n' });
});
