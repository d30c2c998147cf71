import type { PageAnalysis } from './analyzePage';
import { hasDarkCells, listCellRuns } from './cells';

/** The margins are left out, since punch holes, staples and edge shadows are not content. */
const CONTENT_RECT = { x: 0.08, y: 0.04, width: 0.84, height: 0.92 };
/** 0..255, relative to the background. Show-through and creases are lighter. */
const MAX_CONTENT_LEVEL = 195;
/** About two letters of body text. Dust covers fewer cells. */
const MIN_CONTENT_CELL_COUNT = 16;

export function isBlankPage({ pyramid, strokeColors, levels }: PageAnalysis): boolean {
  const runs = listCellRuns(pyramid, CONTENT_RECT);
  return ![strokeColors, levels].some(({ pixels }) =>
    hasDarkCells(pixels, runs, MAX_CONTENT_LEVEL, MIN_CONTENT_CELL_COUNT),
  );
}
