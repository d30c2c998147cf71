import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, Size } from '../../core/model/geometry';
import { usePageQueuePause } from '../../hooks/usePageQueuePause';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

/** Worklets for a one-finger stroke. Points are normalized to the content and clamped to 0..1. */
export interface StrokeHandlers {
  onStart(point: Point): void;
  onMove(point: Point): void;
  /** `isCancelled` is true when a second finger turned the stroke into a zoom. */
  onEnd(isCancelled: boolean): void;
}

/** The content is scaled about its center, and then moved by the offsets from the view's center. */
export interface ZoomTransform {
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
}

export interface ZoomHandlers {
  /** With these, one finger draws and two fingers pan. */
  strokeHandlers?: StrokeHandlers;
  /** Called for a horizontal swipe over unzoomed content. `step` is 1 towards the next page. */
  onSwipe?(step: 1 | -1): void;
}

interface ZoomGestures {
  gesture: ReturnType<typeof useSimultaneousGestures>;
  transform: ZoomTransform;
}

export function useZoomGestures(
  viewSize: Size,
  contentSize: Size,
  { strokeHandlers, onSwipe }: ZoomHandlers,
): ZoomGestures {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const isStrokeActive = useSharedValue(false);
  const { pauseQueue, resumeQueue } = usePageQueuePause();
  const canDraw = strokeHandlers !== undefined;

  const clampOffset = (offset: Point, targetScale: number): Point => {
    'worklet';
    const limitX = Math.max(0, (contentSize.width * targetScale - viewSize.width) / 2);
    const limitY = Math.max(0, (contentSize.height * targetScale - viewSize.height) / 2);
    return { x: clamp(offset.x, -limitX, limitX), y: clamp(offset.y, -limitY, limitY) };
  };

  /** The offset that keeps the content under `focus` in place at `targetScale`. */
  const computeZoomOffset = (focus: Point, targetScale: number): Point => {
    'worklet';
    const ratio = targetScale / scale.get();
    const x = focus.x - viewSize.width / 2;
    const y = focus.y - viewSize.height / 2;
    return clampOffset(
      { x: x - (x - offsetX.get()) * ratio, y: y - (y - offsetY.get()) * ratio },
      targetScale,
    );
  };

  const mapToContent = ({ x, y }: Point): Point => {
    'worklet';
    return {
      x: clamp(
        (x - viewSize.width / 2 - offsetX.get()) / (contentSize.width * scale.get()) + 0.5,
        0,
        1,
      ),
      y: clamp(
        (y - viewSize.height / 2 - offsetY.get()) / (contentSize.height * scale.get()) + 0.5,
        0,
        1,
      ),
    };
  };

  const endStroke = (isCancelled: boolean): void => {
    'worklet';
    if (isStrokeActive.get()) strokeHandlers?.onEnd(isCancelled);
    isStrokeActive.set(false);
  };

  const pinchGesture = usePinchGesture({
    onBegin: () => scheduleOnRN(pauseQueue),
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const targetScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const offset = computeZoomOffset({ x: focalX, y: focalY }, targetScale);
      scale.set(targetScale);
      offsetX.set(offset.x);
      offsetY.set(offset.y);
    },
    onFinalize: () => scheduleOnRN(resumeQueue),
  });

  const panGesture = usePanGesture({
    minPointers: canDraw ? 2 : 1,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const offset = clampOffset(
        { x: offsetX.get() + changeX, y: offsetY.get() + changeY },
        scale.get(),
      );
      offsetX.set(offset.x);
      offsetY.set(offset.y);
    },
    onDeactivate: ({ translationX, translationY }) => {
      const isSwipe = Math.abs(translationX) > Math.max(MIN_SWIPE_DISTANCE, Math.abs(translationY));
      if (onSwipe && isSwipe && scale.get() === 1) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1);
    },
  });

  const doubleTapGesture = useTapGesture({
    enabled: !canDraw,
    numberOfTaps: 2,
    onActivate: (event) => {
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const offset = computeZoomOffset(event, targetScale);
      scale.set(withTiming(targetScale));
      offsetX.set(withTiming(offset.x));
      offsetY.set(withTiming(offset.y));
    },
  });

  // The stroke starts at touch-down, since a pan's activation omits the first few points.
  const strokeGesture = usePanGesture({
    testID: 'stroke-gesture',
    enabled: canDraw,
    minDistance: 0,
    onBegin: (event) => {
      isStrokeActive.set(true);
      strokeHandlers?.onStart(mapToContent(event));
    },
    onTouchesDown: ({ numberOfTouches }) => {
      if (numberOfTouches > 1) endStroke(true);
    },
    onUpdate: (event) => {
      if (isStrokeActive.get()) strokeHandlers?.onMove(mapToContent(event));
    },
    onFinalize: () => endStroke(false),
  });

  return {
    gesture: useSimultaneousGestures(pinchGesture, panGesture, doubleTapGesture, strokeGesture),
    transform: { scale, offsetX, offsetY },
  };
}
