import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatLocalDate } from '../../core/model/localDate';
import type { DatePickerProps } from '../pickers';

export function InlineDatePicker({
  value,
  accessibilityLabel,
  accentColor,
  isDark,
  onChange,
}: DatePickerProps): ReactElement {
  function reportDate(date: Date): void {
    const selectedValue = formatLocalDate(date);
    // The Android picker also reports its initial date, which is not an edit by the user.
    if (selectedValue !== value) onChange(selectedValue);
  }

  return (
    <View role="group" aria-label={accessibilityLabel}>
      <DateTimePicker
        mode="date"
        display="inline"
        presentation="inline"
        value={parseISO(value)}
        accentColor={accentColor}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, date) => reportDate(date)}
      />
    </View>
  );
}
