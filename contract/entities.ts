// The app imports only types from this file, which keeps zod out of the phone's bundle.
import { z } from 'zod';

export const id = z.guid('must be a UUID').toLowerCase();
export const day = z.iso.date('must be a date, YYYY-MM-DD').regex(/^2/, 'must be in this millennium');
export const instant = z.iso.datetime({ offset: true, error: 'must be an ISO 8601 time' });
export const clockTime = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:MM')
  .describe('HH:MM');
const count = z.int();
const role = z.enum(['leader', 'member']);

export const user = z.object({
  id,
  email: z.string(),
  displayName: z.string().describe('empty until first set'),
  createdAt: instant,
  timeZone: z.string(),
  reminderOn: z.boolean(),
  reminderTime: clockTime.describe('the time in effect, chosen or not'),
  nudgesOn: z.boolean(),
  personalStreak: count,
  lastPersonalDay: day.nullable(),
});

export const studyItem = z.object({
  id,
  day,
  reference: z.string(),
  passageText: z
    .string()
    .describe('verse numbers in superscript, an empty line between blocks, a tab before each line of poetry'),
  translation: z.string(),
  title: z.string(),
  prompts: z.array(z.string()),
  publishedAt: instant,
});

export const response = z.object({
  id,
  userId: id,
  studyItemId: id,
  day,
  text: z.string(),
  sharedGroupIds: z.array(id),
  createdAt: instant,
  editedAt: instant.nullable(),
  deleted: z.boolean().describe('true only when a repeated POST finds it deleted'),
});

export const group = z.object({
  id,
  name: z.string(),
  description: z.string(),
  createdBy: id.nullable(),
  timeZone: z.string(),
  reminderHour: count,
  streak: count,
  bestStreak: count,
  lastCountedDay: day.nullable(),
  memberCount: count,
  createdAt: instant,
  deletedAt: instant.nullable(),
  day: day.describe('the group’s own date'),
  respondedCount: count,
  pendingStreak: count.nullable().describe('`streak + 1` once `day` qualifies'),
  role: role.describe('the caller’s'),
  responded: z.boolean().describe('whether the caller has shared for `day`'),
});

export const member = z.object({
  userId: id,
  displayName: z.string(),
  role,
  responded: z.boolean(),
  nudged: z.boolean().describe('by the caller, today'),
});

export const message = z.object({
  id,
  groupId: id,
  day,
  seq: count.describe('order of arrival'),
  version: count.describe('rises with each edit or deletion'),
  authorId: id.nullable().describe('null once the account is deleted'),
  responseId: id.nullable().describe('set on a reflection'),
  text: z.string(),
  createdAt: instant,
  editedAt: instant.nullable(),
  deleted: z.boolean(),
});

export const invite = z.object({ code: z.string(), expiresAt: instant });

export type User = z.infer<typeof user>;
export type StudyItem = z.infer<typeof studyItem>;
export type Response = z.infer<typeof response>;
export type Group = z.infer<typeof group>;
export type Member = z.infer<typeof member>;
export type Message = z.infer<typeof message>;
export type Invite = z.infer<typeof invite>;

/** The mirror's document for one day of one group. */
export interface DayStatus {
  responderIds: string[];
  pendingStreak: number | null;
}
