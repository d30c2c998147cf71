import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { centeredContent, spacing } from '../theme/metrics';
import { AppText } from './AppText';

interface IntroductionProps {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** What a tool shows before it has a page or a photo. */
export function Introduction({ illustration, title, message }: IntroductionProps): ReactNode {
  return (
    <View style={styles.container}>
      {illustration}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    ...centeredContent,
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { maxWidth: 340, gap: spacing.sm },
});
