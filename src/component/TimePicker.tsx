import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useColors, useScheme } from '../theme';
import { Button } from './Button';
import { clockTime } from './format';

export interface TimePickerProps {
  label: string;
  /** HH:MM */
  value: string;
  onChange: (value: string) => void;
}

export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const scheme = useScheme();
  const { accent } = useColors();
  // In UTC on both sides, so that travel and clock changes cannot shift the time.
  const picker = {
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date(`2001-01-01T${value}Z`),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(11, 16)),
  } as const;

  if (Platform.OS === 'android') {
    const time = clockTime(value);
    return (
      <Button
        compact
        kind="outline"
        label={time}
        spokenLabel={`${label}, ${time}`}
        onPress={() => DateTimePickerAndroid.open(picker)}
      />
    );
  }
  return (
    <DateTimePicker
      {...picker}
      display="compact"
      accessibilityLabel={label}
      themeVariant={scheme}
      accentColor={accent}
    />
  );
}
