import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { spacing } from '../theme/metrics';

/** Buttons of equal width. With large text they are stacked. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  const isLargeText = useIsLargeText();
  if (isLargeText) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
