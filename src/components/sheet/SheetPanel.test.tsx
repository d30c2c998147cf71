import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Dimensions, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { createI18n } from '../../i18n/i18n';
import { SheetPanel } from './SheetPanel';

async function listVisibleParts(windowHeight: number, isKeyboardVisible: boolean) {
  const windowSize = { width: 844, height: windowHeight, scale: 3, fontScale: 1 };
  jest.spyOn(Dimensions, 'get').mockReturnValue(windowSize);
  jest.mocked(useKeyboardState).mockReturnValue(isKeyboardVisible);
  await render(
    <I18nextProvider i18n={createI18n('en')}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <GestureHandlerRootView>
          <SheetPanel title="header" footer={<Text>footer</Text>} onClose={jest.fn()}>
            <Text>content</Text>
          </SheetPanel>
        </GestureHandlerRootView>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  return ['header', 'content', 'footer'].filter((text) => screen.queryByText(text) !== null);
}

test('shows only the content above the keyboard in a short window', async () => {
  expect(await listVisibleParts(390, true)).toEqual(['content']);
});

test('shows every part in a short window without the keyboard', async () => {
  expect(await listVisibleParts(390, false)).toEqual(['header', 'content', 'footer']);
});

test('shows every part above the keyboard in a tall window', async () => {
  expect(await listVisibleParts(1180, true)).toEqual(['header', 'content', 'footer']);
});
