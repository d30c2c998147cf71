import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { TONE_COLORS } from '../../../theme/colors';
import { radius, spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

const WORD_GAP = 5;
const TOKEN_PADDING = 6;
const TOKEN_MARKER_PATTERN = /^<(\w+)>(.*)$/;

export interface SentenceToken {
  text: string;
  label: string;
  isInvalid?: boolean;
  onPress(): void;
}

interface TokenWordsProps {
  token: SentenceToken;
  punctuation: string;
}

/**
 * Each word is its own view, so that a token wraps like text and keeps its padding and radius,
 * which nested Text cannot have on a phone. Adjacent words overlap into one shape.
 */
function TokenWords({ token, punctuation }: TokenWordsProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[token.isInvalid ? 'error' : 'accent'];
  const words = token.text.trim().split(/\s+/);
  return words.map((word, wordIndex) => {
    const isLast = wordIndex === words.length - 1;
    return (
      <View
        key={wordIndex}
        style={[
          styles.tokenWord,
          { zIndex: words.length - wordIndex, marginRight: isLast ? WORD_GAP : -TOKEN_PADDING },
        ]}
      >
        <Touchable
          aria-label={`${token.label}: ${token.text}`}
          aria-hidden={wordIndex > 0}
          tabIndex={wordIndex > 0 ? -1 : 0}
          hitSlop={{ top: spacing.sm, bottom: spacing.sm }}
          onPress={() => token.onPress()}
          style={[styles.token, { backgroundColor: colors[background] }]}
        >
          <AppText variant="sentenceToken" color={foreground}>
            {word}
          </AppText>
        </Touchable>
        {isLast && <AppText variant="sentence">{punctuation}</AppText>}
      </View>
    );
  });
}

interface SentenceTextProps {
  /** Words and `<tokenName>` markers. Punctuation can follow a marker directly. */
  pattern: string;
  tokens: Record<string, SentenceToken>;
}

export function SentenceText({ pattern, tokens }: SentenceTextProps): ReactNode {
  const wordStyle = { marginRight: WORD_GAP * useWindowDimensions().fontScale };
  const { colors } = useTheme();
  return (
    <View
      style={[styles.sentence, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {pattern.split(' ').map((word, wordIndex) => {
        const marker = TOKEN_MARKER_PATTERN.exec(word);
        return marker ? (
          <TokenWords key={wordIndex} token={tokens[marker[1]]} punctuation={marker[2]} />
        ) : (
          <AppText key={wordIndex} variant="sentence" style={wordStyle}>
            {word}
          </AppText>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  sentence: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.sm,
    padding: spacing.lg,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderRadius: radius.panel,
  },
  tokenWord: { maxWidth: '100%', flexDirection: 'row', alignItems: 'flex-end' },
  token: { flexShrink: 1, paddingHorizontal: TOKEN_PADDING, paddingVertical: 1, borderRadius: 5 },
});
