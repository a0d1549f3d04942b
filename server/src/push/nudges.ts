import { dayIn, endOfDay } from '../../../contract/days.ts';
import { loadUser } from '../accounts/users.ts';
import { inGroup, requireTarget } from '../groups/access.ts';
import { readGroup } from '../groups/rows.ts';
import type { Handlers } from '../http/handlers.ts';
import { Refusal } from '../http/refusal.ts';
import { findItemId } from '../study/items.ts';
import { queuePushes } from './deliver.ts';

export const nudgeHandlers = {
  'POST /groups/:id/nudges': (ctx, { id: groupId, toUserId }, { userId }) =>
    inGroup(ctx, { groupId, userId, needed: 'member' }, async tx => {
      if (toUserId === userId) throw new Refusal('invalid', 'toUserId: You can’t nudge yourself.');
      await requireTarget(tx, groupId, toUserId);
      const { day } = await readGroup(tx, groupId, userId);
      await tx.db
        .insertInto('nudges')
        .values({ groupId, day, fromUserId: userId, toUserId, sentAt: tx.now() })
        .onConflict(conflict => conflict.doNothing())
        .returning('day')
        .executeTakeFirstOrThrow(() => new Refusal('already_nudged'));
      const reflection = await tx.db
        .selectFrom('reflections')
        .select('id')
        .where(where => where.and({ groupId, day, authorId: toUserId }))
        .executeTakeFirst();
      if (reflection) throw new Refusal('already_responded', 'They have already responded today.');
      if (!(await findItemId(tx, day))) return;

      const { timeZone } = await loadUser(tx, toUserId);
      const theirDay = dayIn(timeZone, tx.now());
      await queuePushes(tx, [
        { day: theirDay, userIds: [toUserId], expiresAt: +endOfDay(timeZone, theirDay), nudgedBy: userId },
      ]);
    }),
} satisfies Partial<Handlers>;
