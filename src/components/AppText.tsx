import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/ThemeContext';
import { MAX_FONT_SCALES, type TextVariant, typography } from '../theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      // Unlike View, the native Text does not translate aria-live.
      accessibilityLiveRegion={textProps['aria-live'] === 'polite' ? 'polite' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
