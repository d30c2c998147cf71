import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { contentColumn, spacing } from '../theme/metrics';

interface ScrollColumnProps {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

/** A screen's scrolling content: a centered column with the standard margins. */
export function ScrollColumn({ children, contentStyle }: ScrollColumnProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
});
