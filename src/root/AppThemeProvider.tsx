import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, useColorScheme } from 'react-native';
import { useSetting } from '../hooks/useSetting';
import { colorsByScheme } from '../theme/colors';
import { ThemeContext } from '../theme/ThemeContext';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const [appearance] = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // Pickers, share sheets, scroll indicators and Android's navigation bar follow the native scheme.
  // react-native-web has no setColorScheme.
  useEffect(
    () => Appearance.setColorScheme?.(appearance === 'system' ? 'auto' : appearance),
    [appearance],
  );

  // The window shows behind the screens during rotation and transitions.
  useEffect(
    () => void SystemUI.setBackgroundColorAsync(colorsByScheme[scheme].background),
    [scheme],
  );

  return <ThemeContext value={scheme}>{children}</ThemeContext>;
}
