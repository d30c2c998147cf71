import type { SkImage, Transforms3d } from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { useZoomGestures } from '../../../components/zoom/useZoomGestures';
import { getImageSize } from '../../../core/imaging/skia/imageSize';
import type { Brush } from '../../../core/markup/brush';
import type { StrokeAction } from '../../../core/markup/strokeHistory';
import { fitSize } from '../../../core/model/geometry';
import type { Stroke } from '../../../core/model/markup';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { spacing } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeContext';
import { MarkupScene } from './MarkupScene';
import { useBrushHandlers } from './useBrushHandlers';
import { useEraser } from './useEraser';
import { useStrokePictures } from './useStrokePictures';

interface MarkupCanvasProps {
  photo: SkImage;
  strokes: Stroke[];
  brush: Brush;
  isErasing: boolean;
  isDisabled: boolean;
  dispatchAction(action: StrokeAction): void;
}

/**
 * Skia applies the zoom to the photo and the strokes together. Inside a ZoomableView the canvas
 * would be enlarged as a bitmap, which blurs the strokes.
 */
export function MarkupCanvas({
  photo,
  strokes,
  brush,
  isErasing,
  isDisabled,
  dispatchAction,
}: MarkupCanvasProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { size: viewSize, onLayout } = useLayoutSize();
  const photoSize = getImageSize(photo);
  const contentSize = fitSize(photoSize, {
    width: Math.max(0, viewSize.width - 2 * spacing.md),
    height: Math.max(0, viewSize.height - 2 * spacing.md),
  });
  const fitScale = contentSize.width / photoSize.width;

  // Screen points for each photo pixel. The handlers need it before the zoom's `scale` exists.
  const displayScale = useSharedValue(1);
  const pictures = useStrokePictures(strokes, (stroke) => dispatchAction({ type: 'add', stroke }));
  const brushHandlers = useBrushHandlers(brush, photoSize, displayScale, pictures);
  const eraser = useEraser(photoSize, displayScale, dispatchAction);
  const { gesture, transform } = useZoomGestures(viewSize, contentSize, {
    strokeHandlers: isErasing ? eraser.handlers : brushHandlers,
  });
  const { scale, offsetX, offsetY } = transform;

  useAnimatedReaction(
    () => fitScale * scale.get(),
    (value) => {
      // fitScale is 0 until the first layout.
      if (value > 0) displayScale.set(value);
    },
  );
  const photoTransform = useDerivedValue<Transforms3d>(() => [
    { translateX: viewSize.width / 2 + offsetX.get() - (contentSize.width * scale.get()) / 2 },
    { translateY: viewSize.height / 2 + offsetY.get() - (contentSize.height * scale.get()) / 2 },
    { scale: fitScale * scale.get() },
  ]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="markup-canvas"
        accessible
        role="img"
        aria-label={t('markup.canvas.label', { count: strokes.length })}
        accessibilityHint={t('markup.canvas.hint')}
        collapsable={false}
        onLayout={onLayout}
        style={[styles.fill, { backgroundColor: colors.canvas }, isDisabled && styles.disabled]}
      >
        <MarkupScene
          photo={photo}
          photoTransform={photoTransform}
          strokePicture={pictures.picture}
          eraserCenter={eraser.center}
          eraserRadius={eraser.radius}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, disabled: { pointerEvents: 'none' } });
