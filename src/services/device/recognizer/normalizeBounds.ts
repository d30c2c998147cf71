import type { CoordinateSpace, NativeBounds } from '../../../../modules/recognizer/coordinateSpace';
import { intersectRects, UNIT_RECT, type Rect } from '../../../core/model/geometry';

/** Converts to 0..1 with a top-left origin, clipped to the image. Null when no area remains. */
export function normalizeBounds(bounds: NativeBounds, space: CoordinateSpace): Rect | null {
  const top = space.origin === 'topLeft' ? bounds.minY : space.height - bounds.maxY;
  return intersectRects(UNIT_RECT, {
    x: bounds.minX / space.width,
    y: top / space.height,
    width: (bounds.maxX - bounds.minX) / space.width,
    height: (bounds.maxY - bounds.minY) / space.height,
  });
}
