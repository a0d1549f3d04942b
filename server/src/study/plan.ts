import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { addDays, type Day } from '../../../contract/days.ts';
import { passageText } from './scripture.ts';

const line = z.string().trim().min(1);
const entry = z.strictObject({ reference: line, title: line, prompts: z.array(line).min(1).max(3) });

export type PlannedItem = z.infer<typeof entry> & { passageText: string };
export type Plan = (day: Day) => PlannedItem | undefined;

/** The plan in files that `readMonth` gives by their number. A bad entry throws an error that names it. */
export function planFrom(readMonth: (month: string) => string): Plan {
  return day => {
    const [month, key] = [day.slice(5, 7), day.slice(5)];
    try {
      const found = JSON.parse(readMonth(month))[key];
      if (!found) return undefined;
      const item = entry.parse(found);
      return { ...item, passageText: passageText(item.reference) };
    } catch (cause) {
      const problem = cause instanceof z.ZodError ? z.prettifyError(cause) : (cause as Error).message;
      throw new Error(`plan/${month}.json, ${key}: ${problem}`, { cause });
    }
  };
}

export const readPlan = planFrom(month =>
  readFileSync(new URL(import.meta.resolve(`#plan/${month}.json`)), 'utf8'),
);

export const daysOfLeapYear = (): Day[] =>
  Array.from({ length: 366 }, (_day, index) => addDays('2028-01-01', index));
