import { clampNumber, type Point } from '../../model/geometry';
import type { Line } from '../geometry/line';
import { getPixelIndex, type RgbaPixels } from '../skia/pixels';
import { EDGE_CHANNELS } from './detectEdges';

const MAX_DEVIATION_DEGREES = 14;
/** The share of an edge pixel's weight that counts at each distance from the line, in pixels. */
const DISTANCE_WEIGHTS = [1, 1, 0.8, 0.5];

/** A line, with the length of it that runs along edges. */
export interface TracedLine extends Line {
  /** The weighted length of edge between two points of the line and `margin` beyond, in pixels. */
  measureSupport(start: Point, end: Point, margin?: number): number;
}

export function traceLine(edges: RgbaPixels, line: Line): TracedLine {
  const { rgba } = edges;
  const { x: normalX, y: normalY } = line.normal;
  const lineDegrees = (Math.atan2(normalY, normalX) * 180) / Math.PI;
  const radius = Math.ceil(Math.hypot(edges.width, edges.height));
  const maxDistance = DISTANCE_WEIGHTS.length - 1;

  const findWeight = (x: number, y: number): number => {
    let bestWeight = 0;
    for (let distance = -maxDistance; distance <= maxDistance; distance++) {
      const offset = 4 * getPixelIndex(edges, x + distance * normalX, y + distance * normalY);
      const weight = offset < 0 ? 0 : rgba[offset + EDGE_CHANNELS.weight];
      if (weight === 0) continue;
      const deviation = Math.abs(rgba[offset + EDGE_CHANNELS.degrees] - lineDegrees);
      if (Math.min(deviation, 180 - deviation) > MAX_DEVIATION_DEGREES) continue;
      bestWeight = Math.max(bestWeight, weight * DISTANCE_WEIGHTS[Math.abs(distance)]);
    }
    return bestWeight / 255;
  };

  const sums = new Float32Array(2 * radius + 1);
  for (let index = 1; index < sums.length; index++) {
    const x = line.offset * normalX - (index - radius) * normalY;
    const y = line.offset * normalY + (index - radius) * normalX;
    sums[index] = sums[index - 1] + (getPixelIndex(edges, x, y) < 0 ? 0 : findWeight(x, y));
  }
  const getIndex = ({ x, y }: Point): number => Math.round(y * normalX - x * normalY) + radius;
  const getSum = (index: number): number => sums[clampNumber(index, 0, 2 * radius)];
  const measureSupport = (start: Point, end: Point, margin = 0): number => {
    const startIndex = getIndex(start);
    const endIndex = getIndex(end);
    return (
      getSum(Math.max(startIndex, endIndex) + margin) -
      getSum(Math.min(startIndex, endIndex) - margin)
    );
  };
  return { ...line, measureSupport };
}
