import { sql } from 'kysely';
import { fromKysely } from 'pg-boss';
import type { Context } from '../context.ts';
import { among, digest } from '../database/sql.ts';
import { endMembership } from '../groups/roster.ts';
import type { Handlers } from '../http/handlers.ts';
import { lockGroups } from '../streaks/group.ts';
import { erased } from '../threads/rows.ts';
import { asUser } from './users.ts';

export interface ForgetJob {
  userId: string;
}

export async function forgetFirebaseUser(ctx: Context, { userId }: ForgetJob): Promise<void> {
  await ctx.auth.deleteUser(userId).catch((error: { code?: string }) => {
    if (error.code !== 'auth/user-not-found') throw error;
  });
}

export const deletionHandlers = {
  'DELETE /me': (ctx, _input, { userId }) =>
    asUser(ctx, userId, async (tx, user) => {
      const { db } = tx;
      const everJoined = await db
        .selectFrom('memberships')
        .select('groupId')
        .where('userId', '=', userId)
        .execute();
      const groupIds = everJoined.map(({ groupId }) => groupId);
      await lockGroups(tx, groupIds);
      // Holds back a reply that is on its way, which would otherwise escape the erasing below.
      await db.selectFrom('users').select('id').where('id', '=', userId).forUpdate().execute();

      await db
        .updateTable('messages')
        .set({ ...erased, authorId: null, responseId: null })
        .where('authorId', '=', userId)
        .execute();
      const current = await db.selectFrom('members').select('groupId').where('userId', '=', userId).execute();
      for (const { groupId } of current) await endMembership(tx, groupId, userId, 'left');

      // A description is its author's words. A name belongs to the group, for as long as that lives.
      await db
        .updateTable('groups')
        .set({ description: '', name: sql`case when deleted_at is null then name else '' end` })
        .where('createdBy', '=', userId)
        .execute();
      await db
        .updateTable('groupDays')
        .set({ awaitedIds: sql`array_remove(awaited_ids, ${userId}::uuid)` })
        .where(among('groupId', groupIds))
        .where(sql<boolean>`${userId}::uuid = any(awaited_ids)`)
        .execute();
      await db.deleteFrom('signInCodes').where('emailHash', '=', digest(user.email)).execute();
      await db.deleteFrom('users').where('id', '=', userId).execute();
      await tx.jobs.send('forget', { userId } satisfies ForgetJob, { db: fromKysely(db) });
    }),
} satisfies Partial<Handlers>;
