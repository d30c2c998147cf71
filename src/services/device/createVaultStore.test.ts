import { createModuleStub, rejectWithCode } from '../../../test/native/moduleStub';
import { createVaultStore } from './createVaultStore';

test.each([
  ['', []],
  ['My Vault/Büro 100%', ['My Vault', 'Büro 100%']],
  ['.obsidian/..notes', ['.obsidian', '..notes']],
])('lists path %j with segments %j', async (path, expectedSegments) => {
  const listDirectory = jest.fn(async () => []);

  await createVaultStore(createModuleStub({ listDirectory })).listDirectory('bookmark', path);

  expect(listDirectory).toHaveBeenCalledWith('bookmark', expectedSegments);
});

test.each(['', '..', 'Inbox/../../Other', '/Inbox', 'Inbox//a.md', './a.md', 'a\0.md'])(
  'rejects removeEntry for path %j with writeRefused',
  async (path) => {
    const vaultStore = createVaultStore(createModuleStub({ removeEntry: async () => {} }));

    await expect(vaultStore.removeEntry('bookmark', path)).rejects.toMatchObject({
      code: 'writeRefused',
    });
  },
);

test('rejects renameFile when fileName has a separator', async () => {
  const vaultStore = createVaultStore(createModuleStub({ renameFile: async () => 'b.md' }));

  await expect(vaultStore.renameFile('bookmark', 'a.md', '../b.md')).rejects.toMatchObject({
    code: 'writeRefused',
  });
});

test.each([
  ['ERR_ACCESS_LOST', 'accessLost'],
  ['ERR_DISK_FULL', 'diskFull'],
  ['ERR_FILE_EXISTS', 'fileExists'],
  ['ERR_FILE_MISSING', 'fileMissing'],
  ['ERR_FILE_OFFLOADED', 'fileOffloaded'],
  ['ERR_UNEXPECTED', 'writeRefused'],
])('converts the native code %s to %s', async (nativeCode, expectedCode) => {
  const vaultStore = createVaultStore(
    createModuleStub({ copyIntoVault: rejectWithCode(nativeCode) }),
  );

  await expect(
    vaultStore.copyIntoVault('bookmark', 'a.pdf', 'file:///a.pdf'),
  ).rejects.toMatchObject({ name: 'AppError', code: expectedCode });
});

test('resolves pickDirectory to the grant of the picked bookmark', async () => {
  const vaultStore = createVaultStore(
    createModuleStub({
      pickDirectory: async () => 'picked',
      verifyAccess: async (bookmark) => ({ bookmark, directoryId: '/Notes', displayName: 'Notes' }),
    }),
  );

  expect(await vaultStore.pickDirectory()).toMatchObject({
    bookmark: 'picked',
    displayName: 'Notes',
  });
});

test('resolves pickDirectory to null on cancel', async () => {
  const vaultStore = createVaultStore(createModuleStub({ pickDirectory: async () => null }));

  expect(await vaultStore.pickDirectory()).toBeNull();
});

test('resolves releaseAccess when the native module lacks it', async () => {
  await expect(
    createVaultStore(createModuleStub({})).releaseAccess('bookmark'),
  ).resolves.toBeUndefined();
});
