import { createPageTransform } from '../imaging/pageTransform';
import {
  computeBoundingRect,
  getRectCorners,
  intersectRects,
  type Quad,
  type Rect,
} from '../model/geometry';
import { createId } from '../model/id';
import { resolvePageGeometry, type Page, type Redaction } from '../model/page';

const PAGE_BOUNDS: Rect = { x: 0, y: 0, width: 1, height: 1 };

/** `rect` is in the coordinates of `page` under its current geometry. */
export function createRedaction(page: Page, rect: Rect): Redaction {
  const { mapPageToSource } = createPageTransform(page.source, resolvePageGeometry(page));
  return { id: createId(), sourceCorners: getRectCorners(rect).map(mapPageToSource) as Quad };
}

/** The bounds of each Redaction under the page's current geometry, except those cropped away. */
export function computeRedactionRects(page: Page): Rect[] {
  const { mapSourceToPage } = createPageTransform(page.source, resolvePageGeometry(page));
  return page.redactions.flatMap(
    ({ sourceCorners }) =>
      intersectRects(computeBoundingRect(sourceCorners.map(mapSourceToPage)), PAGE_BOUNDS) ?? [],
  );
}
