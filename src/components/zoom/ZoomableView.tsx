import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { fitSize, type Size } from '../../core/model/geometry';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../theme/metrics';
import { useZoomGestures, type ZoomHandlers, type ZoomTransform } from './useZoomGestures';

/** True inside a ZoomableView, where an image must keep its full resolution. */
export const IsZoomableContext = createContext(false);

interface ZoomableViewProps extends ZoomHandlers {
  /** Only its proportions matter: the content is fitted into the view. */
  naturalSize: Size;
  children(contentSize: Size, transform: ZoomTransform): ReactNode;
}

/** Fills its parent and shows its content centered, with pinch, pan and double-tap zoom. */
export function ZoomableView({ naturalSize, children, ...handlers }: ZoomableViewProps): ReactNode {
  const { size: viewSize, onLayout } = useLayoutSize();
  const contentSize = fitSize(naturalSize, {
    width: viewSize.width - 2 * spacing.lg,
    height: viewSize.height - 2 * spacing.lg,
  });
  const { gesture, transform } = useZoomGestures(viewSize, contentSize, handlers);
  const { scale, offsetX, offsetY } = transform;
  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));
  return (
    <GestureDetector gesture={gesture}>
      <View testID="zoomable-view" collapsable={false} onLayout={onLayout} style={styles.viewport}>
        <Animated.View style={transformStyle}>
          <IsZoomableContext value={true}>
            {contentSize.width > 0 && children(contentSize, transform)}
          </IsZoomableContext>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
