import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, radius } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  isDisabled?: boolean;
  color?: ColorName;
  backgroundColor?: ColorName;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  isDisabled = false,
  color = 'text',
  backgroundColor = 'surface',
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors[backgroundColor] }]}
    >
      <Icon name={icon} size={22} color={isDisabled ? 'textDisabled' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
