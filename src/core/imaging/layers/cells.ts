import { intersectRects, type Rect, type Size } from '../../model/geometry';
import { CELL_SIDE, type PagePyramid } from '../page/pagePyramid';
import type { Run } from '../regions';
import { roundRectOutward } from '../skia/imageSize';
import { getPixelPosition, type RgbaPixels } from '../skia/pixels';

/** In mask pixels. Recognizers return boxes that clip the blurred edges of letters. */
const RECT_MARGIN = 3;

/** A normalized `rect` in mask pixels, with RECT_MARGIN, widened to whole mask bytes. */
export function alignToMaskBytes({ maskSize }: PagePyramid, rect: Rect): Rect {
  const { x, y, width, height } = roundRectOutward(rect, maskSize, RECT_MARGIN);
  const left = Math.floor(x / CELL_SIDE) * CELL_SIDE;
  return { x: left, y, width: Math.ceil((x + width) / CELL_SIDE) * CELL_SIDE - left, height };
}

/** The cells that a normalized `rect` with RECT_MARGIN touches, as one run for each row. */
export function listCellRuns({ maskSize, gridSize }: PagePyramid, rect: Rect): Run[] {
  const pageExtent = { width: maskSize.width / CELL_SIDE, height: maskSize.height / CELL_SIDE };
  const touchedCells = roundRectOutward(rect, pageExtent, RECT_MARGIN / CELL_SIDE);
  const cells = intersectRects(touchedCells, { x: 0, y: 0, ...gridSize });
  if (!cells) return [];
  return Array.from({ length: cells.height }, (_, row) => {
    const start = (cells.y + row) * gridSize.width + cells.x;
    return { start, end: start + cells.width };
  });
}

/** A run of cells in mask pixels. */
export function convertRunToMaskRect(gridSize: Size, { start, end }: Run): Rect {
  const { x, y } = getPixelPosition(gridSize, start);
  return {
    x: x * CELL_SIDE,
    y: y * CELL_SIDE,
    width: (end - start) * CELL_SIDE,
    height: CELL_SIDE,
  };
}

/** Whether at least `minCount` cells of `runs` have a color channel below `level` in `pixels`. */
export function hasDarkCells(
  { rgba }: RgbaPixels,
  runs: Run[],
  level: number,
  minCount: number,
): boolean {
  let count = 0;
  for (const { start, end } of runs) {
    for (let offset = 4 * start; offset < 4 * end; offset += 4) {
      if (rgba[offset] < level || rgba[offset + 1] < level || rgba[offset + 2] < level) count++;
    }
    if (count >= minCount) return true;
  }
  return false;
}
