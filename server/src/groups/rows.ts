import { sql, type RawBuilder } from 'kysely';
import type { Group } from '../../../contract/entities.ts';
import { transaction, type Context } from '../context.ts';
import { iso } from '../database/sql.ts';
import { lockGroups } from '../streaks/group.ts';
import { pendingStreak } from '../streaks/streak.ts';
import { refuseOutsider } from './access.ts';

export type GroupRow = Omit<Group, 'pendingStreak' | 'deletedAt'> & { overdue: boolean };

const columns = sql.raw(`g.id, g.name, g.description, g.created_by as "createdBy", g.time_zone as "timeZone",
  g.reminder_hour as "reminderHour", g.streak, g.best_streak as "bestStreak",
  g.last_counted_day as "lastCountedDay", g.member_count as "memberCount", ${iso('g.created_at')} as "createdAt",
  g.open_day as day, g.responded_count as "respondedCount", m.role,
  exists (select from reflections r where (r.group_id, r.day, r.author_id) = (g.id, g.open_day, m.user_id)) as responded`);

/** The user's groups, oldest membership first, or just the one named. */
export const selectGroups = (ctx: Context, userId: string, groupId?: string): RawBuilder<GroupRow> => sql`
  select ${columns}, g.next_midnight <= ${ctx.now()} as overdue
  from members m join groups g on g.id = m.group_id
  where m.user_id = ${userId} ${groupId ? sql`and m.group_id = ${groupId}` : sql``}
  order by m.seq`;

/** Turns rows into answers. A group that the midnight sweep has not reached yet is settled first. */
export async function presentGroups(
  ctx: Context,
  rows: GroupRow[],
  userId: string,
  groupId?: string,
): Promise<Group[]> {
  const overdueIds = rows.filter(row => row.overdue).map(row => row.id);
  if (overdueIds.length) {
    return transaction(ctx, async tx => {
      await lockGroups(tx, overdueIds);
      return present((await selectGroups(tx, userId, groupId).execute(tx.db)).rows);
    });
  }
  return present(rows);
}

const present = (rows: GroupRow[]): Group[] =>
  rows.map(({ overdue: _overdue, ...group }) => ({
    ...group,
    deletedAt: null,
    pendingStreak: pendingStreak(group),
  }));

export async function readGroup(ctx: Context, groupId: string, userId: string): Promise<Group> {
  const { rows } = await selectGroups(ctx, userId, groupId).execute(ctx.db);
  const [group] = await presentGroups(ctx, rows, userId, groupId);
  return group ?? refuseOutsider(ctx, userId);
}
