import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useColors, useScheme } from '@/hooks/useColors';
import { useToday } from '@/hooks/useDiary';
import { dayOf, isDay, localDate, stampOf, timeOf } from '@/lib/basics/time';
import { dateLabel } from '@/lib/basics/timeLabels';
import { Chip } from './Chip';
import type { ClockFieldProps } from './clockField';
import { FieldError } from './FieldError';

// A time is shown on a day on which no zone changed its clocks, so that every minute exists.
const PLAIN_DAY = '2001-01-10';

/** The system's date or time picker. */
export function ClockInput({ mode, label, value, onChange }: ClockFieldProps): ReactNode {
  const scheme = useScheme();
  const colors = useColors();
  const today = useToday();
  const [error, setError] = useState<string>();
  const shown = mode === 'date' ? localDate(value, '12:00') : localDate(PLAIN_DAY, value);

  function onValueChange(_event: unknown, picked: Date): void {
    const stamp = stampOf(picked);
    if (mode === 'time') onChange(timeOf(stamp));
    else if (isDay(dayOf(stamp))) onChange(dayOf(stamp));
  }

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        mode={mode}
        display="compact"
        value={shown}
        onValueChange={onValueChange}
        themeVariant={scheme}
        accentColor={colors.muted}
        accessibilityLabel={label}
      />
    );
  }

  // Android's component reopens its dialog at each render, so the dialog is opened by hand.
  const onError = (): void => setError('The picker could not be opened');
  const text = mode === 'date' ? dateLabel(value, today) : value;
  return (
    <View>
      <Chip
        text={text}
        aria-label={`${label}, ${text}`}
        onPress={() =>
          DateTimePickerAndroid.open({ mode, value: shown, is24Hour: true, onValueChange, onError })
        }
      />
      <FieldError message={error} />
    </View>
  );
}
