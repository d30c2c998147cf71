import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../theme/metrics';
import { BottomBar } from './BottomBar';

interface ControlLayoutProps {
  controls: ReactNode;
  /** Puts `controls` beside `children` instead of below them. */
  hasSidebar: boolean;
  children: ReactNode;
}

export function ControlLayout({ controls, hasSidebar, children }: ControlLayoutProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const rowStyle = [styles.row, { paddingBottom: Math.max(bottom, spacing.lg) }];
  return (
    <View style={[styles.fill, hasSidebar && rowStyle]}>
      <View style={styles.fill}>{children}</View>
      {hasSidebar ? (
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.sidebar}
          contentContainerStyle={styles.sidebarContent}
        >
          {controls}
        </ScrollView>
      ) : (
        <BottomBar hasDivider={false}>{controls}</BottomBar>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', gap: spacing.lg, paddingHorizontal: spacing.lg },
  sidebar: { width: 328, flexGrow: 0, flexShrink: 0 },
  sidebarContent: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
