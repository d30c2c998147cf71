import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MIN_TOUCH_SIZE, radius, shadows, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const hasEqualWidths = useWindowDimensions().fontScale <= 1;
  const selectedStyle = { backgroundColor: colors.background, boxShadow: shadows.raised };
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
          onPress={() => onChange(option.value)}
          style={[
            styles.segment,
            hasEqualWidths && styles.equalWidth,
            option.value === value && selectedStyle,
          ]}
        >
          <AppText
            variant={option.value === value ? 'secondaryStrong' : 'secondaryMedium'}
            isCentered
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
  },
  equalWidth: { flexBasis: 0 },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - TRACK_PADDING,
  },
});
