import type { ReactNode } from 'react';
import { Text } from 'react-native';
import type { TextSegment } from '../../core/search/highlightTerms';
import { useTheme } from '../../theme/ThemeContext';

/** The content of an AppText, whose font it inherits. */
export function HighlightedText({ segments }: { segments: TextSegment[] }): ReactNode {
  const { colors } = useTheme();
  const matchStyle = { color: colors.accent, backgroundColor: colors.accentContainer };
  return segments.map(({ text, isMatch }, segmentIndex) => (
    <Text key={segmentIndex} style={isMatch && matchStyle}>
      {text}
    </Text>
  ));
}
