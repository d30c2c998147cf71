import { createYieldIfDue } from '../model/timeSlice';
import {
  countPixels,
  createMask,
  findRegions,
  listRuns,
  openRuns,
  samplePixelIndices,
} from './regions';

function parseMask(...rows: string[]) {
  const values = Uint8Array.from(rows.join(''), (character) => (character === '#' ? 255 : 0));
  return { width: rows[0].length, height: rows.length, values };
}

test('findRegions joins branches that meet in a later row', async () => {
  const regions = await findRegions(parseMask('#.#.#', '#.#.#', '#####'), createYieldIfDue());
  expect(regions.map(countPixels)).toEqual([11]);
});

test('findRegions separates pixels that touch diagonally or across a row end', async () => {
  const regions = await findRegions(parseMask('..#', '#..', '.#.'), createYieldIfDue());
  expect(regions).toHaveLength(3);
});

test('openRuns keeps a square and removes the line attached to it', () => {
  const mask = parseMask('.###...', '.######', '.###...', '.###...');
  const opened = createMask(mask, openRuns(mask, listRuns(mask), 1));
  expect(opened).toEqual(parseMask('.###...', '.###...', '.###...', '.###...'));
});

test('samplePixelIndices spaces its samples evenly across runs', () => {
  expect(samplePixelIndices(listRuns(parseMask('###..###')), 3)).toEqual([0, 2, 6]);
});
