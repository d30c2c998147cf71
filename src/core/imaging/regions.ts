import type { Size } from '../model/geometry';
import type { YieldIfDue } from '../model/timeSlice';
import type { GrayPixels, RgbaPixels } from './skia/pixels';

/** The value of a mask's set pixels. The others are 0. */
const MASK_SET = 255;

/** Adjacent set pixels of one row, as pixel indices. `end` is exclusive. */
export interface Run {
  start: number;
  end: number;
}

/** Sets the pixels whose red channel is below `limit`. */
export function thresholdRedChannel(
  { width, height, rgba }: RgbaPixels,
  limit: number,
): GrayPixels {
  const pixelCount = width * height;
  const values = new Uint8Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    if (rgba[4 * index] < limit) values[index] = MASK_SET;
  }
  return { width, height, values };
}

export function createMask({ width, height }: Size, runs: Run[]): GrayPixels {
  const values = new Uint8Array(width * height);
  for (const { start, end } of runs) values.fill(MASK_SET, start, end);
  return { width, height, values };
}

/** The runs of `value`, which is MASK_SET or 0. `indexOf` keeps the scan out of the interpreter. */
export function listRuns({ width, values }: GrayPixels, value = MASK_SET): Run[] {
  const runs: Run[] = [];
  for (let rowStart = 0; rowStart < values.length; rowStart += width) {
    const row = values.subarray(rowStart, rowStart + width);
    for (let start = row.indexOf(value); start >= 0;) {
      const nextIndex = row.indexOf(MASK_SET - value, start);
      const end = nextIndex < 0 ? width : nextIndex;
      runs.push({ start: rowStart + start, end: rowStart + end });
      start = row.indexOf(value, end);
    }
  }
  return runs;
}

/** The 4-connected components of `mask`, each as its runs from top to bottom. */
export async function findRegions(mask: GrayPixels, yieldIfDue: YieldIfDue): Promise<Run[][]> {
  await yieldIfDue();
  const runs = listRuns(mask);
  const parents = runs.map((_, index) => index);
  const findRoot = (index: number): number => {
    let root = index;
    while (parents[root] !== root) {
      parents[root] = parents[parents[root]];
      root = parents[root];
    }
    return root;
  };

  let firstAbove = 0;
  runs.forEach(({ start, end }, index) => {
    while (runs[firstAbove].end <= start - mask.width) firstAbove++;
    for (let above = firstAbove; runs[above].start < end - mask.width; above++) {
      parents[findRoot(index)] = findRoot(above);
    }
  });

  await yieldIfDue();
  const regions = new Map<number, Run[]>();
  runs.forEach((run, index) => {
    const root = findRoot(index);
    const region = regions.get(root);
    if (region) region.push(run);
    else regions.set(root, [run]);
  });
  return [...regions.values()];
}

/** The parts of `runs` whose pixels pass `predicate`. */
export function filterRuns(runs: Run[], predicate: (pixelIndex: number) => boolean): Run[] {
  const parts: Run[] = [];
  for (const run of runs) {
    for (let start = run.start; start < run.end;) {
      let end = start;
      while (end < run.end && predicate(end)) end++;
      if (end > start) parts.push({ start, end });
      start = end + 1;
    }
  }
  return parts;
}

/** Extends each run by `margin` pixels at both ends, within its row. The results can overlap. */
export function widenRuns({ width }: Size, runs: Run[], margin: number): Run[] {
  return runs.map(({ start, end }) => {
    const rowStart = start - (start % width);
    return {
      start: Math.max(rowStart, start - margin),
      end: Math.min(rowStart + width, end + margin),
    };
  });
}

export function countPixels(runs: Run[]): number {
  return runs.reduce((count, { start, end }) => count + end - start, 0);
}

/** Up to about `maxCount` evenly spaced pixel indices of `runs`. */
export function samplePixelIndices(runs: Run[], maxCount: number): number[] {
  const stride = Math.max(1, countPixels(runs) / maxCount);
  const indices: number[] = [];
  let offset = 0;
  for (const { start, end } of runs) {
    for (; start + offset < end; offset += stride) indices.push(Math.floor(start + offset));
    offset -= end - start;
  }
  return indices;
}

export function sampleImageIndices({ width, height }: Size, maxCount: number): number[] {
  return samplePixelIndices([{ start: 0, end: width * height }], maxCount);
}

/** A binary opening: the parts of `runs` that a square with sides of `2 * radius + 1` fits into. */
export function openRuns(size: Size, runs: Run[], radius: number): Run[] {
  const side = 2 * radius + 1;
  const centerColumns = createMask(size, []);
  const columnHeights = new Uint16Array(size.width * size.height);
  for (const { start, end } of runs) {
    for (let index = start + radius; index < end - radius; index++) {
      const columnHeight = index < size.width ? 1 : columnHeights[index - size.width] + 1;
      columnHeights[index] = columnHeight;
      if (columnHeight < side) continue;
      const newRowCount = columnHeight === side ? side : 1;
      for (let row = 0; row < newRowCount; row++) {
        centerColumns.values[index - row * size.width] = MASK_SET;
      }
    }
  }
  return listRuns(centerColumns).map(({ start, end }) => ({
    start: start - radius,
    end: end + radius,
  }));
}
