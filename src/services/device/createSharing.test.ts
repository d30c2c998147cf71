import { createModuleStub, rejectWithCode } from '../../../test/native/moduleStub';
import { createSharing } from './createSharing';

async function captureNoteUrl(vaultName: string, notePath: string) {
  const openURL = jest.fn();
  await createSharing(createModuleStub({ openURL })).openNote({
    bookmark: '',
    vaultName,
    notePath,
  });
  return openURL.mock.calls[0][0];
}

test('percent-encodes vaultName and notePath', async () => {
  expect(await captureNoteUrl('My Vault', 'Inbox/A&B 100%.md')).toBe(
    'obsidian://open?vault=My%20Vault&file=Inbox%2FA%26B%20100%25.md',
  );
});

test('composes an NFD notePath', async () => {
  expect(await captureNoteUrl('Notes', 'Bu\u0308ro.md')).toContain('file=B%C3%BCro.md');
});

test('rejects with sharingFailed when the share sheet fails', async () => {
  const sharing = createSharing(
    createModuleStub({ shareAsync: rejectWithCode('ERR_SHARING_IN_PROGRESS') }),
  );

  await expect(sharing.shareFile('file:///a.pdf', 'application/pdf')).rejects.toMatchObject({
    code: 'sharingFailed',
  });
});
