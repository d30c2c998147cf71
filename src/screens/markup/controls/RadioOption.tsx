import * as Haptics from 'expo-haptics';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, radius } from '../../../theme/metrics';

interface RadioOptionProps {
  label: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onSelect(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function RadioOption({
  label,
  isSelected,
  isDisabled = false,
  onSelect,
  style,
  children,
}: RadioOptionProps): ReactNode {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        void Haptics.selectionAsync();
        onSelect();
      }}
      style={[styles.option, style, isDisabled && styles.disabled]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.3 },
});
