import { sql, type Kysely } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import { initial } from './migrations/001-initial.ts';
import type { Tables } from './tables.ts';

// A block, because the embedded database takes one statement per query.
const script = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(`do $migration$ begin execute $script$${statements}$script$; end $migration$`).execute(db);
  },
});

/** Released migrations are never edited: add the next number. */
const migrations = { '001-initial': script(initial) };

/** Takes a database lock, so processes can start together. */
export async function migrate(db: Kysely<Tables>): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
