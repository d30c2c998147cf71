import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { contentColumn, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import type { RedactLayoutProps } from './redactLayoutProps';

/** The row below the page on a phone: the page controls, and the ways to redact without drawing. */
export function RedactToolbar({
  selection: { draft, pageIndex },
  suggestions: { occurrences, sensitiveData },
  canChooseLines,
  onSelectPage,
  onShowSuggestions,
  onChooseLines,
}: RedactLayoutProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const pageCount = draft.pages.length;
  const count = occurrences.length + sensitiveData.length;
  const toolStyle = [styles.tool, { backgroundColor: colors.surface }];
  return (
    <View style={styles.row}>
      {pageCount > 1 && (
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('common.previousPage')}
          isDisabled={pageIndex === 0}
          onPress={() => onSelectPage(pageIndex - 1)}
        />
      )}
      <View style={styles.tools}>
        <Touchable
          aria-label={t('redact.suggestions.label', { count })}
          onPress={() => onShowSuggestions()}
          style={toolStyle}
        >
          <AppText variant="secondaryStrong">{t('redact.suggestions.title')}</AppText>
          {count > 0 && (
            <View>
              <Badge label={String(count)} tone={occurrences.length > 0 ? 'warning' : 'accent'} />
            </View>
          )}
        </Touchable>
        <Touchable disabled={!canChooseLines} onPress={() => onChooseLines()} style={toolStyle}>
          <AppText variant="secondaryStrong" color={canChooseLines ? 'text' : 'textDisabled'}>
            {t('redact.lines.action')}
          </AppText>
        </Touchable>
      </View>
      {pageCount > 1 && (
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={t('common.nextPage')}
          isDisabled={pageIndex === pageCount - 1}
          onPress={() => onSelectPage(pageIndex + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  tools: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tool: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
});
