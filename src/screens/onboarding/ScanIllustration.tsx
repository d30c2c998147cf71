import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { radius, shadows } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeContext';
import { InvoiceDrawing, LetterDrawing } from './pageDrawings';

const SWEEP_DURATION_MS = 2400;
/** Shares of the illustration's size. */
const PAGE_WIDTH = 0.58;
const PAGE_HEIGHT = 0.812;
/** Positions of the scan line, as shares of the page's height. */
const SWEEP_START = 0.08;
const SWEEP_END = 0.92;
const STATIC_POSITION = 0.43;

function ScanGlow(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id="scanGlow" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.primary} stopOpacity={0.24} />
          <Stop offset="1" stopColor={colors.primary} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#scanGlow)" />
    </Svg>
  );
}

/** Two pages in a circle of diameter `size`, under a moving scan line. */
export function ScanIllustration({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const linePosition = useSharedValue(isMotionReduced ? STATIC_POSITION : SWEEP_START);
  useEffect(() => {
    if (isMotionReduced) return;
    const timing = { duration: SWEEP_DURATION_MS, easing: Easing.inOut(Easing.sin) };
    linePosition.set(withRepeat(withTiming(SWEEP_END, timing), -1, true));
  }, [isMotionReduced, linePosition]);

  const pageHeight = size * PAGE_HEIGHT;
  const sweepStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: linePosition.get() * pageHeight }],
  }));
  const pageStyle = [
    styles.page,
    { backgroundColor: colors.paper, borderColor: colors.paperBorder },
  ];

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: colors.accentSurface }]}
    >
      <View style={{ width: size * PAGE_WIDTH, height: pageHeight }}>
        <View style={[pageStyle, styles.backPage]}>
          <LetterDrawing />
        </View>
        <View style={[pageStyle, styles.frontPage]}>
          <InvoiceDrawing />
          <View style={styles.glowClip}>
            <Animated.View style={[styles.glow, sweepStyle]}>
              <ScanGlow />
            </Animated.View>
          </View>
        </View>
        <Animated.View style={[styles.scanLine, { backgroundColor: colors.primary }, sweepStyle]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  page: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    borderWidth: 1,
    borderRadius: radius.tile,
  },
  backPage: { left: '17%', top: '3%', transform: [{ rotate: '9deg' }, { scale: 0.94 }] },
  frontPage: { boxShadow: shadows.floating },
  glowClip: { position: 'absolute', inset: 0, overflow: 'hidden', borderRadius: radius.tile },
  glow: { height: '36%' },
  scanLine: {
    position: 'absolute',
    top: -3,
    left: '-18%',
    right: '-18%',
    height: 6,
    borderRadius: radius.pill,
  },
});
