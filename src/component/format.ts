import { dayIn, type Day } from '../../contract/days';

const formats = new Map<string, Intl.DateTimeFormat>();

/** In the phone's own language and clock style. Making a format is slow, so each is kept. */
function format(instant: string, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options);
  if (!formats.has(key))
    formats.set(key, new Intl.DateTimeFormat(undefined, { timeZone: 'UTC', ...options }));
  return formats.get(key)!.format(new Date(instant));
}

const TIME = { hour: 'numeric', minute: '2-digit' } as const;

export const longDay = (day: Day): string => format(day, { weekday: 'long', month: 'long', day: 'numeric' });
export const shortDay = (day: Day): string =>
  format(day, { weekday: 'short', month: 'short', day: 'numeric' });
export const weekdayLetter = (day: Day): string => format(day, { weekday: 'narrow' });
export const monthName = (month: string): string => format(`${month}-01`, { month: 'long', year: 'numeric' });
export const clockTime = (time: string): string => format(`2001-01-01T${time}Z`, TIME);

/** The time alone on its thread's date, and with the date on any other. */
export const messageTime = (instant: string, day: Day, timeZone: string): string =>
  format(instant, {
    ...TIME,
    timeZone,
    ...(dayIn(timeZone, new Date(instant)) !== day && { month: 'short', day: 'numeric' }),
  });

export const count = (amount: number, noun: string): string => `${amount} ${noun}${amount === 1 ? '' : 's'}`;
