import { getRectCorners, type Point, type Quad, type Size } from '../../model/geometry';
import type { YieldIfDue } from '../../model/timeSlice';
import {
  computeAlignment,
  createLineThrough,
  interpolatePoints,
  intersectLines,
  type Line,
} from '../geometry/line';
import { computeDistance, computePolygonArea } from '../geometry/polygon';
import { isConvexQuad } from '../pageTransform';
import type { TracedLine } from './traceLine';

/** Cosines: adjacent sides meet at 50 degrees or more, and opposite ones at 45 or less. */
const MAX_ADJACENT_ALIGNMENT = 0.64;
const MIN_OPPOSITE_ALIGNMENT = 0.7;
/** How far a corner can lie outside the photo, as a share of its side. */
const MAX_CORNER_OVERHANG = 0.12;
const MIN_SUPPORTED_SHARE = 0.3;
/** The cost of one pixel of a side without an edge, and of an edge that runs on past a corner. */
const GAP_PENALTY = 0.6;
const OVERSHOOT_PENALTY = 1.5;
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

/** A side of the photo's border is not traced: a page that runs out of the photo has no edge there. */
type Side = Line | TracedLine;

function scoreSide(side: Side, start: Point, end: Point): number {
  if (!('measureSupport' in side)) return 0;
  const length = computeDistance(start, end);
  const support = side.measureSupport(start, end);
  if (length < OVERSHOOT_LENGTH || support < MIN_SUPPORTED_SHARE * length) return -Infinity;
  const extension = 1 + OVERSHOOT_LENGTH / length;
  const extendedSupport = side.measureSupport(
    interpolatePoints(end, start, extension),
    interpolatePoints(start, end, extension),
  );
  return (
    support - GAP_PENALTY * (length - support) - OVERSHOOT_PENALTY * (extendedSupport - support)
  );
}

function findCorner(first: Line, second: Line, { width, height }: Size): Point | null {
  if (computeAlignment(first, second) > MAX_ADJACENT_ALIGNMENT) return null;
  const corner = intersectLines(first, second);
  const overhang =
    Math.max(Math.abs(corner.x / width - 0.5), Math.abs(corner.y / height - 0.5)) - 0.5;
  return overhang <= MAX_CORNER_OVERHANG ? corner : null;
}

/** Every plausible page outline from `lines` and the borders of a photo of `size`, best first. */
export async function listQuadCandidates(
  lines: TracedLine[],
  size: Size,
  yieldIfDue: YieldIfDue,
): Promise<QuadCandidate[]> {
  const borders = getRectCorners({ x: 0, y: 0, width: size.width, height: size.height }).map(
    (corner, index, corners) => createLineThrough(corner, corners[(index + 1) % 4]),
  );
  const sides: Side[] = [...lines, ...borders];
  const cornerTable = sides.map((first) => sides.map((second) => findCorner(first, second, size)));

  const listBetween = (first: number, second: number): QuadCandidate[] => {
    // Only crossing sides after `first` are taken, so that each outline is listed once.
    const crossings = sides.flatMap((side, index) => {
      const start = cornerTable[first][index];
      const end = cornerTable[second][index];
      if (index < first || !start || !end) return [];
      const score = scoreSide(side, start, end);
      return score === -Infinity ? [] : [{ index, start, end, score }];
    });
    const candidates: QuadCandidate[] = [];
    crossings.forEach((near, nearIndex) => {
      for (const far of crossings.slice(nearIndex + 1)) {
        const score =
          near.score +
          far.score +
          scoreSide(sides[first], near.start, far.start) +
          scoreSide(sides[second], near.end, far.end);
        if (score <= 0) continue;
        const corners: Quad = [near.start, near.end, far.end, far.start];
        const area = computePolygonArea(corners) / (size.width * size.height);
        if (area < 0) corners.reverse();
        const borderCount = [first, second, near.index, far.index].filter(
          (index) => index >= lines.length,
        ).length;
        const range = AREA_RANGES[borderCount];
        if (
          range &&
          Math.abs(area) >= range.min &&
          Math.abs(area) <= range.max &&
          isConvexQuad(corners)
        ) {
          candidates.push({ corners, score });
        }
      }
    });
    return candidates;
  };

  const candidates: QuadCandidate[] = [];
  for (let first = 0; first < lines.length; first++) {
    for (let second = first + 1; second < sides.length; second++) {
      if (computeAlignment(sides[first], sides[second]) < MIN_OPPOSITE_ALIGNMENT) continue;
      candidates.push(...listBetween(first, second));
      await yieldIfDue();
    }
  }
  return candidates.sort((first, second) => second.score - first.score);
}
