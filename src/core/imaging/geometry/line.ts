import type { Point } from '../../model/geometry';

/** The points whose dot product with the unit vector `normal` is `offset`. */
export interface Line {
  normal: Point;
  offset: number;
}

export function createDirection(degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: Math.cos(radians), y: Math.sin(radians) };
}

/** The normal points outward when `start` and `end` follow a clockwise outline. */
export function createLineThrough(start: Point, end: Point): Line {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const normal = { x: (end.y - start.y) / length, y: (start.x - end.x) / length };
  return { normal, offset: normal.x * start.x + normal.y * start.y };
}

/** The coordinates are not finite for parallel lines. */
export function intersectLines(first: Line, second: Line): Point {
  const determinant = first.normal.x * second.normal.y - first.normal.y * second.normal.x;
  return {
    x: (first.offset * second.normal.y - second.offset * first.normal.y) / determinant,
    y: (second.offset * first.normal.x - first.offset * second.normal.x) / determinant,
  };
}

/** 1 for parallel lines, 0 for perpendicular ones. */
export function computeAlignment(first: Line, second: Line): number {
  return Math.abs(first.normal.x * second.normal.x + first.normal.y * second.normal.y);
}

export function interpolatePoints(start: Point, end: Point, share: number): Point {
  return { x: start.x + share * (end.x - start.x), y: start.y + share * (end.y - start.y) };
}

export function movePoint({ x, y }: Point, direction: Point, distance: number): Point {
  return { x: x + distance * direction.x, y: y + distance * direction.y };
}
