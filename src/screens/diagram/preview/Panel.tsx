import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { radius } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';

/** The frame of the preview or the photo. It takes the remaining space of its parent. */
export function Panel({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  return <Card style={[styles.panel, { backgroundColor: colors.surface }]}>{children}</Card>;
}

const styles = StyleSheet.create({
  panel: { flex: 1, justifyContent: 'center', borderRadius: radius.panel },
});
