import type { Point, Quad, Size } from '../../model/geometry';
import { createDirection } from './line';

/** A 3 × 3 projective matrix in row-major order, as Skia takes it. */
export type Homography = number[];

const MIN_DEPTH = 1e-6;

export function createScaling({ width, height }: Size): Homography {
  return [width, 0, 0, 0, height, 0, 0, 0, 1];
}

export function createTranslation(x: number, y: number): Homography {
  return [1, 0, x, 0, 1, y, 0, 0, 1];
}

/** Clockwise about the origin, with y pointing down. */
export function createRotation(degrees: number): Homography {
  const { x: cosine, y: sine } = createDirection(degrees);
  return [cosine, -sine, 0, sine, cosine, 0, 0, 0, 1];
}

/** Maps the corners of the unit square to those of a convex `quad`. */
export function createSquareToQuad([first, second, third, fourth]: Quad): Homography {
  const right = { x: second.x - third.x, y: second.y - third.y };
  const bottom = { x: fourth.x - third.x, y: fourth.y - third.y };
  const excessX = first.x - second.x + third.x - fourth.x;
  const excessY = first.y - second.y + third.y - fourth.y;
  const determinant = right.x * bottom.y - bottom.x * right.y;
  const perspectiveX = (excessX * bottom.y - bottom.x * excessY) / determinant;
  const perspectiveY = (right.x * excessY - excessX * right.y) / determinant;
  const createRow = (axis: keyof Point): number[] => [
    second[axis] * (1 + perspectiveX) - first[axis],
    fourth[axis] * (1 + perspectiveY) - first[axis],
    first[axis],
  ];
  return [...createRow('x'), ...createRow('y'), perspectiveX, perspectiveY, 1];
}

/** The homography that applies `steps` from first to last. */
export function chainHomographies(...steps: Homography[]): Homography {
  return steps.reduce((earlier, later) =>
    earlier.map((_, index) => {
      const column = index % 3;
      const rowStart = index - column;
      return (
        later[rowStart] * earlier[column] +
        later[rowStart + 1] * earlier[column + 3] +
        later[rowStart + 2] * earlier[column + 6]
      );
    }),
  );
}

export function invertHomography(matrix: Homography): Homography {
  const getEntry = (row: number, column: number): number => matrix[(row % 3) * 3 + (column % 3)];
  const adjugate = matrix.map((_, index) => {
    const [row, column] = [index % 3, Math.floor(index / 3)];
    return (
      getEntry(row + 1, column + 1) * getEntry(row + 2, column + 2) -
      getEntry(row + 1, column + 2) * getEntry(row + 2, column + 1)
    );
  });
  const determinant = matrix[0] * adjugate[0] + matrix[1] * adjugate[3] + matrix[2] * adjugate[6];
  return adjugate.map((entry) => entry / determinant);
}

/** A point beyond the horizon maps far outward, instead of to the opposite side. */
export function mapPoint(matrix: Homography, { x, y }: Point): Point {
  const depth = Math.max(MIN_DEPTH, matrix[6] * x + matrix[7] * y + matrix[8]);
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / depth,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / depth,
  };
}

export function mapQuad(matrix: Homography, quad: Quad): Quad {
  return quad.map((corner) => mapPoint(matrix, corner)) as Quad;
}
