import { useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import type { Size } from '../../../core/model/geometry';
import type { DiagramDrawing } from './convertToDrawing';

const MAX_BITMAP_SIDE = 4096;

interface DrawingViewProps {
  drawing: DiagramDrawing;
  /** It has the drawing's proportions. A smaller drawing is centered in it, not enlarged. */
  size: Size;
  zoomScale: SharedValue<number>;
  accessibilityLabel: string;
}

/** Native SVG is a bitmap that blurs when scaled, so a zoomed drawing gets a larger one. */
export function DrawingView({
  drawing,
  size,
  zoomScale,
  accessibilityLabel,
}: DrawingViewProps): ReactNode {
  const [zoomStep, setZoomStep] = useState(1);
  useAnimatedReaction(
    () => Math.ceil(zoomScale.get()),
    (step, previousStep) => {
      if (step !== previousStep) scheduleOnRN(setZoomStep, step);
    },
  );
  const { width, height } = size.width < drawing.width ? size : drawing;
  const maxResolution = MAX_BITMAP_SIDE / (Math.max(width, height) * PixelRatio.get());
  const resolution = Math.min(zoomStep, maxResolution);
  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={[styles.frame, size]}>
      <View style={[styles.bitmap, { transform: [{ scale: 1 / resolution }] }]}>
        <Svg viewBox={drawing.viewBox} width={width * resolution} height={height * resolution}>
          {drawing.elements}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  bitmap: { position: 'absolute', pointerEvents: 'none' },
});
