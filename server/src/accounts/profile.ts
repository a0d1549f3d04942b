import { dayIn } from '../../../contract/days.ts';
import type { User } from '../../../contract/entities.ts';
import type { Context } from '../context.ts';
import type { Handlers } from '../http/handlers.ts';
import { Refusal } from '../http/refusal.ts';
import { scheduleReminders } from '../push/reminders.ts';
import { nextItemDay, shownStreak } from '../streaks/personal.ts';
import { asUser } from './users.ts';

async function readProfile(ctx: Context, userId: string): Promise<User> {
  const { nextDay, ...user } = await ctx.db
    .selectFrom('users')
    .select(['id', 'email', 'displayName', 'createdAt', 'timeZone', 'reminderOn', 'reminderTime', 'nudgesOn'])
    .select(['personalStreak', 'lastPersonalDay', nextItemDay.as('nextDay')])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new Refusal('unauthorized'));
  return {
    ...user,
    createdAt: user.createdAt.toISOString(),
    personalStreak: shownStreak(user.personalStreak, nextDay, dayIn(user.timeZone, ctx.now())),
  };
}

export const profileHandlers = {
  'GET /me': (ctx, _input, { userId }) => readProfile(ctx, userId),

  'PATCH /me': (ctx, changes, { userId }) =>
    asUser(ctx, userId, async (tx, before) => {
      const after = await tx.db
        .updateTable('users')
        .set({ ...changes, reminderChosen: before.reminderChosen || Boolean(changes.reminderTime) })
        .where('id', '=', userId)
        .returningAll()
        .executeTakeFirstOrThrow();
      const moved = (['timeZone', 'reminderTime', 'reminderOn'] as const).some(
        key => before[key] !== after[key],
      );
      if (moved) await scheduleReminders(tx, [after]);
      return readProfile(tx, userId);
    }),
} satisfies Partial<Handlers>;
