import { intersectRects, type Rect } from '../../model/geometry';
import type { Interval } from './characterLayout';

/** A shorter slice is a rounding error between two edges that coincide. */
const MIN_SLICE_LENGTH = 1e-6;

/** A range of a word's length over which the same rectangles cover it. */
export interface CoverageSlice extends Interval {
  /** The covered share of the word's thickness, 0..1. */
  coverage: number;
  isCenterCovered: boolean;
}

export function transposeRect({ x, y, width, height }: Rect): Rect {
  return { x: y, y: x, width: height, height: width };
}

function computeUnionHeight(rects: Rect[]): number {
  let unionHeight = 0;
  let bottom = 0;
  for (const { y, height } of [...rects].sort((first, second) => first.y - second.y)) {
    unionHeight += Math.max(0, y + height - Math.max(y, bottom));
    bottom = Math.max(bottom, y + height);
  }
  return unionHeight;
}

/** Slices a horizontal `word` from left to right. Area under several `rects` counts once. */
export function computeCoverageSlices(word: Rect, rects: Rect[]): CoverageSlice[] {
  const overlaps = rects
    .flatMap((rect) => intersectRects(word, rect) ?? [])
    .map(({ x, y, width, height }) => ({
      x: (x - word.x) / word.width,
      y: (y - word.y) / word.height,
      width: width / word.width,
      height: height / word.height,
    }));
  const edges = overlaps
    .flatMap(({ x, width }) => [x, x + width])
    .sort((first, second) => first - second);
  return edges.slice(1).flatMap((end, index) => {
    const start = edges[index];
    if (end - start < MIN_SLICE_LENGTH) return [];
    const covers = overlaps.filter(({ x, width }) => x <= start && x + width >= end);
    return {
      start,
      end,
      coverage: computeUnionHeight(covers),
      isCenterCovered: covers.some(({ y, height }) => y < 0.5 && y + height > 0.5),
    };
  });
}
