import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../theme/colors';
import { centeredContent, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The next step, when the screen's bottom bar does not offer it. */
  children?: ReactNode;
}

/** The centered layout of an empty, denied or error state. */
export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size="hero" tone={tone} />
      <View style={styles.texts}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...centeredContent, gap: spacing.lg, padding: spacing.xl },
  texts: { maxWidth: 340, gap: spacing.sm },
});
