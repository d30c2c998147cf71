import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { colorsByScheme } from '../../theme/colors';
import { BUTTON_HEIGHT, contentColumn, radius, shadows, spacing } from '../../theme/metrics';
import { ThemeContext } from '../../theme/ThemeContext';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TextButton } from '../TextButton';
import { CurrentToastContext, useShowToast } from './ToastProvider';

export function ToastView({ rightInset }: { rightInset: number }): ReactNode {
  const toast = use(CurrentToastContext);
  const showToast = useShowToast();
  if (!toast) return null;
  const { message, isError = false, action } = toast;
  return (
    <ThemeContext value="dark">
      <View style={[styles.anchor, { marginRight: rightInset }]}>
        <Animated.View entering={FadeInDown.duration(180)} role="status" style={styles.toast}>
          {isError && <Icon name="alert-circle" color="error" />}
          <AppText variant="bodyMedium" style={styles.message}>
            {message}
          </AppText>
          {action && (
            <TextButton
              label={action.label}
              onPress={() => {
                showToast(null);
                action.onPress();
              }}
            />
          )}
        </Animated.View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  // The bottom offset clears the tab bar's raised Scan button.
  anchor: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 28,
    pointerEvents: 'box-none',
  },
  toast: {
    ...contentColumn,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colorsByScheme.dark.surfaceVariant,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
