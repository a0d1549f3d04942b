import { sql } from 'kysely';
import { addDays, dayIn, UPCOMING_DAYS, utcDay, type Day } from '../../../contract/days.ts';
import type { Response } from '../../../contract/entities.ts';
import { loadUser } from '../accounts/users.ts';
import { presentGroups, selectGroups, type GroupRow } from '../groups/rows.ts';
import type { Handlers } from '../http/handlers.ts';
import { Refusal } from '../http/refusal.ts';
import { selectResponses } from '../responses/rows.ts';
import { nextItemDay, shownStreak } from '../streaks/personal.ts';
import { findItemId, itemsAsJson } from './items.ts';

interface TodayRow {
  timeZone: string;
  personalStreak: number;
  nextDay: Day | null;
  items: Record<Day, string> | null;
  responses: Response[] | null;
  groups: GroupRow[] | null;
}

export const todayHandlers = {
  'GET /items/:day': async (ctx, { day }, { userId }) => {
    await loadUser(ctx, userId);
    const id = await findItemId(ctx, day);
    if (!id) throw new Refusal('no_item');
    return (await itemsAsJson(ctx, [id]))[0];
  },

  // One query, which covers every date that it can be in some zone, since the user's is not known yet.
  'GET /today': async (ctx, _input, { userId }) => {
    const now = ctx.now();
    const earliest = addDays(utcDay(now), -1);
    const { rows } = await sql<TodayRow>`
      select time_zone, personal_streak, ${nextItemDay} as next_day,
        (select json_object_agg(day, id order by day) from study_items
          where day between ${earliest} and ${addDays(earliest, 2 + UPCOMING_DAYS)}) as items,
        (select json_agg(r) from (${selectResponses(userId, earliest, addDays(earliest, 3))}) r) as responses,
        (select json_agg(g) from (${selectGroups(ctx, userId)}) g) as groups
      from users where id = ${userId}`.execute(ctx.db);
    const [row] = rows;
    if (!row) throw new Refusal('unauthorized');

    const day = dayIn(row.timeZone, now);
    const lastDay = addDays(day, UPCOMING_DAYS);
    const idsBetween = (wanted: (itemDay: Day) => boolean): string[] =>
      Object.entries(row.items ?? {}).flatMap(([itemDay, id]) => (wanted(itemDay) ? id : []));
    const [item = 'null'] = await itemsAsJson(
      ctx,
      idsBetween(itemDay => itemDay === day),
    );
    const upcoming = await itemsAsJson(
      ctx,
      idsBetween(itemDay => itemDay > day && itemDay <= lastDay),
    );
    const rest = JSON.stringify({
      day,
      response: row.responses?.find(response => response.day === day) ?? null,
      personalStreak: shownStreak(row.personalStreak, row.nextDay, day),
      groups: await presentGroups(ctx, row.groups ?? [], userId),
    });
    return `{"item":${item},"upcoming":[${upcoming}],${rest.slice(1)}`;
  },
} satisfies Partial<Handlers>;
