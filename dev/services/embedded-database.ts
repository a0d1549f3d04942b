import { mkdirSync } from 'node:fs';
import { PGlite } from '@electric-sql/pglite';
import { PGliteDialect } from 'kysely';
import { fromPglite } from 'pg-boss';
import { lock } from 'proper-lockfile';
import { openDatabase, typeParsers, type Database } from '../../server/src/database/connect.ts';

/** PostgreSQL inside this process: kept in `folder`, or else in memory. */
export async function openEmbeddedDatabase(folder?: string): Promise<Database> {
  if (folder) {
    mkdirSync(folder, { recursive: true });
    // Two processes on one folder silently lose rows.
    await lock(folder).catch(cause => {
      throw new Error(`${folder} is in use. Is \`npm run dev\` already running?`, { cause });
    });
  }
  const pglite = await PGlite.create(folder, { parsers: typeParsers });
  return openDatabase(new PGliteDialect({ pglite }), { db: fromPglite(pglite), backend: 'pglite' });
}
