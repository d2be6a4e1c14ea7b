import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {formatISO} from 'date-fns/formatISO';
import {parseISO} from 'date-fns/parseISO';
import {type ReactElement, useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';
import type {DatePickerPresentation, DatePickerProps} from '../datePicker';

// The pickers, `parseISO` and `formatISO` all use the device's time zone, so a
// calendar date survives the round trip.
function formatDate(date: Date): string {
  return formatISO(date, {representation: 'date'});
}

function parseBound(date: string | undefined): Date | undefined {
  return date === undefined ? undefined : parseISO(date);
}

// The library's Android component reopens the dialog, discarding the selection,
// whenever a callback prop changes identity. The imperative API does not.
function DialogDatePicker({
  value,
  minimumDate,
  maximumDate,
  onChange,
  onDismiss,
}: DatePickerProps): null {
  const handleChange = useEffectEvent(onChange);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      minimumDate: parseBound(minimumDate),
      maximumDate: parseBound(maximumDate),
      onValueChange: (_event, date) => handleChange(formatDate(date)),
      onDismiss: () => handleDismiss(),
    });
  }, [value, minimumDate, maximumDate]);

  useEffect(
    () => () => {
      DateTimePickerAndroid.dismiss('date');
    },
    [],
  );

  return null;
}

function InlineDatePicker({
  value,
  minimumDate,
  maximumDate,
  language,
  isDark,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseISO(value)}
      minimumDate={parseBound(minimumDate)}
      maximumDate={parseBound(maximumDate)}
      locale={language}
      themeVariant={isDark ? 'dark' : 'light'}
      onValueChange={(_event, date) => onChange(formatDate(date))}
    />
  );
}

export const datePickerPresentation: DatePickerPresentation =
  Platform.OS === 'android' ? 'dialog' : 'inline';

export const DatePicker =
  datePickerPresentation === 'dialog' ? DialogDatePicker : InlineDatePicker;
