import { addDays, dayIn, HOUR_MS, type Day } from '../../../contract/days.ts';
import type { Response } from '../../../contract/entities.ts';
import type { CleanInput } from '../../../contract/routes.ts';
import { asUser, loadUser, type UserRow } from '../accounts/users.ts';
import type { Context } from '../context.ts';
import type { Handlers } from '../http/handlers.ts';
import { Refusal } from '../http/refusal.ts';
import { recomputePersonalStreak } from '../streaks/personal.ts';
import { findItemId, itemsAsJson } from '../study/items.ts';
import { isRepeatedEdit } from './edits.ts';
import { shareWith, unshareEverywhere } from './reflections.ts';
import { selectResponse, selectResponses } from './rows.ts';

const LATEST_DELIVERY_MS = 168 * HOUR_MS;

/** What was done before the person's midnight counts as done then, however late it arrives. */
function requireOpenDay(ctx: Context, user: UserRow, day: Day, writtenAt?: string): void {
  const now = +ctx.now();
  const moment = writtenAt ? Math.min(Date.parse(writtenAt), now) : now;
  if (now - moment > LATEST_DELIVERY_MS || dayIn(user.timeZone, moment) !== day)
    throw new Refusal('day_closed');
}

async function findResponse(ctx: Context, id: string, userId: string): Promise<Response | undefined> {
  const [response] = (await selectResponse(id).execute(ctx.db)).rows;
  if (response && response.userId !== userId) throw new Refusal('not_found');
  return response;
}

async function ownResponse(ctx: Context, id: string, userId: string): Promise<Response> {
  const response = await findResponse(ctx, id, userId);
  if (!response) throw new Refusal('not_found');
  return response;
}

export async function editResponse(
  tx: Context,
  user: UserRow,
  { id, text, sharedGroupIds, writtenAt }: CleanInput<'PATCH /responses/:id'>,
): Promise<void> {
  const response = await ownResponse(tx, id, user.id);
  if (response.deleted) throw new Refusal('not_found');
  requireOpenDay(tx, user, response.day, writtenAt);
  if (text && text !== response.text) {
    await tx.db.updateTable('responses').set({ text, editedAt: tx.now() }).where('id', '=', id).execute();
  }
  await shareWith(
    tx,
    { ...response, text: text ?? response.text },
    sharedGroupIds ?? response.sharedGroupIds,
  );
}

export const responseHandlers = {
  'POST /responses': (ctx, { id, day, text, sharedGroupIds, writtenAt }, { userId }) =>
    asUser(ctx, userId, async (tx, user) => {
      const earlier = await findResponse(tx, id, userId);
      if (earlier) return earlier;
      requireOpenDay(tx, user, day, writtenAt);
      const studyItemId = await findItemId(tx, day);
      if (!studyItemId) throw new Refusal('no_item');
      await tx.db
        .insertInto('responses')
        .values({ id, userId, studyItemId, day, text, createdAt: tx.now() })
        .onConflict(conflict => conflict.doNothing())
        .returning('id')
        .executeTakeFirstOrThrow(() => new Refusal('already_responded'));
      await shareWith(tx, { id, userId, day, text, sharedGroupIds: [] }, sharedGroupIds);
      await recomputePersonalStreak(tx, userId);
      return ownResponse(tx, id, userId);
    }),

  'PATCH /responses/:id': (ctx, changes, { userId }) =>
    asUser(ctx, userId, async (tx, user) => {
      if (!(await isRepeatedEdit(tx, changes.editId))) await editResponse(tx, user, changes);
      return ownResponse(tx, changes.id, userId);
    }),

  'DELETE /responses/:id': (ctx, { id, writtenAt }, { userId }) =>
    asUser(ctx, userId, async (tx, user) => {
      const response = await ownResponse(tx, id, userId);
      if (response.deleted) return;
      requireOpenDay(tx, user, response.day, writtenAt);
      await tx.db.updateTable('responses').set({ text: '', deleted: true }).where('id', '=', id).execute();
      await unshareEverywhere(tx, response);
      await recomputePersonalStreak(tx, userId);
    }),

  'GET /responses': async (ctx, { month }, { userId }) => {
    await loadUser(ctx, userId);
    const first = `${month}-01`;
    const nextFirst = `${addDays(first, 31).slice(0, 7)}-01`;
    const { rows } = await selectResponses(userId, first, nextFirst).execute(ctx.db);
    const itemIds = rows.map(response => response.studyItemId);
    return `{"responses":${JSON.stringify(rows)},"items":[${await itemsAsJson(ctx, itemIds)}]}`;
  },
} satisfies Partial<Handlers>;
