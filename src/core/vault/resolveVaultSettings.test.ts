import { DEFAULT_VAULT_SETTINGS } from '../model/destination';
import { resolveVaultSettings } from './resolveVaultSettings';

const detectedSettings = {
  ...DEFAULT_VAULT_SETTINGS,
  attachmentDirectory: 'Files',
  isNoteDirectoryLastUsed: true,
};

test('prefers an override of the root directory to the detected directory', () => {
  const overrides = { attachmentDirectory: '' };
  expect(resolveVaultSettings({ detectedSettings, overrides }).attachmentDirectory).toBe('');
});

test('keeps the detected value when its override is undefined', () => {
  const overrides = { attachmentDirectory: undefined };
  expect(resolveVaultSettings({ detectedSettings, overrides })).toEqual(detectedSettings);
});

test('clears isNoteDirectoryLastUsed when noteDirectory is overridden', () => {
  const overrides = { noteDirectory: 'Inbox' };
  expect(resolveVaultSettings({ detectedSettings, overrides }).isNoteDirectoryLastUsed).toBe(false);
});
