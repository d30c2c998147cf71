import { interpolatePoints } from '../imaging/geometry/line';
import { clampNumber, computeBoundingRect, type Point, type Rect } from '../model/geometry';
import type { Stroke } from '../model/markup';

/** The eraser's movement between two touch events, in photo pixels. */
export interface EraserMove {
  start: Point;
  end: Point;
  radius: number;
}

/** Every touch event tests every stroke, and the bounds rule out most of them. */
const boundsCache = new WeakMap<Stroke, Rect>();

function isNearBounds(point: Point, stroke: Stroke, distance: number): boolean {
  let bounds = boundsCache.get(stroke);
  if (!bounds) {
    bounds = computeBoundingRect(stroke.points);
    boundsCache.set(stroke, bounds);
  }
  return (
    point.x >= bounds.x - distance &&
    point.x <= bounds.x + bounds.width + distance &&
    point.y >= bounds.y - distance &&
    point.y <= bounds.y + bounds.height + distance
  );
}

function computeSegmentDistance(point: Point, start: Point, end: Point): number {
  const segmentX = end.x - start.x;
  const segmentY = end.y - start.y;
  const offsetX = point.x - start.x;
  const offsetY = point.y - start.y;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  const projection =
    squaredLength > 0 ? (offsetX * segmentX + offsetY * segmentY) / squaredLength : 0;
  const share = clampNumber(projection, 0, 1);
  return Math.hypot(offsetX - share * segmentX, offsetY - share * segmentY);
}

function isStrokeTouched(stroke: Stroke, center: Point, radius: number): boolean {
  const { points, width } = stroke;
  const maxDistance = radius + width / 2;
  return (
    isNearBounds(center, stroke, maxDistance) &&
    points.some(
      (point, index) =>
        computeSegmentDistance(center, point, points[index + 1] ?? point) <= maxDistance,
    )
  );
}

/** Positions at most `radius` apart, so that a fast move skips no stroke. */
function listEraserCenters({ start, end, radius }: EraserMove): Point[] {
  const stepCount = Math.max(1, Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / radius));
  return Array.from({ length: stepCount }, (_, index) =>
    interpolatePoints(start, end, (index + 1) / stepCount),
  );
}

/** The strokes that `move` does not touch. Returns `strokes` itself when it touches none. */
export function eraseStrokes(strokes: Stroke[], move: EraserMove): Stroke[] {
  let remainingStrokes = strokes;
  for (const center of listEraserCenters(move)) {
    remainingStrokes = remainingStrokes.filter(
      (stroke) => !isStrokeTouched(stroke, center, move.radius),
    );
  }
  return remainingStrokes.length === strokes.length ? strokes : remainingStrokes;
}
