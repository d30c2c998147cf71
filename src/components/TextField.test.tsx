import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform, TextInput } from 'react-native';
import { createI18n } from '../i18n/i18n';
import { TextField } from './TextField';

async function renderAutoFocusedField(platform: 'ios' | 'android') {
  jest.replaceProperty(Platform, 'OS', platform);
  await render(
    <I18nextProvider i18n={createI18n('en')}>
      <TextField label="Title" value="" onChangeText={jest.fn()} autoFocus />
    </I18nextProvider>,
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test.each([
  ['ios', true],
  ['android', false],
] as const)('on %s, sets the native autoFocus to %s', async (platform, expected) => {
  await renderAutoFocusedField(platform);

  expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', expected);
});

test('on android, focuses the input after a delay', async () => {
  await renderAutoFocusedField('android');

  await act(() => jest.runOnlyPendingTimers());

  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
