import { sql } from 'kysely';
import { addDays, dayIn, endOfDay, HOUR_MS, instantIn, onTheHour, type Day } from '../../../contract/days.ts';
import type { UserRow } from '../accounts/users.ts';
import { transaction, type Context } from '../context.ts';
import { among } from '../database/sql.ts';
import { memoize } from '../jobs/memoize.ts';
import { queuePushes, type PushJob } from './deliver.ts';

const DEFAULT_HOUR = 20;
const LATEST_MS = 2 * HOUR_MS;
const SWEEP_BATCH = 5000;
const USERS_PER_JOB = 500;

type Reminded = Pick<UserRow, 'id' | 'timeZone' | 'reminderTime' | 'reminderOn'>;

/** Today's reminder at a given time in a given zone, and the next one that is still ahead. */
function reminderAt(timeZone: string, time: string, now: Date) {
  const day = dayIn(timeZone, now);
  const at = instantIn(timeZone, day, time);
  return {
    day,
    at,
    expiresAt: Math.min(+at + LATEST_MS, +endOfDay(timeZone, day)),
    next: at > now ? at : instantIn(timeZone, addDays(day, 1), time),
  };
}

export async function scheduleReminders(tx: Context, users: Reminded[]): Promise<void> {
  for (const { id, timeZone, reminderTime, reminderOn } of users) {
    const nextReminderAt = reminderOn ? reminderAt(timeZone, reminderTime, tx.now()).next : null;
    await tx.db.updateTable('users').set({ reminderTime, nextReminderAt }).where('id', '=', id).execute();
  }
}

/** Until they choose a time, users are reminded at the hour of the group that they joined first. */
export async function followGroupHours(tx: Context, userIds: string[]): Promise<void> {
  const users = await tx.db
    .selectFrom('users')
    .select(['id', 'timeZone', 'reminderTime', 'reminderOn'])
    .select(
      sql<number | null>`(select g.reminder_hour from members m join groups g on g.id = m.group_id
        where m.user_id = users.id order by m.seq limit 1)`.as('hour'),
    )
    .where(among('id', userIds))
    .where('reminderChosen', '=', false)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const moved = users.flatMap(user => {
    const reminderTime = onTheHour(user.hour ?? DEFAULT_HOUR);
    return reminderTime === user.reminderTime ? [] : { ...user, reminderTime };
  });
  await scheduleReminders(tx, moved);
}

/** Queues one batch of the reminders that are due, and says whether more may be. */
export const sweepReminders = (ctx: Context): Promise<boolean> =>
  transaction(ctx, async tx => {
    const now = tx.now();
    const due = await tx.db
      .selectFrom('users')
      .select(['id', 'timeZone', 'reminderTime', 'lastRemindedDay'])
      .where('nextReminderAt', '<=', now)
      .orderBy('nextReminderAt')
      .limit(SWEEP_BATCH)
      .forNoKeyUpdate()
      .skipLocked()
      .execute();
    if (!due.length) return false;

    const reminderOf = memoize((timeZone: string, time: string) => reminderAt(timeZone, time, now));
    const jobs: PushJob[] = [];
    for (const [reminder, users] of Map.groupBy(due, user => reminderOf(user.timeZone, user.reminderTime))) {
      const { day, at, expiresAt, next } = reminder;
      const sentDay: Day | null = at <= now && +now <= expiresAt ? day : null;
      const userIds = users
        .filter(user => sentDay && (user.lastRemindedDay ?? '') < day)
        .map(user => user.id);
      for (let from = 0; from < userIds.length; from += USERS_PER_JOB) {
        jobs.push({ day, expiresAt, userIds: userIds.slice(from, from + USERS_PER_JOB) });
      }
      await tx.db
        .updateTable('users')
        .set({ nextReminderAt: next, lastRemindedDay: sql`greatest(last_reminded_day, ${sentDay}::date)` })
        .where(
          among(
            'id',
            users.map(user => user.id),
          ),
        )
        .execute();
    }
    await queuePushes(tx, jobs);
    return due.length === SWEEP_BATCH;
  });
