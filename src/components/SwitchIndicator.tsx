import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { radius, shadows } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 2;

interface SwitchIndicatorProps {
  isOn: boolean;
  isDisabled?: boolean;
}

/** Decorative: the whole row around it is the touch target and has the switch role. */
export function SwitchIndicator({ isOn, isDisabled = false }: SwitchIndicatorProps): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View
      aria-hidden
      style={[
        styles.track,
        { backgroundColor: isOn ? colors.primary : colors.textDisabled },
        isDisabled && styles.disabled,
      ]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    boxShadow: shadows.raised,
  },
  disabled: { opacity: 0.4 },
});
