import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, MIN_TOUCH_SIZE, spacing } from '../theme/metrics';
import { AppText } from './AppText';

interface LargeTitleProps {
  title: string;
  trailing?: ReactNode;
}

/** The header of a tab screen. */
export function LargeTitle({ title, trailing }: LargeTitleProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.header, { marginTop: top + spacing.md }]}>
      <AppText role="heading" variant="largeTitle" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    marginBottom: spacing.xs,
  },
  title: { flex: 1, paddingLeft: spacing.xs },
});
