import type { YieldIfDue } from '../../model/timeSlice';
import { createDirection, type Line } from '../geometry/line';
import type { RgbaPixels } from '../skia/pixels';
import { EDGE_CHANNELS } from './detectEdges';

const MAX_LINE_COUNT = 48;
/** An edge pixel votes for the lines within this many degrees of its own direction. */
const VOTE_RANGE_DEGREES = 4;
/** About 15 pixels of a distinct edge. */
const MIN_VOTES = 3800;
/** Two lines that are closer in both degrees and pixels count as one. */
const MIN_SEPARATION = { degrees: 5, offset: 5 };

interface Peak {
  degrees: number;
  /** In pixels from the image center. */
  offset: number;
  votes: number;
}

function arePeaksClose(first: Peak, second: Peak): boolean {
  const difference = Math.abs(first.degrees - second.degrees);
  // Normals near 0 and 180 degrees are opposite, and so are the offsets of the same line.
  const [degrees, offset] =
    difference > 90
      ? [180 - difference, first.offset + second.offset]
      : [difference, first.offset - second.offset];
  return degrees < MIN_SEPARATION.degrees && Math.abs(offset) < MIN_SEPARATION.offset;
}

/** One row of `2 * radius` offsets for each whole degree. */
async function accumulateVotes(
  { width, height, rgba }: RgbaPixels,
  radius: number,
  yieldIfDue: YieldIfDue,
): Promise<Int32Array> {
  const normals = Array.from({ length: 180 }, (_, degrees) => createDirection(degrees));
  const votes = new Int32Array(180 * 2 * radius);
  for (let row = 0; row < height; row++) {
    const y = row + 0.5 - height / 2;
    for (let column = 0, offset = 4 * row * width; column < width; column++, offset += 4) {
      const weight = rgba[offset + EDGE_CHANNELS.weight];
      if (weight === 0) continue;
      const x = column + 0.5 - width / 2;
      const edgeDegrees = 180 + rgba[offset + EDGE_CHANNELS.degrees];
      for (let turn = -VOTE_RANGE_DEGREES; turn <= VOTE_RANGE_DEGREES; turn++) {
        const degrees = (edgeDegrees + turn) % 180;
        const normal = normals[degrees];
        votes[(x * normal.x + y * normal.y + (2 * degrees + 1) * radius) | 0] += weight;
      }
    }
    await yieldIfDue();
  }
  return votes;
}

/** The strongest straight lines of `edges` by the Hough transform, in pixel coordinates. */
export async function findLines(edges: RgbaPixels, yieldIfDue: YieldIfDue): Promise<Line[]> {
  const radius = Math.ceil(Math.hypot(edges.width, edges.height) / 2) + 2;
  const votes = await accumulateVotes(edges, radius, yieldIfDue);

  // Three adjacent offsets count together, since a paper's edge is slightly bent.
  const peaks: Peak[] = [];
  for (let index = 1; index < votes.length - 1; index++) {
    const center = votes[index];
    if (3 * center < MIN_VOTES || center < votes[index - 1] || center <= votes[index + 1]) continue;
    const sum = votes[index - 1] + center + votes[index + 1];
    const degrees = Math.floor(index / (2 * radius));
    if (sum >= MIN_VOTES)
      peaks.push({ degrees, offset: (index % (2 * radius)) + 0.5 - radius, votes: sum });
  }
  await yieldIfDue();

  const distinctPeaks: Peak[] = [];
  for (const peak of peaks.sort((first, second) => second.votes - first.votes)) {
    if (distinctPeaks.length === MAX_LINE_COUNT) break;
    if (!distinctPeaks.some((other) => arePeaksClose(peak, other))) distinctPeaks.push(peak);
  }
  return distinctPeaks.map(({ degrees, offset }) => {
    const normal = createDirection(degrees);
    return { normal, offset: offset + (normal.x * edges.width + normal.y * edges.height) / 2 };
  });
}
