import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useSetting } from '../hooks/useSetting';
import { colorsByScheme } from '../theme/colors';
import { ThemeContext } from '../theme/ThemeContext';

export function AppThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const [appearance] = useSetting('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // The window shows behind the screens during rotation and transitions.
  useEffect(
    () => void SystemUI.setBackgroundColorAsync(colorsByScheme[scheme].background),
    [scheme],
  );

  return <ThemeContext value={scheme}>{children}</ThemeContext>;
}
