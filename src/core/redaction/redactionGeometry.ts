import { interpolatePoints } from '../imaging/geometry/line';
import { computeTurn } from '../imaging/geometry/polygon';
import { createPageTransform } from '../imaging/pageTransform';
import {
  computeBoundingRect,
  computeOverlapRatio,
  getRectCorners,
  intersectRects,
  UNIT_RECT,
  type Point,
  type Quad,
  type Rect,
} from '../model/geometry';
import { createId } from '../model/id';
import { resolvePageGeometry, type Page, type Redaction } from '../model/page';
import type { RedactedPage } from './redactPage';

/** 100%, less the rounding error of mapping to the source image and back. */
const FULL_OVERLAP_RATIO = 0.999;
const MIN_SCRIBBLE_OVERLAP_RATIO = 0.6;

/** A region to redact, in the coordinates of its page under the current geometry. */
export interface RedactionTarget {
  pageId: string;
  rect: Rect;
}

type HiddenContent = Pick<RedactedPage, 'hiddenTexts' | 'hiddenQrCodes'>;

/** `rect` is in the coordinates of `page` under its current geometry. */
export function createRedaction(
  page: Page,
  rect: Rect,
  { hiddenTexts, hiddenQrCodes }: HiddenContent = { hiddenTexts: [], hiddenQrCodes: [] },
): Redaction {
  const { mapPageToSource } = createPageTransform(page.source, resolvePageGeometry(page));
  const mapRect = (pageRect: Rect): Quad => getRectCorners(pageRect).map(mapPageToSource) as Quad;
  return {
    id: createId(),
    sourceCorners: mapRect(rect),
    qrCodeCorners: hiddenQrCodes.map(({ bounds }) => mapRect(bounds)),
    hiddenTexts,
  };
}

/** One step of Sutherland-Hodgman clipping: keeps the part to the right of the directed edge. */
function clipToEdge(vertices: Point[], edgeStart: Point, edgeEnd: Point): Point[] {
  return vertices.flatMap((vertex, index) => {
    const next = vertices[(index + 1) % vertices.length];
    const turn = computeTurn(edgeStart, edgeEnd, vertex);
    const nextTurn = computeTurn(edgeStart, edgeEnd, next);
    const keptVertices = turn >= 0 ? [vertex] : [];
    if (turn * nextTurn >= 0) return keptVertices;
    return [...keptVertices, interpolatePoints(vertex, next, turn / (turn - nextTurn))];
  });
}

/**
 * The bounds of each Redaction and of its QR codes under the page's current geometry. They are
 * clipped in the source image, since a perspective crop maps points outside it towards infinity.
 */
export function computeRedactionRects(page: Page): Rect[] {
  const transform = createPageTransform(page.source, resolvePageGeometry(page));
  const outline = getRectCorners(UNIT_RECT).map(transform.mapPageToSource);
  return page.redactions
    .flatMap(({ sourceCorners, qrCodeCorners }) => [sourceCorners, ...qrCodeCorners])
    .flatMap((quad) => {
      const vertices = outline.reduce<Point[]>(
        (polygon, corner, index) => clipToEdge(polygon, corner, outline[(index + 1) % 4]),
        quad,
      );
      if (vertices.length === 0) return [];
      const bounds = computeBoundingRect(vertices.map(transform.mapSourceToPage));
      return intersectRects(bounds, UNIT_RECT) ?? [];
    });
}

export function isRectRedacted(page: Page, rect: Rect): boolean {
  return computeRedactionRects(page).some(
    (cover) => computeOverlapRatio(rect, cover) >= FULL_OVERLAP_RATIO,
  );
}

/** Whether the bounding box of `scribble` covers enough of `rect` to confirm it. */
export function isConfirmingScribble(rect: Rect, scribble: Point[]): boolean {
  return computeOverlapRatio(rect, computeBoundingRect(scribble)) >= MIN_SCRIBBLE_OVERLAP_RATIO;
}
