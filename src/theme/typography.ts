import { IBMPlexMono_400Regular } from '@expo-google-fonts/ibm-plex-mono/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_600SemiBold_Italic } from '@expo-google-fonts/inter/600SemiBold_Italic';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_600SemiBold_Italic,
  Inter_700Bold,
  IBMPlexMono_400Regular,
};

/** Each weight is its own font family, so styles set no `fontWeight` or `fontStyle`. */
export const typography = {
  largeTitle: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: 'Inter_700Bold', fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: 'Inter_600SemiBold', fontSize: 19, lineHeight: 26, letterSpacing: -0.2 },
  bar: { fontFamily: 'Inter_600SemiBold', fontSize: 17, lineHeight: 22 },
  button: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 22 },
  sentence: { fontFamily: 'Inter_400Regular', fontSize: 18, lineHeight: 26 },
  sentenceToken: { fontFamily: 'Inter_600SemiBold_Italic', fontSize: 18, lineHeight: 26 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 15, lineHeight: 21 },
  bodyMedium: { fontFamily: 'Inter_500Medium', fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 15, lineHeight: 21 },
  secondary: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  secondaryMedium: { fontFamily: 'Inter_500Medium', fontSize: 13, lineHeight: 18 },
  secondaryStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: 'Inter_500Medium', fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  code: {
    fontFamily: 'IBMPlexMono_400Regular',
    fontSize: 13,
    lineHeight: 22,
  },
} satisfies Record<string, TextStyle & { fontFamily: keyof typeof fontAssets }>;
export type TextVariant = keyof typeof typography;

/** Titles grow less than body text, as the systems' own do, so that a long word fits on a line. */
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  largeTitle: 1.5,
  title: 1.6,
  heading: 1.7,
};
