import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { Path, Svg } from 'react-native-svg';
import type { Rect, Size } from '../../core/model/geometry';
import { useTheme } from '../../theme/ThemeContext';
import type { StrokeState } from './useStrokes';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH = 'M0 0';
const BOX_LINE_WIDTH = 1.5;
const SCRIBBLE_WIDTH = 3.5;

interface RedactionOverlayProps {
  redactionRects: Rect[];
  strokeState: StrokeState;
  size: Size;
  /** The zoom factor. Lines are thinned by it, to keep their width on the screen. */
  scale: SharedValue<number>;
}

function formatRectPath({ x, y, width, height }: Rect, size: Size): string {
  'worklet';
  const [left, top] = [x * size.width, y * size.height];
  return `M${left} ${top}h${width * size.width}v${height * size.height}H${left}z`;
}

/** Draws the confirmed redactions, the unconfirmed box and the scribble over a page of `size`. */
export function RedactionOverlay({
  redactionRects,
  strokeState,
  size,
  scale,
}: RedactionOverlayProps): ReactNode {
  const { colors } = useTheme();
  const { box, scribble } = strokeState;
  const boxProps = useAnimatedProps(() => {
    const rect = box.get();
    return {
      d: rect ? formatRectPath(rect, size) : EMPTY_PATH,
      strokeWidth: BOX_LINE_WIDTH / scale.get(),
    };
  });
  const scribbleProps = useAnimatedProps(() => {
    const coordinates = scribble.get().map(({ x, y }) => `${x * size.width} ${y * size.height}`);
    return {
      d: coordinates.length > 0 ? `M${coordinates.join('L')}` : EMPTY_PATH,
      strokeWidth: SCRIBBLE_WIDTH / scale.get(),
    };
  });
  return (
    <View testID="redaction-overlay" aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width={size.width} height={size.height}>
        {redactionRects.map((rect, index) => (
          <Path key={index} d={formatRectPath(rect, size)} fill={colors.redaction} />
        ))}
        <AnimatedPath
          animatedProps={boxProps}
          fill={colors.paperHighlight}
          stroke={colors.primary}
          strokeDasharray={[4, 2]}
        />
        <AnimatedPath
          animatedProps={scribbleProps}
          fill="none"
          stroke={colors.onPaper}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
