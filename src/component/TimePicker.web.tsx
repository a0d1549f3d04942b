import type { ReactElement } from 'react';
import { minTarget, radius, space, useColors, useScheme } from '../theme';
import type { TimePickerProps } from './TimePicker.tsx';

export function TimePicker({ label, value, onChange }: TimePickerProps): ReactElement {
  const colors = useColors();
  const style = {
    height: minTarget,
    padding: `0 ${space.sm}px`,
    font: '16px system-ui',
    color: colors.ink,
    background: colors.page,
    border: `1px solid ${colors.outline}`,
    borderRadius: radius,
    colorScheme: useScheme(),
  };
  return (
    <input
      type="time"
      aria-label={label}
      value={value}
      style={style}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}
