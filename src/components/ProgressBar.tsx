import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';

export interface ProgressBarProps {
  label: string;
  /** 0..1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percentage = Math.round(progress * 100);
  return (
    <View style={styles.container}>
      <AppText variant="secondaryMedium" aria-live="polite">
        {label}
      </AppText>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        style={[styles.track, { backgroundColor: colors.accentContainer }]}
      >
        <View style={[styles.track, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.sm },
  track: { height: 6, borderRadius: radius.pill },
});
