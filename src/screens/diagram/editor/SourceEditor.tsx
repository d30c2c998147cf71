import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, TextInput, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { typography } from '../../../theme/typography';
import { useLineScroll } from './useLineScroll';
import type { SourceInput } from './useSourceInput';

const DIGIT_WIDTH = 8;

interface SourceEditorProps {
  source: string;
  errorLineNumber: number | null;
  sourceInput: SourceInput;
  footer: ReactNode;
}

/**
 * The input lies over an invisible copy of its text that wraps in the same way. That gives each
 * line's number and the error's mark their position.
 */
export function SourceEditor({
  source,
  errorLineNumber,
  sourceInput: { isEditing, caretLineNumber, inputProps },
  footer,
}: SourceEditorProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { fontScale } = useWindowDimensions();
  const { scrollViewProps, onLineLayout } = useLineScroll(
    isEditing ? caretLineNumber : errorLineNumber,
  );
  const lines = source.split('\n');
  const digitCount = Math.max(2, String(lines.length).length);
  const gutterWidth = digitCount * DIGIT_WIDTH * fontScale + spacing.sm + spacing.md;
  return (
    <Card style={[styles.card, isEditing && { borderColor: colors.accent }]}>
      <ScrollView
        {...scrollViewProps}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={styles.content}
      >
        {lines.map((line, lineIndex) => {
          const lineNumber = lineIndex + 1;
          const hasError = lineNumber === errorLineNumber;
          return (
            <View
              key={lineNumber}
              aria-hidden
              onLayout={(event) => onLineLayout(lineNumber, event)}
              style={[styles.line, hasError && { backgroundColor: colors.errorContainer }]}
            >
              <AppText
                variant="code"
                color={hasError ? 'error' : 'textSecondary'}
                style={[styles.lineNumber, { width: gutterWidth }]}
              >
                {lineNumber}
              </AppText>
              <AppText variant="code" textBreakStrategy="simple" style={styles.lineCopy}>
                {line}
              </AppText>
            </View>
          );
        })}
        <TextInput
          {...inputProps}
          aria-label={t('diagram.editor.label')}
          multiline
          scrollEnabled={false}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          disableFullscreenUI
          textBreakStrategy="simple"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[
            StyleSheet.absoluteFill,
            typography.code,
            styles.input,
            { paddingLeft: gutterWidth, color: colors.text },
          ]}
        />
      </ScrollView>
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  content: { flexGrow: 1, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', paddingRight: spacing.sm },
  lineNumber: { paddingRight: spacing.md, textAlign: 'right' },
  lineCopy: { flex: 1, opacity: 0 },
  input: {
    paddingTop: spacing.sm,
    paddingRight: spacing.sm,
    paddingBottom: 0,
    textAlignVertical: 'top',
    // The card's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
