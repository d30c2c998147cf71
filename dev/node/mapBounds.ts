import {
  computeBoundingRect,
  getRectCorners,
  type Point,
  type Rect,
  type Rotation,
} from '../../src/core/model/geometry';
import type { QrCode, TextLine } from '../../src/core/model/recognition';

export type PointMapping = (point: Point) => Point;

/** What a recognizer can read from one page. */
export interface PageContent {
  lines: TextLine[];
  qrCodes: QrCode[];
}

/** Maps a normalized point to its position after a clockwise rotation of the image. */
export const ROTATION_MAPPINGS: Record<Rotation, PointMapping> = {
  0: (point) => point,
  90: ({ x, y }) => ({ x: 1 - y, y: x }),
  180: ({ x, y }) => ({ x: 1 - x, y: 1 - y }),
  270: ({ x, y }) => ({ x: y, y: 1 - x }),
};

function mapRect(rect: Rect, mapPoint: PointMapping): Rect {
  return computeBoundingRect(getRectCorners(rect).map(mapPoint));
}

export function mapLines(lines: TextLine[], mapPoint: PointMapping): TextLine[] {
  return lines.map(({ words }) => ({
    words: words.map((word) => ({ text: word.text, ...mapRect(word, mapPoint) })),
  }));
}

export function mapPageContent(content: PageContent, mapPoint: PointMapping): PageContent {
  return {
    lines: mapLines(content.lines, mapPoint),
    qrCodes: content.qrCodes.map((code) => ({ ...code, bounds: mapRect(code.bounds, mapPoint) })),
  };
}
