import { createHash } from 'node:crypto';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** A timestamp column as the API writes it, for JSON that is built in the database. */
export const iso = (column: string): string =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** Unlike `in (...)`, this is one statement for any number of ids. */
export const among = (column: string, ids: string[]): RawBuilder<SqlBool> =>
  sql`${sql.ref(column)} = any(${ids}::uuid[])`;

/** Keeps addresses out of the tables that only need to recognise them. */
export const digest = (text: string): string => createHash('sha256').update(text).digest('base64url');
