import type { Point } from '../../model/geometry';

export function computeDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

/** Positive when the path from `start` through `end` to `point` turns clockwise. */
export function computeTurn(start: Point, end: Point, point: Point): number {
  return (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
}

/** Positive for clockwise `vertices`. */
export function computePolygonArea(vertices: readonly Point[]): number {
  let doubleArea = 0;
  for (let index = 2; index < vertices.length; index++) {
    doubleArea += computeTurn(vertices[0], vertices[index - 1], vertices[index]);
  }
  return doubleArea / 2;
}

/** `vertices` are clockwise and convex. */
export function containsPoint(vertices: readonly Point[], point: Point): boolean {
  return vertices.every(
    (vertex, index) => computeTurn(vertex, vertices[(index + 1) % vertices.length], point) >= 0,
  );
}

export function computeSideLengths(vertices: readonly Point[]): number[] {
  return vertices.map((vertex, index) =>
    computeDistance(vertex, vertices[(index + 1) % vertices.length]),
  );
}
