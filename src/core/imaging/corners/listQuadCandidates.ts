import { getRectCorners, type Point, type Quad, type Size } from '../../model/geometry';
import type { YieldIfDue } from '../../model/timeSlice';
import { computeAlignment, createLineThrough, intersectLines, type Line } from '../geometry/line';
import { computeDistance, computePolygonArea } from '../geometry/polygon';
import { isConvexQuad } from '../pageTransform';
import type { TracedLine } from './traceLine';

const MAX_CANDIDATE_COUNT = 50;
/** Cosines: adjacent sides meet at 50 degrees or more, and opposite ones at 45 or less. */
const MAX_ADJACENT_ALIGNMENT = 0.64;
const MIN_OPPOSITE_ALIGNMENT = 0.7;
/** How far a corner can lie outside the photo, as a share of its side. */
const MAX_CORNER_OVERHANG = 0.12;
const MIN_SUPPORTED_SHARE = 0.3;
/** The cost of one pixel of a side without an edge, and of an edge that runs on past a corner. */
const GAP_PENALTY = 0.5;
const OVERSHOOT_PENALTY = 3;
const OVERSHOOT_LENGTH = 16;
/** As shares of the photo's area, by the count of sides that are the photo's own border. */
const AREA_RANGES = [
  { min: 0.06, max: 1 },
  { min: 0.15, max: 0.75 },
  { min: 0.2, max: 0.7 },
];

export interface QuadCandidate {
  /** Clockwise, in pixels. */
  corners: Quad;
  /** The length of the outline that runs along edges, less the penalties, in pixels. */
  score: number;
}

/** The photo's border is not traced: a page that runs out of the photo has no edge there. */
type Side = Line | TracedLine;

function isTraced(side: Side): side is TracedLine {
  return 'measureSupport' in side;
}

function scoreSide(side: Side, start: Point, end: Point): number {
  if (!isTraced(side)) return 0;
  const length = computeDistance(start, end);
  const support = side.measureSupport(start, end);
  if (length < OVERSHOOT_LENGTH || support < MIN_SUPPORTED_SHARE * length) return -Infinity;
  const overshoot = side.measureSupport(start, end, OVERSHOOT_LENGTH) - support;
  return support - GAP_PENALTY * (length - support) - OVERSHOOT_PENALTY * overshoot;
}

function findCorner(first: Line, second: Line, { width, height }: Size): Point | null {
  if (computeAlignment(first, second) > MAX_ADJACENT_ALIGNMENT) return null;
  const corner = intersectLines(first, second);
  const overhang =
    Math.max(Math.abs(corner.x / width - 0.5), Math.abs(corner.y / height - 0.5)) - 0.5;
  return overhang <= MAX_CORNER_OVERHANG ? corner : null;
}

/** Returns null for a shape or an area that a page cannot have. */
function createOutline(corners: Quad, borderCount: number, size: Size): Quad | null {
  const clockwise = computePolygonArea(corners) > 0 ? corners : ([...corners].reverse() as Quad);
  const area = computePolygonArea(clockwise) / (size.width * size.height);
  const range = AREA_RANGES[borderCount];
  return range && area >= range.min && area <= range.max && isConvexQuad(clockwise)
    ? clockwise
    : null;
}

/** The outlines with the opposite sides `first` and `second`, and two more from `others`. */
function listCandidatesBetween(
  first: Side,
  second: Side,
  others: Side[],
  size: Size,
  minScore: number,
): QuadCandidate[] {
  const crossings = others
    .flatMap((side) => {
      const start = findCorner(first, side, size);
      const end = start && findCorner(second, side, size);
      return start && end ? [{ side, start, end, score: scoreSide(side, start, end) }] : [];
    })
    .filter(({ score }) => score > -Infinity);

  const candidates: QuadCandidate[] = [];
  crossings.forEach((near, nearIndex) => {
    for (const far of crossings.slice(nearIndex + 1)) {
      const firstScore = scoreSide(first, near.start, far.start);
      if (firstScore === -Infinity) continue;
      const score = near.score + far.score + firstScore + scoreSide(second, near.end, far.end);
      if (score <= minScore) continue;
      const borderCount = 4 - [first, second, near.side, far.side].filter(isTraced).length;
      const corners = createOutline([near.start, near.end, far.end, far.start], borderCount, size);
      if (corners) candidates.push({ corners, score });
    }
  });
  return candidates;
}

function selectBest(candidates: QuadCandidate[]): QuadCandidate[] {
  return candidates
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_CANDIDATE_COUNT);
}

/** The best page outlines from `lines` and the borders of a photo of `size`, best first. */
export async function listQuadCandidates(
  lines: TracedLine[],
  size: Size,
  yieldIfDue: YieldIfDue,
): Promise<QuadCandidate[]> {
  const borders = getRectCorners({ x: 0, y: 0, width: size.width, height: size.height }).map(
    (corner, index, corners) => createLineThrough(corner, corners[(index + 1) % 4]),
  );
  let candidates: QuadCandidate[] = [];
  for (const [index, first] of lines.entries()) {
    // Only later sides are taken, so that each outline is listed once.
    const others = [...lines.slice(index + 1), ...borders];
    for (const second of others) {
      if (computeAlignment(first, second) < MIN_OPPOSITE_ALIGNMENT) continue;
      const minScore = candidates[MAX_CANDIDATE_COUNT - 1]?.score ?? 0;
      const added = listCandidatesBetween(first, second, others, size, minScore);
      if (added.length > 0) candidates = selectBest([...candidates, ...added]);
      await yieldIfDue();
    }
  }
  return candidates;
}
