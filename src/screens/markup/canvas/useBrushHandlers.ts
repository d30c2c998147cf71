import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import type { StrokeHandlers } from '../../../components/zoom/useZoomGestures';
import { createStroke, type Brush } from '../../../core/markup/brush';
import type { Point, Size } from '../../../core/model/geometry';
import { isInsidePhoto, mapToPhotoPixels } from '../../../core/markup/photoPoint';
import type { StrokePictures } from './useStrokePictures';

/** In screen points. Shorter moves are the jitter of a resting finger. */
const MIN_MOVE_DISTANCE = 1.5;

/** A stroke ends where the finger leaves the photo, and another starts where it enters. */
export function useBrushHandlers(
  brush: Brush,
  photoSize: Size,
  displayScale: SharedValue<number>,
  { activeStroke, commitActiveStroke }: StrokePictures,
): StrokeHandlers {
  const previousPoint = useSharedValue<Point>({ x: 0, y: 0 });

  const onStart = (touch: Point): void => {
    'worklet';
    const point = mapToPhotoPixels(touch, photoSize);
    previousPoint.set(point);
    if (isInsidePhoto(touch)) activeStroke.set(createStroke(brush, photoSize, [point]));
  };

  const onMove = (touch: Point): void => {
    'worklet';
    const start = previousPoint.get();
    const end = mapToPhotoPixels(touch, photoSize);
    const distance = Math.hypot(end.x - start.x, end.y - start.y) * displayScale.get();
    if (distance < MIN_MOVE_DISTANCE) return;
    previousPoint.set(end);

    const stroke = activeStroke.get();
    if (stroke) {
      activeStroke.set({ ...stroke, points: [...stroke.points, end] });
      if (!isInsidePhoto(touch)) commitActiveStroke();
    } else if (isInsidePhoto(touch)) {
      activeStroke.set(createStroke(brush, photoSize, [start, end]));
    }
  };

  const onEnd = (isCancelled: boolean): void => {
    'worklet';
    if (isCancelled) activeStroke.set(null);
    else commitActiveStroke();
  };

  return { onStart, onMove, onEnd };
}
