import { createVaultFixture } from '../../../test/vault/createVaultFixture';
import { browseDirectory } from './browseDirectory';

test('omits hidden directories and files other than notes', async () => {
  const { access } = createVaultFixture({
    '.obsidian/': '',
    'Inbox/': '',
    'a.md': '',
    'a.pdf': '',
  });
  expect(await browseDirectory(access, '')).toEqual({
    path: '',
    directoryNames: ['Inbox'],
    noteNames: ['a.md'],
  });
});

test('sorts names ignoring case, and numbers by value', async () => {
  const { access } = createVaultFixture({
    'Scan 10.md': '',
    'Scan 2.md': '',
    'Scan.md': '',
    'bill.md': '',
  });
  const { noteNames } = await browseDirectory(access, '');
  expect(noteNames).toEqual(['bill.md', 'Scan.md', 'Scan 2.md', 'Scan 10.md']);
});

test('returns no entries for a directory that does not exist yet', async () => {
  const { access } = createVaultFixture({ 'Inbox/a.md': '' });
  expect(await browseDirectory(access, 'inbox/New')).toEqual({
    path: 'Inbox/New',
    directoryNames: [],
    noteNames: [],
  });
});
