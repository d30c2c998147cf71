import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { contentColumn, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

/** Just enough for seven swatches, which leaves the most room to draw. */
const PANEL_WIDTH = 344;
const MIN_PREVIEW_WINDOW_HEIGHT = 560;

interface MarkupLayoutProps {
  canvas: ReactNode;
  controls: ReactNode;
  /** Shown in a tall side panel only. */
  brushPreview: ReactNode;
  buttons: ReactNode;
}

/** The controls are below the canvas or beside it. Rotating the device remounts neither. */
export function MarkupLayout({
  canvas,
  controls,
  brushPreview,
  buttons,
}: MarkupLayoutProps): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const isWideLayout = useIsWideLayout();
  const isTallPanel = isWideLayout && height >= MIN_PREVIEW_WINDOW_HEIGHT;
  return (
    <View style={[styles.fill, isWideLayout && styles.row]}>
      <View style={styles.fill}>{canvas}</View>
      <View
        style={[
          isWideLayout ? styles.sidePanel : styles.bottomPanel,
          { borderColor: colors.border },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.controls, isTallPanel && styles.tallControls]}
        >
          {controls}
          {isTallPanel && brushPreview}
        </ScrollView>
        <BottomBar hasDivider={false}>{buttons}</BottomBar>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  sidePanel: { width: PANEL_WIDTH, borderLeftWidth: 1 },
  bottomPanel: { maxHeight: '60%', borderTopWidth: 1 },
  controls: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  tallControls: { gap: spacing.lg, paddingTop: spacing.lg },
});
