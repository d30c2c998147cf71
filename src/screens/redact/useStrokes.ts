import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { StrokeHandlers } from '../../components/zoom/useZoomGestures';
import type { Point, Rect } from '../../core/model/geometry';
import type { UnconfirmedBox } from './useUnconfirmedBox';

/** Normalized: about 1 mm of an A4 page. A stroke that spans less is a tap or a straight line. */
const MIN_BOX_SIDE = 0.004;

/** The state on the UI thread, normalized to the page. */
export interface StrokeState {
  box: SharedValue<Rect | null>;
  scribble: SharedValue<Point[]>;
}

/** A stroke drags a box when there is none, and is a scribble otherwise. */
export function useStrokes({ rect, setRect, applyScribble }: UnconfirmedBox): {
  strokeState: StrokeState;
  strokeHandlers: StrokeHandlers;
} {
  const box = useSharedValue(rect);
  const scribble = useSharedValue<Point[]>([]);
  /** Null during a scribble. */
  const dragOrigin = useSharedValue<Point | null>(null);
  useEffect(() => box.set(rect), [box, rect]);

  const onStart = (point: Point): void => {
    'worklet';
    dragOrigin.set(box.get() ? null : point);
    if (box.get()) scribble.set([point]);
  };

  const onMove = (point: Point): void => {
    'worklet';
    const origin = dragOrigin.get();
    if (!origin) return scribble.set([...scribble.get(), point]);
    box.set({
      x: Math.min(origin.x, point.x),
      y: Math.min(origin.y, point.y),
      width: Math.abs(point.x - origin.x),
      height: Math.abs(point.y - origin.y),
    });
  };

  const onEnd = (isCancelled: boolean): void => {
    'worklet';
    if (!dragOrigin.get()) {
      if (!isCancelled) scheduleOnRN(applyScribble, scribble.get());
      return scribble.set([]);
    }
    const draggedRect = box.get();
    const isLargeEnough =
      draggedRect && Math.min(draggedRect.width, draggedRect.height) >= MIN_BOX_SIDE;
    if (isLargeEnough && !isCancelled) scheduleOnRN(setRect, draggedRect);
    else box.set(null);
  };

  return { strokeState: { box, scribble }, strokeHandlers: { onStart, onMove, onEnd } };
}
