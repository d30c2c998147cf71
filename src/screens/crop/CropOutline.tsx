import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import type { Size } from '../../core/model/geometry';
import { useTheme } from '../../theme/ThemeContext';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface CropOutlineProps {
  size: Size;
  /** A closed SVG path, in points from the top left of the parent. */
  path: DerivedValue<string>;
}

/** Strokes `path` over its parent, and dims everything outside it. */
export function CropOutline({ size: { width, height }, path }: CropOutlineProps): ReactNode {
  const { colors } = useTheme();
  const outsideProps = useAnimatedProps(() => ({ d: `M0 0H${width}V${height}H0Z${path.get()}` }));
  const outlineProps = useAnimatedProps(() => ({ d: path.get() }));
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <AnimatedPath animatedProps={outsideProps} fill={colors.scrim} fillRule="evenodd" />
      <AnimatedPath
        animatedProps={outlineProps}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
      />
    </Svg>
  );
}
