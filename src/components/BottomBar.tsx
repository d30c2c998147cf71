import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

interface BottomBarProps {
  children: ReactNode;
  hasDivider?: boolean;
}

export function BottomBar({ children, hasDivider = true }: BottomBarProps): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: Math.max(bottom, spacing.sm) + spacing.sm,
          borderColor: hasDivider ? colors.border : 'transparent',
        },
      ]}
    >
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: spacing.md, borderTopWidth: 1 },
  content: { ...contentColumn, gap: spacing.md, paddingHorizontal: spacing.lg },
});
