import type { Point, Quad, Size } from '../../core/model/geometry';

// These functions run on the UI thread during a drag, where only worklets can be called.

/** Normalized. It keeps every side from vanishing and every angle from becoming straight. */
const MIN_DIAGONAL_DISTANCE = 0.03;
const BISECTION_STEP_COUNT = 10;

export function clampToImage({ x, y }: Point): Point {
  'worklet';
  return { x: Math.min(1, Math.max(0, x)), y: Math.min(1, Math.max(0, y)) };
}

/** True when each corner lies clearly outside the diagonal between its neighbors. */
function isUsableCrop(quad: Quad): boolean {
  'worklet';
  return quad.every((corner, index) => {
    const previous = quad[(index + 3) % 4];
    const next = quad[(index + 1) % 4];
    const diagonal = { x: next.x - previous.x, y: next.y - previous.y };
    const crossProduct =
      (corner.x - previous.x) * diagonal.y - (corner.y - previous.y) * diagonal.x;
    return crossProduct > MIN_DIAGONAL_DISTANCE * Math.hypot(diagonal.x, diagonal.y);
  });
}

function replaceCorner(quad: Quad, cornerIndex: number, point: Point): Quad {
  'worklet';
  return quad.map((corner, index) => (index === cornerIndex ? point : corner)) as Quad;
}

/** Moves a corner toward `target`, as far as `quad` stays convex, clockwise and inside the image. */
export function moveCorner(quad: Quad, cornerIndex: number, target: Point): Quad {
  'worklet';
  const movedQuad = replaceCorner(quad, cornerIndex, clampToImage(target));
  if (isUsableCrop(movedQuad)) return movedQuad;

  let accepted = quad[cornerIndex];
  let rejected = movedQuad[cornerIndex];
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const midpoint = { x: (accepted.x + rejected.x) / 2, y: (accepted.y + rejected.y) / 2 };
    if (isUsableCrop(replaceCorner(quad, cornerIndex, midpoint))) accepted = midpoint;
    else rejected = midpoint;
  }
  return replaceCorner(quad, cornerIndex, accepted);
}

/** The SVG path of a normalized `quad` on an image of `imageSize` whose top left is at `origin`. */
export function formatQuadPath(
  quad: Quad,
  imageSize: Size,
  origin: Point = { x: 0, y: 0 },
): string {
  'worklet';
  const points = quad.map(
    ({ x, y }) => `${origin.x + x * imageSize.width} ${origin.y + y * imageSize.height}`,
  );
  return `M${points.join('L')}Z`;
}
