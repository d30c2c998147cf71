import { StyleSheet } from 'react-native';
import { clampNumber } from '../../core/model/geometry';
import type { Settings } from '../../core/model/settings';
import { spacing } from '../../theme/metrics';

const MIN_CELL_WIDTHS = { list: 340, grid: 164 };
const MAX_COLUMN_COUNT = 5;
const CELL_PADDING = spacing.md / 2;

export function computeColumnCount(windowWidth: number, layout: Settings['homeLayout']): number {
  return clampNumber(
    Math.floor((windowWidth - 2 * spacing.lg) / MIN_CELL_WIDTHS[layout]),
    1,
    MAX_COLUMN_COUNT,
  );
}

/** Cells carry half of the gap on each side, so the list's own margin is that much smaller. */
export const cellStyles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg - CELL_PADDING, paddingBottom: spacing.xxl },
  fullWidth: { paddingHorizontal: CELL_PADDING },
  card: { paddingHorizontal: CELL_PADDING, paddingBottom: spacing.sm },
});
