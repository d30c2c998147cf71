import { z } from 'zod';

/** Unless a declaration says otherwise, coordinates are normalized to 0..1 with a top-left origin. */
const pointSchema = z.object({ x: z.number(), y: z.number() });
export type Point = z.infer<typeof pointSchema>;

/** Four corners, clockwise from the top left. */
export const quadSchema = z.tuple([pointSchema, pointSchema, pointSchema, pointSchema]);
export type Quad = z.infer<typeof quadSchema>;

/** Clockwise, in degrees. */
export const rotationSchema = z.literal([0, 90, 180, 270]);
export type Rotation = z.infer<typeof rotationSchema>;

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

/** The whole image or page. */
export const UNIT_RECT: Rect = { x: 0, y: 0, width: 1, height: 1 };

export function addRotations(first: Rotation, second: Rotation): Rotation {
  return ((first + second) % 360) as Rotation;
}

export function invertRotation(rotation: Rotation): Rotation {
  return ((360 - rotation) % 360) as Rotation;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function computeRectCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getRectCorners({ x, y, width, height }: Rect): Quad {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

/** `points` must not be empty. */
export function computeBoundingRect(points: readonly Point[]): Rect {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** `rects` must not be empty. */
export function uniteRects(rects: readonly Rect[]): Rect {
  return computeBoundingRect(rects.flatMap(getRectCorners));
}

/** Returns null when the rectangles share no area. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

/** The share of `target`'s area that `cover` overlaps, 0..1. */
export function computeOverlapRatio(target: Rect, cover: Rect): number {
  const overlap = intersectRects(target, cover);
  return overlap ? (overlap.width * overlap.height) / (target.width * target.height) : 0;
}

/** The largest size with the aspect ratio of `size` that fits inside `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}
