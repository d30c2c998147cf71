import type { RgbaPixels } from '../skia/pixels';
import { coverSlivers, STRIP_SIZE } from './coverSlivers';

const LUMAS = { table: 40, paper: 220, shadowedPaper: 90, stroke: 60 };
const EDGE_DEPTH = 10;

function createStrip(getLuma: (row: number, depth: number) => number): RgbaPixels {
  const { width, height } = STRIP_SIZE;
  const rgba = new Uint8Array(4 * width * height).fill(255);
  for (let index = 0; index < width * height; index++) {
    rgba.fill(getLuma(Math.floor(index / width), index % width), 4 * index, 4 * index + 3);
  }
  return { width, height, rgba };
}

function measureCoverDepth(strip: RgbaPixels, row: number): number {
  const { width, rgba } = coverSlivers(strip);
  return rgba.subarray(4 * row * width).indexOf(0) / 4;
}

test("leaves a stroke uncovered that lies 2 pixels from the paper's edge", () => {
  const strip = createStrip((_, depth) => {
    if (depth < EDGE_DEPTH) return LUMAS.table;
    return depth === EDGE_DEPTH + 2 ? LUMAS.stroke : LUMAS.paper;
  });
  expect(measureCoverDepth(strip, 100)).toBe(EDGE_DEPTH);
});

test('leaves a wedge of shadowed paper uncovered', () => {
  const strip = createStrip((row, depth) => {
    if (depth < EDGE_DEPTH) return LUMAS.table;
    return depth < row / 3 ? LUMAS.shadowedPaper : LUMAS.paper;
  });
  expect(measureCoverDepth(strip, 150)).toBeLessThanOrEqual(EDGE_DEPTH);
});

test('covers a wedge of the table beside a printed bar', () => {
  const strip = createStrip((row, depth) => {
    if (depth < EDGE_DEPTH + row / 4) return LUMAS.table;
    return row >= 160 && row < 176 && depth >= 62 ? LUMAS.stroke : LUMAS.paper;
  });
  expect(measureCoverDepth(strip, 180)).toBeGreaterThanOrEqual(EDGE_DEPTH + 180 / 4);
});
