import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { BottomBar } from '../../components/BottomBar';
import { Screen } from '../../components/Screen';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useSideInsets } from '../../hooks/useSideInsets';
import { SIDE_PANEL_WIDTH } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';

const STACKED_GRID_RATIO = 0.45;
const CONTROL_COLUMN_WIDTH = 344;

interface EditorLayoutProps {
  header: ReactNode;
  /** The selected page, shown in the wide layout only. */
  canvas: ReactNode;
  controls: ReactNode;
  renderGrid(width: number): ReactNode;
}

export function EditorLayout({
  header,
  canvas,
  controls,
  renderGrid,
}: EditorLayoutProps): ReactNode {
  const { colors, isDark } = useTheme();
  const windowSize = useWindowDimensions();
  const { paddingLeft, paddingRight } = useSideInsets();
  const isWideLayout = useIsWideLayout();
  // In a short window, controls below the grid would leave it less than one row.
  const isStacked = !useIsShortWindow();
  const width = windowSize.width - paddingLeft - paddingRight;
  const gridColor = isDark ? 'canvas' : 'surface';

  if (!isWideLayout) {
    // With large text, the controls and a notice can be higher than the screen.
    const footer = (
      <ScrollView alwaysBounceVertical={false} style={styles.footer}>
        <BottomBar>{controls}</BottomBar>
      </ScrollView>
    );
    return (
      <Screen header={header} footer={footer} contentColor={gridColor}>
        {renderGrid(width)}
      </Screen>
    );
  }

  const gridWidth = isStacked
    ? Math.max(SIDE_PANEL_WIDTH, STACKED_GRID_RATIO * width)
    : (width - CONTROL_COLUMN_WIDTH) / 2;
  const dividerStyle = { borderLeftWidth: 1, borderColor: colors.border };
  return (
    <Screen header={header} sidePanelWidth={isStacked ? gridWidth : CONTROL_COLUMN_WIDTH}>
      <View style={styles.row}>
        {canvas}
        <View style={[dividerStyle, { width: gridWidth }]}>
          <View style={[styles.fill, { backgroundColor: colors[gridColor] }]}>
            {renderGrid(gridWidth)}
          </View>
          {isStacked && <BottomBar>{controls}</BottomBar>}
        </View>
        {!isStacked && (
          <ScrollView alwaysBounceVertical={false} style={[styles.controlColumn, dividerStyle]}>
            <BottomBar hasDivider={false}>{controls}</BottomBar>
          </ScrollView>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  footer: { maxHeight: '65%', flexGrow: 0, flexShrink: 0 },
  controlColumn: { width: CONTROL_COLUMN_WIDTH, flexGrow: 0, flexShrink: 0 },
});
