import { sql } from 'kysely';
import type { Message } from '../../../contract/entities.ts';
import type { Context } from '../context.ts';
import { among, iso } from '../database/sql.ts';

export const messageColumns = sql.raw(`id, group_id as "groupId", day, seq, version, author_id as "authorId",
  response_id as "responseId", text, ${iso('created_at')} as "createdAt", ${iso('edited_at')} as "editedAt", deleted`);

const nextVersion = sql<number>`version + 1`;

export const erased = { text: '', deleted: true, version: nextVersion };

export const edited = (text: string, editedAt: Date) => ({ text, editedAt, version: nextVersion });

export async function readMessages(ctx: Context, ids: string[]): Promise<Message[]> {
  const query = sql<Message>`select ${messageColumns} from messages where ${among('id', ids)}`;
  return (await query.execute(ctx.db)).rows;
}
