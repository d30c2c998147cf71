import type { Size } from '../../core/model/geometry';
import { spacing } from '../../theme/metrics';

export const GRID_PADDING = spacing.md;
export const GRID_GAP = spacing.sm;
/** The space around a thumbnail that the selection ring takes. */
export const RING_INSET = 4;
export const DRAG_ACTIVATION_DELAY_MS = 250;

const PREFERRED_COLUMN_WIDTH = 120;
const A4_ELONGATION = Math.SQRT2;

export function computeGridLayout(gridWidth: number): {
  columnCount: number;
  thumbnailBounds: Size;
} {
  const contentWidth = gridWidth - 2 * GRID_PADDING;
  const columnCount = Math.max(1, Math.round(contentWidth / PREFERRED_COLUMN_WIDTH));
  const cellWidth = (contentWidth - (columnCount - 1) * GRID_GAP) / columnCount;
  const width = Math.floor(cellWidth) - 2 * RING_INSET;
  return { columnCount, thumbnailBounds: { width, height: Math.round(width * A4_ELONGATION) } };
}
