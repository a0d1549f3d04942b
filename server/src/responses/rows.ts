import { sql, type RawBuilder } from 'kysely';
import type { Response } from '../../../contract/entities.ts';
import { iso } from '../database/sql.ts';

const columns = sql.raw(`id, user_id as "userId", study_item_id as "studyItemId", day, text,
  array(select group_id from reflections where response_id = responses.id order by seq) as "sharedGroupIds",
  ${iso('created_at')} as "createdAt", ${iso('edited_at')} as "editedAt", deleted`);

export const selectResponse = (id: string): RawBuilder<Response> =>
  sql`select ${columns} from responses where id = ${id}`;

/** A user's responses from one date up to, but not including, another. */
export const selectResponses = (userId: string, from: string, until: string): RawBuilder<Response> => sql`
  select ${columns} from responses
  where user_id = ${userId} and not deleted and day >= ${from} and day < ${until} order by day`;
