import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import type { DrawingStep } from './useUnconfirmedBox';

interface RedactHintProps {
  step: DrawingStep;
  /** How often redacted text is still visible in the Draft. */
  occurrenceCount: number;
  onShowOccurrences(): void;
}

/** Names the next step. Between two boxes, that is to redact the remaining occurrences. */
export function RedactHint({
  step,
  occurrenceCount,
  onShowOccurrences,
}: RedactHintProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (step === 'drawBox' && occurrenceCount > 0) {
    return (
      <Touchable onPress={() => onShowOccurrences()} style={styles.anchor}>
        <View style={[styles.pill, { backgroundColor: colors.warningContainer }]}>
          <AppText variant="secondaryStrong" color="warning" isCentered style={styles.label}>
            {t('redact.hints.occurrences', { count: occurrenceCount })}
          </AppText>
          <Icon name="chevron-forward" size={14} color="warning" />
        </View>
      </Touchable>
    );
  }
  return (
    <View style={styles.anchor}>
      <View style={[styles.pill, { backgroundColor: colors.accentContainer }]}>
        <AppText
          aria-live="polite"
          variant="secondaryMedium"
          color="accent"
          isCentered
          style={styles.label}
        >
          {t(`redact.hints.${step}`)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radius.panel,
  },
  label: { flexShrink: 1 },
});
