import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { EntrySheet } from '../../../components/sheet/EntrySheet';
import type { SheetVisibility } from '../../../components/sheet/Sheet';
import { TextButton } from '../../../components/TextButton';
import { TextField } from '../../../components/TextField';
import { applyPropertyInput, formatPropertyInput } from '../../../core/filing/propertyInput';
import { formatLocalDate } from '../../../core/model/localDate';
import type { PropertyData, PropertyValue } from '../../../core/model/property';
import { useRuntime } from '../../../hooks/useRuntime';
import { useServices } from '../../../services/ServicesContext';
import { useTheme } from '../../../theme/ThemeContext';

const ISO_DATE_LENGTH = 10;
// The decimal pad of iOS has no minus sign.
const NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface ValueSheetProps extends SheetVisibility {
  property: PropertyValue;
  onChange(value: PropertyData): void;
  /** Present for a property that the user added. */
  onRemove?(): void;
}

export function ValueSheet({
  isVisible,
  onClose,
  property,
  onChange,
  onRemove,
}: ValueSheetProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { DatePicker } = useServices().pickers;
  const { locale } = useRuntime();
  const { key, type, currency } = property;
  const [typedText, setTypedText] = useState<string | null>(null);
  const text = typedText ?? formatPropertyInput(property, locale);
  const result = applyPropertyInput(property, text, locale);
  const isDate = type === 'date' || type === 'datetime';
  const canBeInvalid = isDate || type === 'number' || type === 'tags';
  const pickedDateTime = String(result?.value ?? formatLocalDate(new Date()));

  function finishEntry(): void {
    if (typedText !== null && result) onChange(result.value);
    onClose();
  }

  return (
    <EntrySheet
      isVisible={isVisible}
      title={currency ? `${key} (${currency})` : key}
      isValid={result !== null}
      onFinish={finishEntry}
    >
      <TextField
        label={key}
        isLabelHidden
        value={text}
        onChangeText={setTypedText}
        onSubmitEditing={() => result && finishEntry()}
        placeholder={type === 'checkbox' ? undefined : t(`review.placeholders.${type}`)}
        errorMessage={!result && canBeInvalid ? t(`review.invalid.${type}`) : undefined}
        hint={type === 'tags' ? t('review.tagsHint') : undefined}
        keyboardType={type === 'number' ? NUMBER_KEYBOARD : 'default'}
        autoCapitalize={type === 'tags' ? 'none' : 'sentences'}
        autoFocus={!isDate}
        returnKeyType="done"
      />
      {isDate && (
        <DatePicker
          value={pickedDateTime.slice(0, ISO_DATE_LENGTH)}
          accessibilityLabel={key}
          accentColor={colors.primary}
          isDark={isDark}
          onChange={(date) =>
            setTypedText(
              formatPropertyInput(
                { type, value: date + pickedDateTime.slice(ISO_DATE_LENGTH) },
                locale,
              ),
            )
          }
        />
      )}
      {onRemove && (
        <TextButton label={t('review.addProperty.remove')} color="error" onPress={onRemove} />
      )}
    </EntrySheet>
  );
}
