import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import type { Size } from '../../core/model/geometry';
import type { Page } from '../../core/model/page';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import type { CornerDrag } from './CornerHandle';
import { CropOutline } from './CropOutline';
import { formatQuadPath } from './cropQuad';
import { SourceImage } from './SourceImage';

const DIAMETER = 112;
const LENS_SIZE = { width: DIAMETER, height: DIAMETER };
const MARGIN = spacing.sm;
const ZOOM = 2.5;
const FADE_DURATION_MS = 120;

interface MagnifierProps {
  page: Page;
  drag: CornerDrag;
  imageSize: Size;
  canvasWidth: number;
}

/** Enlarges the dragged corner, at the top of the canvas and on the side away from the finger. */
export function Magnifier({ page, drag, imageSize, canvasWidth }: MagnifierProps): ReactNode {
  const { colors } = useTheme();
  const { quad, cornerIndex, isActive } = drag;
  const zoomedSize = { width: imageSize.width * ZOOM, height: imageSize.height * ZOOM };
  // On a wide canvas, the lens sits next to the image instead of at the far edge.
  const sideInset = Math.max(MARGIN, (canvasWidth - imageSize.width) / 2 - DIAMETER - spacing.xl);

  const imageOrigin = useDerivedValue(() => {
    const { x, y } = quad.get()[cornerIndex.get()];
    return { x: DIAMETER / 2 - x * zoomedSize.width, y: DIAMETER / 2 - y * zoomedSize.height };
  });
  const path = useDerivedValue(() => formatQuadPath(quad.get(), zoomedSize, imageOrigin.get()));
  const imageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: imageOrigin.get().x }, { translateY: imageOrigin.get().y }],
  }));
  const lensStyle = useAnimatedStyle(() => {
    const isFingerOnLeft = quad.get()[cornerIndex.get()].x < 0.5;
    return {
      opacity: withTiming(isActive.get() ? 1 : 0, { duration: FADE_DURATION_MS }),
      transform: [{ translateX: isFingerOnLeft ? canvasWidth - DIAMETER - sideInset : sideInset }],
    };
  });

  return (
    <Animated.View aria-hidden style={[styles.lens, { backgroundColor: colors.canvas }, lensStyle]}>
      <Animated.View style={[zoomedSize, imageStyle]}>
        <SourceImage page={page} size={zoomedSize} />
      </Animated.View>
      <CropOutline size={LENS_SIZE} path={path} />
      <View style={[StyleSheet.absoluteFill, styles.rim, { borderColor: colors.onPrimary }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lens: {
    ...LENS_SIZE,
    position: 'absolute',
    top: MARGIN,
    left: 0,
    borderRadius: radius.pill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  rim: { borderWidth: 3, borderRadius: radius.pill },
});
