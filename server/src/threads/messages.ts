import { sql } from 'kysely';
import type { Message } from '../../../contract/entities.ts';
import { checkText, textRules } from '../../../contract/text.ts';
import { asUser } from '../accounts/users.ts';
import type { Context } from '../context.ts';
import { requireMember } from '../groups/access.ts';
import type { Handlers, Json } from '../http/handlers.ts';
import { Refusal } from '../http/refusal.ts';
import { isRepeatedEdit } from '../responses/edits.ts';
import { editResponse } from '../responses/responses.ts';
import { lockGroups, recount } from '../streaks/group.ts';
import { edited, erased, messageColumns, readMessages } from './rows.ts';

const FOREIGN_KEY_VIOLATION = '23503';

async function ownMessage(ctx: Context, id: string, userId: string): Promise<Message> {
  const [message] = await readMessages(ctx, [id]);
  if (message?.authorId !== userId) throw new Refusal('not_found');
  return message;
}

export const messageHandlers = {
  // The busiest write: its checks, its row and (by trigger) its mirror job are one statement.
  'POST /messages': async (ctx, { id, groupId, day, text }, { userId }) => {
    const { rows } = await sql<{ message: Json }>`
      with sent as (
        insert into messages (id, group_id, day, author_id, text, created_at)
        select ${id}::uuid, r.group_id, r.day, r.author_id, ${text}::text, ${ctx.now()}::timestamptz
        from reflections r join members m on (m.group_id, m.user_id) = (r.group_id, r.author_id)
        where r.group_id = ${groupId} and r.day = ${day} and r.author_id = ${userId}
        on conflict (id) do nothing
        returning ${messageColumns}
      ) select to_json(sent)::text as message from sent`
      .execute(ctx.db)
      .catch((error: { code?: string }) => {
        // The account was deleted while this reply waited for it.
        throw error.code === FOREIGN_KEY_VIOLATION ? new Refusal('unauthorized') : error;
      });
    if (rows.length) return rows[0].message;

    return asUser(ctx, userId, async tx => {
      const [earlier] = await readMessages(tx, [id]);
      if (earlier?.authorId === userId) return earlier;
      await requireMember(tx, groupId, userId);
      throw new Refusal(earlier ? 'not_found' : 'locked');
    });
  },

  'PATCH /messages/:id': (ctx, { id, text, writtenAt, editId }, { userId }) =>
    asUser(ctx, userId, async (tx, user) => {
      const message = await ownMessage(tx, id, userId);
      if (await isRepeatedEdit(tx, editId)) return message;
      await requireMember(tx, message.groupId, userId);
      if (message.deleted) throw new Refusal('not_found');
      if (message.responseId) {
        await editResponse(tx, user, { id: message.responseId, text, writtenAt });
      } else if (text !== message.text) {
        const { problem } = checkText(textRules.reply, text);
        if (problem) throw new Refusal('invalid', `text: ${problem}`);
        await tx.db.updateTable('messages').set(edited(text, tx.now())).where('id', '=', id).execute();
      }
      return ownMessage(tx, id, userId);
    }),

  'DELETE /messages/:id': (ctx, { id }, { userId }) =>
    asUser(ctx, userId, async tx => {
      const { groupId, responseId, deleted } = await ownMessage(tx, id, userId);
      if (deleted) return;
      if (responseId) await lockGroups(tx, [groupId]);
      await requireMember(tx, groupId, userId);
      await tx.db.updateTable('messages').set(erased).where('id', '=', id).execute();
      if (responseId) await recount(tx, [groupId]);
    }),
} satisfies Partial<Handlers>;
