import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeContext';
import { typography } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** Android shows no keyboard for an input that gets the focus before its Modal's window does. */
const ANDROID_FOCUS_DELAY_MS = 250;

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  icon?: IconName;
  /** Leaves the label to screen readers, where an icon or the sheet's title names the field. */
  isLabelHidden?: boolean;
  hint?: string;
  errorMessage?: string;
}

export function TextField({
  label,
  icon,
  isLabelHidden = icon !== undefined,
  hint,
  errorMessage,
  autoFocus = false,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const hasError = errorMessage !== undefined;
  const focusColor = isFocused ? colors.accent : colors.border;
  const footnote = errorMessage ?? hint;

  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  useEffect(() => {
    if (!autoFocus || Platform.OS !== 'android') return;
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <AppText variant="secondaryMedium">{label}</AppText>}
      <View
        style={[
          styles.frame,
          {
            backgroundColor: isDark ? colors.canvas : colors.surface,
            borderColor: hasError ? colors.error : focusColor,
          },
        ]}
      >
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          ref={inputRef}
          aria-label={label}
          autoFocus={autoFocus && Platform.OS !== 'android'}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text }]}
        />
        {inputProps.value !== '' && (
          <Touchable
            aria-label={t('common.clear')}
            onPress={() => inputProps.onChangeText('')}
            style={styles.clearButton}
          >
            <Icon name="close-circle" size={18} color="textSecondary" />
          </Touchable>
        )}
      </View>
      {footnote !== undefined && (
        <AppText
          aria-live="polite"
          variant="secondary"
          color={hasError ? 'error' : 'textSecondary'}
        >
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: 16,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  clearButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
