import type { Point, Quad } from '../../src/core/model/geometry';

const GRID_SIDE = 400;

function isInside(quad: Quad, { x, y }: Point): boolean {
  return quad.every((start, index) => {
    const end = quad[(index + 1) % 4];
    return (end.x - start.x) * (y - start.y) >= (end.y - start.y) * (x - start.x);
  });
}

/** The intersection over the union of two normalized clockwise quads, counted on a grid. */
export function computeQuadIou(first: Quad, second: Quad): number {
  let [intersectionCount, unionCount] = [0, 0];
  for (let row = 0; row < GRID_SIDE; row++) {
    for (let column = 0; column < GRID_SIDE; column++) {
      const point = { x: (column + 0.5) / GRID_SIDE, y: (row + 0.5) / GRID_SIDE };
      const hitCount = Number(isInside(first, point)) + Number(isInside(second, point));
      if (hitCount === 2) intersectionCount++;
      if (hitCount > 0) unionCount++;
    }
  }
  return intersectionCount / unionCount;
}
