import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text } from 'react-native';
import { fontFamily, size } from '@/theme/scale';
import { formatClock, formatDate } from './format-time';
import type { SystemPickerProps } from './picker-props';
import { textStyle } from './text-style';

/** The picker works in the device's zone, so it gets noon for a date, and for a time a day without a clock change. */
export function SystemPicker({
  mode,
  label,
  value,
  onChange,
  palette,
  scheme,
}: SystemPickerProps): ReactElement {
  const isDate = mode === 'date';
  const picker = {
    mode,
    value: isDate ? parseISO(`${value.day}T12:00`) : new Date(2001, 0, 15, 0, value.minutes),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(
        isDate
          ? { ...value, day: format(date, 'yyyy-MM-dd') }
          : { ...value, minutes: date.getHours() * 60 + date.getMinutes() },
      ),
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...picker}
        display="compact"
        aria-label={label}
        accentColor={palette.accent}
        themeVariant={scheme}
      />
    );
  }
  const shown = isDate ? formatDate(value.day, format(new Date(), 'yyyy-MM-dd')) : formatClock(value.minutes);
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${shown}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={({ pressed }) => ({
        minHeight: size.target,
        justifyContent: 'center',
        opacity: pressed ? 0.6 : 1,
      })}
    >
      <Text style={[textStyle('body', fontFamily.strong), { color: palette.accent }]}>{shown}</Text>
    </Pressable>
  );
}
