import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsLandscape } from '../../hooks/useIsLandscape';
import { spacing } from '../../theme/metrics';
import { BottomBar } from '../BottomBar';

interface ControlLayoutProps {
  controls: ReactNode;
  children: ReactNode;
}

/** `controls` are below `children` in portrait and beside them in landscape. */
export function ControlLayout({ controls, children }: ControlLayoutProps): ReactNode {
  const isLandscape = useIsLandscape();
  const { bottom } = useSafeAreaInsets();
  const landscapeStyle = [styles.row, { paddingBottom: Math.max(bottom, spacing.lg) }];
  return (
    <View style={[styles.fill, isLandscape && landscapeStyle]}>
      <View style={styles.fill}>{children}</View>
      {isLandscape ? (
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
