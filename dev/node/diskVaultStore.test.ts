import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createTemporaryDirectory } from '../../test/fixtures/createTemporaryDirectory';
import { diskVaultStore } from './diskVaultStore';

let root: string;
beforeEach(() => {
  root = createTemporaryDirectory();
  mkdirSync(join(root, 'Inbox'));
  writeFileSync(join(root, 'Inbox/a.md'), 'A');
  writeFileSync(join(root, 'Inbox/b.md'), 'B');
});

test('renameFile keeps an existing file of the same name', async () => {
  const result = diskVaultStore.renameFile(root, 'Inbox/a.md', 'b.md');

  await expect(result).rejects.toMatchObject({ code: 'fileExists' });
  expect(readFileSync(join(root, 'Inbox/b.md'), 'utf8')).toBe('B');
});

test('copyIntoVault keeps an existing file of the same name', async () => {
  const sourceUri = pathToFileURL(join(root, 'Inbox/a.md')).href;

  const result = diskVaultStore.copyIntoVault(root, 'Inbox/b.md', sourceUri);

  await expect(result).rejects.toMatchObject({ code: 'fileExists' });
  expect(readFileSync(join(root, 'Inbox/b.md'), 'utf8')).toBe('B');
});

test('appendToFile keeps the existing bytes', async () => {
  await diskVaultStore.appendToFile(root, 'Inbox/a.md', Buffer.from('+'));

  expect(readFileSync(join(root, 'Inbox/a.md'), 'utf8')).toBe('A+');
});

test('appendToFile rejects with fileMissing instead of creating the file', async () => {
  const result = diskVaultStore.appendToFile(root, 'c.md', Buffer.from('+'));

  await expect(result).rejects.toMatchObject({ code: 'fileMissing' });
});

test('removeEntry rejects with writeRefused for a directory with entries', async () => {
  const result = diskVaultStore.removeEntry(root, 'Inbox');

  await expect(result).rejects.toMatchObject({ code: 'writeRefused' });
});

test('rejects with accessLost when the bookmarked directory is missing', async () => {
  const result = diskVaultStore.listDirectory(join(root, 'Missing'), '');

  await expect(result).rejects.toMatchObject({ code: 'accessLost' });
});

test('rejects with writeRefused for a path outside the bookmarked directory', async () => {
  const result = diskVaultStore.createDirectory(join(root, 'Inbox'), '../Outside');

  await expect(result).rejects.toMatchObject({ code: 'writeRefused' });
});
