import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Quad, Size } from '../../core/model/geometry';
import { usePageQueuePause } from '../../hooks/usePageQueuePause';
import { MIN_TOUCH_SIZE, radius, shadows } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { moveCorner } from './cropQuad';

/** The normalized distance that one screen reader action moves a corner. */
const STEP = 0.02;
const STEP_OFFSETS = {
  left: { x: -STEP, y: 0 },
  right: { x: STEP, y: 0 },
  up: { x: 0, y: -STEP },
  down: { x: 0, y: STEP },
};
type Direction = keyof typeof STEP_OFFSETS;
const DIRECTIONS = Object.keys(STEP_OFFSETS) as Direction[];

/** The state on the UI thread. `quad` is normalized to the image as it is shown. */
export interface CornerDrag {
  quad: SharedValue<Quad>;
  /** The corner that was touched last. */
  cornerIndex: SharedValue<number>;
  isActive: SharedValue<boolean>;
}

interface CornerHandleProps {
  drag: CornerDrag;
  index: number;
  /** The parent is larger than the image by half a touch target on each side. */
  imageSize: Size;
  accessibilityLabel: string;
  onChange(quad: Quad): void;
}

export function CornerHandle({
  drag,
  index,
  imageSize,
  accessibilityLabel,
  onChange,
}: CornerHandleProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { pauseQueue, resumeQueue } = usePageQueuePause();
  const { quad, cornerIndex, isActive } = drag;
  const { width, height } = imageSize;
  // The corner keeps its distance from the finger, so that it does not jump at touch-down.
  const touchOffset = useSharedValue({ x: 0, y: 0 });

  const gesture = usePanGesture({
    minDistance: 1,
    onBegin: ({ absoluteX, absoluteY }) => {
      const { x, y } = quad.get()[index];
      touchOffset.set({ x: x - absoluteX / width, y: y - absoluteY / height });
      cornerIndex.set(index);
      isActive.set(true);
      scheduleOnRN(pauseQueue);
    },
    onUpdate: ({ absoluteX, absoluteY }) => {
      const { x, y } = touchOffset.get();
      quad.set(
        moveCorner(quad.get(), index, { x: x + absoluteX / width, y: y + absoluteY / height }),
      );
    },
    onDeactivate: () => scheduleOnRN(onChange, quad.get()),
    onFinalize: () => {
      isActive.set(false);
      scheduleOnRN(resumeQueue);
    },
  });

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = quad.get()[index];
    return { transform: [{ translateX: x * width }, { translateY: y * height }] };
  });

  function stepCorner({ nativeEvent }: AccessibilityActionEvent): void {
    const offset = STEP_OFFSETS[nativeEvent.actionName as Direction];
    const { x, y } = quad.get()[index];
    onChange(moveCorner(quad.get(), index, { x: x + offset.x, y: y + offset.y }));
  }

  return (
    <Animated.View style={[styles.anchor, positionStyle]}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="button"
          aria-label={accessibilityLabel}
          accessibilityActions={DIRECTIONS.map((name) => ({
            name,
            label: t(`pages.crop.move.${name}`),
          }))}
          onAccessibilityAction={stepCorner}
          collapsable={false}
          style={styles.target}
        >
          <View
            style={[styles.dot, { backgroundColor: colors.primary, borderColor: colors.onPrimary }]}
          />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', left: 0, top: 0 },
  target: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 22,
    height: 22,
    borderWidth: 3,
    borderRadius: radius.pill,
    boxShadow: shadows.raised,
  },
});
