import type { FilingPlanInputs } from '../filing/buildFilingPlan';
import { DEFAULT_VAULT_SETTINGS } from '../model/destination';
import { redactPlanInputs } from './redactPlanInputs';

function redactNoteDirectory(isNoteDirectoryLastUsed: boolean) {
  const vaultSettings = {
    ...DEFAULT_VAULT_SETTINGS,
    noteDirectory: 'People/Weber',
    isNoteDirectoryLastUsed,
  };
  const inputs = { vaultSettings, history: null } as FilingPlanInputs;
  return redactPlanInputs(inputs, ['Maria Weber']).vaultSettings.noteDirectory;
}

describe('redactPlanInputs', () => {
  it('replaces a last used noteDirectory that holds hidden text with its parent', () => {
    expect(redactNoteDirectory(true)).toBe('People');
  });

  it('keeps the noteDirectory that the vault is configured with', () => {
    expect(redactNoteDirectory(false)).toBe('People/Weber');
  });
});
