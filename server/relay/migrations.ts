import { runMigrations } from 'graphile-worker';
import { Kysely, type Migration, Migrator, PostgresDialect, sql } from 'kysely';
import { createPool } from '../shared/postgres';
import { queueLogger } from './queue';

/** Run in the order of their names. A released one is never edited: add the next. */
const MIGRATIONS: Record<string, Migration> = {
  '001-devices-and-events': {
    async up(db) {
      await sql`
        create table devices (
          id bigint generated always as identity primary key,
          platform text not null check (platform in ('ios', 'android')),
          token text not null,
          key_digest text not null,
          registered_at timestamptz not null default now(),
          unique (platform, token)
        );
        create index on devices (key_digest);

        create table events (
          id text primary key,
          host text not null,
          owner text not null,
          repo text not null,
          number integer not null,
          author text not null,
          title text,
          received_at timestamptz not null default now()
        );
        create index on events (received_at);
      `.execute(db);
    },
  },
};

export async function migrate(databaseUrl: string) {
  const pool = createPool(databaseUrl, { query_timeout: undefined });
  const db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  try {
    await db.transaction().execute(async (turn) => {
      // Instances that start together take turns.
      await sql`select pg_advisory_xact_lock(hashtext('pullfinch migrations'))`.execute(turn);
      await runMigrations({ pgPool: pool, logger: queueLogger });
      const { error } = await migrator.migrateToLatest();
      if (error) throw error;
    });
  } catch (cause) {
    throw new Error('The database at DATABASE_URL cannot be prepared', { cause });
  } finally {
    await pool.end();
  }
}
