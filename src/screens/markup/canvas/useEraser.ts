import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { StrokeHandlers } from '../../../components/zoom/useZoomGestures';
import type { StrokeAction } from '../../../core/markup/strokeHistory';
import type { Point, Size } from '../../../core/model/geometry';
import { mapToPhotoPixels } from '../../../core/markup/photoPoint';

/** In screen points, so that zooming in makes the eraser more precise. */
const ERASER_RADIUS = 12;

interface Eraser {
  handlers: StrokeHandlers;
  /** In photo pixels. The radius is 0 while no finger is down. */
  center: SharedValue<Point>;
  radius: SharedValue<number>;
}

export function useEraser(
  photoSize: Size,
  displayScale: SharedValue<number>,
  dispatchAction: (action: StrokeAction) => void,
): Eraser {
  const center = useSharedValue<Point>({ x: 0, y: 0 });
  const radius = useSharedValue(0);

  const onMove = (touch: Point): void => {
    'worklet';
    const end = mapToPhotoPixels(touch, photoSize);
    const move = { start: center.get(), end, radius: radius.get() };
    center.set(end);
    scheduleOnRN(dispatchAction, { type: 'erase', move });
  };

  const onStart = (touch: Point): void => {
    'worklet';
    center.set(mapToPhotoPixels(touch, photoSize));
    radius.set(ERASER_RADIUS / displayScale.get());
    onMove(touch);
  };

  const onEnd = (isCancelled: boolean): void => {
    'worklet';
    radius.set(0);
    scheduleOnRN(dispatchAction, { type: isCancelled ? 'cancelErasure' : 'commitErasure' });
  };

  return { handlers: { onStart, onMove, onEnd }, center, radius };
}
