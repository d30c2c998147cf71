import { createYieldIfDue } from '../model/timeSlice';
import {
  countPixels,
  createMask,
  filterRuns,
  findRegions,
  listRuns,
  openRuns,
  samplePixelIndices,
  widenRuns,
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

test('filterRuns splits a run at the pixels that fail the predicate', () => {
  const mask = parseMask('.######');
  const runs = filterRuns(listRuns(mask), (index) => index % 3 !== 0);
  expect(createMask(mask, runs)).toEqual(parseMask('.##.##.'));
});

test('widenRuns does not extend a run into another row', () => {
  const mask = parseMask('....#', '.....', '#....');
  const runs = widenRuns(mask, listRuns(mask), 2);
  expect(createMask(mask, runs)).toEqual(parseMask('..###', '.....', '###..'));
});
