import { sql } from 'kysely';
import { addDays, dayIn, DAYS_PER_PAGE, type Day } from '../../../contract/days.ts';
import { refuseOutsider } from '../groups/access.ts';
import { readGroup } from '../groups/rows.ts';
import type { Handlers, Json } from '../http/handlers.ts';
import { messageColumns } from './rows.ts';

interface ThreadRow {
  timeZone: string;
  canReply: boolean;
  messages: Json;
  authors: Json;
}

export const threadHandlers = {
  'GET /groups/:id/days': async (ctx, { id, before }, { userId }) => {
    const group = await readGroup(ctx, id, userId);
    const firstDay = dayIn(group.timeZone, new Date(group.createdAt));
    // A share from further west, or a late one, can be for a date before the group's first.
    const { rows: days } = await sql<{ day: Day; responseCount: number }>`
      select item.day, response_count from study_items item
      cross join lateral (
        select count(*) as response_count from reflections r where r.group_id = ${id} and r.day = item.day
      ) shares
      where item.day < least(${group.day}::date, ${before ?? null}::date) and item.day >= ${addDays(firstDay, -9)}
        and (item.day >= ${firstDay} or response_count > 0)
      order by item.day desc limit ${sql.lit(DAYS_PER_PAGE)}`.execute(ctx.db);
    return { days };
  },

  'GET /groups/:id/days/:day/messages': async (ctx, { id, day }, { userId }) => {
    const { rows } = await sql<ThreadRow>`
      with thread as (select ${messageColumns} from messages where group_id = ${id} and day = ${day} order by seq)
      select u.time_zone,
        exists (select from reflections r where (r.group_id, r.day, r.author_id) = (m.group_id, ${day}::date, u.id))
          as can_reply,
        (select coalesce(array_to_json(array_agg(thread)), '[]')::text from thread) as messages,
        (select coalesce(json_object_agg(id, display_name), '{}')::text from users
          where id = any(array(select distinct "authorId" from thread))) as authors
      from members m join users u on u.id = m.user_id
      where m.group_id = ${id} and m.user_id = ${userId}`.execute(ctx.db);
    const { timeZone, canReply, messages, authors } = rows[0] ?? (await refuseOutsider(ctx, userId));
    if (!canReply && day >= dayIn(timeZone, ctx.now()))
      return { locked: true, canReply, messages: [], authors: {} };
    return `{"locked":false,"canReply":${canReply},"messages":${messages},"authors":${authors}}`;
  },
} satisfies Partial<Handlers>;
