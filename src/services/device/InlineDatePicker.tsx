import { DateTimePicker } from '@expo/ui/community/datetime-picker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DatePickerProps } from '../pickers';

export function InlineDatePicker({
  value,
  accessibilityLabel,
  accentColor,
  isDark,
  onChange,
}: DatePickerProps): ReactElement {
  function reportDate(date: Date): void {
    const selectedValue = formatISO(date, { representation: 'date' });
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
