/** A calendar date, `YYYY-MM-DD`. Dates compare as strings. */
export type Day = string;

export const HOUR_MS = 3_600_000;

const formats = new Map<string, Intl.DateTimeFormat>();

/** The date that clocks in `timeZone` show at `instant`. Throws for an unknown zone. */
export function dayIn(timeZone: string, instant: Date | number): Day {
  const key = timeZone.toLowerCase();
  let format = formats.get(key);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
    formats.set(key, format);
  }
  const [month, date, year] = format.format(instant).split('/');
  return `${year.padStart(4, '0')}-${month}-${date}`;
}

export function addDays(day: Day, count: number): Day {
  return new Date(Date.parse(day) + count * 24 * HOUR_MS).toISOString().slice(0, 10);
}

/**
 * The first instant after `day` in `timeZone`. Found by halving, since clock changes make days of
 * 23 to 25 hours and can skip midnight itself. Every zone's offset is a multiple of 15 minutes.
 */
export function endOfDay(timeZone: string, day: Day): Date {
  const step = HOUR_MS / 4;
  let inside = (Date.parse(day) + 9 * HOUR_MS) / step;
  let after = (Date.parse(day) + 37 * HOUR_MS) / step;
  while (after - inside > 1) {
    const middle = Math.floor((inside + after) / 2);
    if (dayIn(timeZone, middle * step) > day) after = middle;
    else inside = middle;
  }
  return new Date(after * step);
}
