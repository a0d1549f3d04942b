import { sql } from 'kysely';
import type { Member } from '../../../contract/entities.ts';
import { asUser } from '../accounts/users.ts';
import type { Handlers } from '../http/handlers.ts';
import { spend } from '../http/limits.ts';
import { followGroupHours } from '../push/reminders.ts';
import { lockGroups, openDayIn } from '../streaks/group.ts';
import { inGroup } from './access.ts';
import { addMember, deleteGroup, listMembers } from './roster.ts';
import { readGroup } from './rows.ts';

export const groupHandlers = {
  'POST /groups': (ctx, { id = crypto.randomUUID(), name, description = '' }, { userId }) =>
    asUser(ctx, userId, async (tx, { timeZone }) => {
      const createdAt = tx.now();
      const created = await tx.db
        .insertInto('groups')
        .values({
          id,
          name,
          description,
          createdBy: userId,
          timeZone,
          createdAt,
          ...openDayIn(timeZone, createdAt),
        })
        .onConflict(conflict => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (created) {
        await spend(tx, { groupsPerUser: userId });
        await addMember(tx, id, userId, 'leader');
      } else {
        await lockGroups(tx, [id]);
      }
      return readGroup(tx, id, userId);
    }),

  'GET /groups/:id': async (ctx, { id }, { userId }) => {
    const group = await readGroup(ctx, id, userId);
    const { rows: members } = await sql<Member>`
      select m.user_id, u.display_name, m.role,
        exists (select from reflections r
          where (r.group_id, r.day, r.author_id) = (m.group_id, ${group.day}::date, m.user_id)) as responded,
        exists (select from nudges n
          where (n.from_user_id, n.group_id, n.day, n.to_user_id)
            = (${userId}::uuid, m.group_id, ${group.day}::date, m.user_id)) as nudged
      from members m join users u on u.id = m.user_id
      where m.group_id = ${id} order by m.seq`.execute(ctx.db);
    return { ...group, members };
  },

  'PATCH /groups/:id': (ctx, { id, name, reminderHour }, { userId }) =>
    inGroup(ctx, { groupId: id, userId, needed: 'leader' }, async tx => {
      const update = tx.db.updateTable('groups').where('id', '=', id);
      if (name) await update.set({ name }).execute();
      if (reminderHour !== undefined) {
        await update.set({ reminderHour }).execute();
        const memberIds = (await listMembers(tx, id)).map(member => member.userId);
        await followGroupHours(tx, memberIds);
      }
      return readGroup(tx, id, userId);
    }),

  'DELETE /groups/:id': (ctx, { id }, { userId }) =>
    inGroup(ctx, { groupId: id, userId, needed: 'leader' }, tx => deleteGroup(tx, id)),
} satisfies Partial<Handlers>;
