import { createContext, use } from 'react';
import { colorsByScheme, type Colors } from './colors';

/** The root provides the user's scheme. Editors that are always dark provide `dark` again. */
export const ThemeContext = createContext<keyof typeof colorsByScheme>('light');

export function useTheme(): { colors: Colors; isDark: boolean } {
  const scheme = use(ThemeContext);
  return { colors: colorsByScheme[scheme], isDark: scheme === 'dark' };
}
