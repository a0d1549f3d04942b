import { sql } from 'kysely';
import type { Day } from '../../../contract/days.ts';
import type { Context } from '../context.ts';
import { streakAfter } from './streak.ts';

/** For a query on `users`: the date whose response would carry the streak on. */
export const nextItemDay = sql<Day | null>`(select min(day) from study_items where day > users.last_personal_day)`;

/** The stored streak runs up to the last response; it is over once a whole day was missed. */
export const shownStreak = (stored: number, nextDay: Day | null, today: Day): number =>
  nextDay && nextDay < today ? 0 : stored;

export async function recomputePersonalStreak(tx: Context, userId: string): Promise<void> {
  const { rows } = await sql<{ day: Day; counted: boolean }>`
    with answered as (select day from responses where user_id = ${userId} and not deleted)
    select day, day in (select day from answered) as counted from study_items
    where day between (select min(day) from answered) and (select max(day) from answered)
    order by day`.execute(tx.db);
  const { streak, lastCountedDay } = streakAfter(rows);
  await tx.db
    .updateTable('users')
    .set({ personalStreak: streak, lastPersonalDay: lastCountedDay })
    .where('id', '=', userId)
    .execute();
}
