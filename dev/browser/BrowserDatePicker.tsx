import Ionicons from '@expo/vector-icons/Ionicons';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { formatLocalDate } from '../../src/core/model/localDate';
import type { DatePickerProps } from '../../src/services/pickers';

const WEEKDAY_COUNT = 7;
const WEEK_COUNT = 6;
const MONTH_BUTTONS = [
  { label: 'Previous month', icon: 'chevron-back', monthOffset: -1 },
  { label: 'Next month', icon: 'chevron-forward', monthOffset: 1 },
] as const;

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { value, accessibilityLabel, accentColor, isDark, onChange } = props;
  const [month, setMonth] = useState(() => startOfMonth(parseISO(value)));
  const days = Array.from({ length: WEEK_COUNT * WEEKDAY_COUNT }, (_, dayIndex) =>
    addDays(startOfISOWeek(month), dayIndex),
  );
  const color = isDark ? '#F1F5F9' : '#0F172A';

  function renderDay(day: Date): ReactNode {
    const isoDate = formatLocalDate(day);
    const isSelected = isoDate === value;
    return (
      <View key={isoDate} style={styles.cell}>
        {day.getMonth() === month.getMonth() && (
          <Pressable
            role="button"
            aria-label={day.toLocaleDateString(navigator.language, { dateStyle: 'long' })}
            onPress={() => onChange(isoDate)}
            style={[styles.button, isSelected && styles.selectedButton]}
          >
            <Text style={[styles.day, isSelected ? styles.selectedDay : { color }]}>
              {day.getDate()}
            </Text>
          </Pressable>
        )}
      </View>
    );
  }

  return (
    <View role="group" aria-label={accessibilityLabel} style={styles.calendar}>
      <Text style={[styles.month, { color }]}>
        {month.toLocaleDateString(navigator.language, { month: 'long', year: 'numeric' })}
      </Text>
      {MONTH_BUTTONS.map(({ label, icon, monthOffset }) => (
        <Pressable
          key={label}
          role="button"
          aria-label={label}
          onPress={() => setMonth(addMonths(month, monthOffset))}
          style={styles.cell}
        >
          <Ionicons name={icon} size={22} color={accentColor} />
        </Pressable>
      ))}
      {days.slice(0, WEEKDAY_COUNT).map((day) => (
        <Text key={day.getDay()} style={[styles.weekday, { color }]}>
          {day.toLocaleDateString(navigator.language, { weekday: 'short' })}
        </Text>
      ))}
      {days.map(renderDay)}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
  },
  month: { width: '71.4%', paddingLeft: 10, fontFamily: 'Inter_600SemiBold', fontSize: 17 },
  weekday: {
    width: '14.28%',
    paddingVertical: 8,
    textAlign: 'center',
    fontFamily: 'Inter_600SemiBold',
    fontSize: 13,
    opacity: 0.65,
  },
  cell: { width: '14.28%', height: 44, alignItems: 'center', justifyContent: 'center' },
  button: { width: 44, height: 44, borderRadius: 22, justifyContent: 'center' },
  selectedButton: { backgroundColor: '#2563EB' },
  day: { textAlign: 'center', fontFamily: 'Inter_400Regular', fontSize: 17 },
  selectedDay: { color: 'white', fontFamily: 'Inter_600SemiBold' },
});
