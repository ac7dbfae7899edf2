import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { Kysely, MysqlDialect, PostgresDialect, sql, SqliteDialect } from 'kysely';
import Database from 'libsql';
import { createPool as createMysqlPool } from 'mysql2';
import { createPool } from '@/server/shared/postgres';
import { createDatabase } from './database';
import { makeSecret } from './process';
import { seekableZstd } from './zstd';

export const HEAD = 'a1'.repeat(20);
const BLOCK_SIZE = 32 * 1024;

const ENGINES = {
  async SQLite(directory: string) {
    const file = join(directory, 'forgejo.db');
    const database = new Database(file);
    database.exec('pragma journal_mode = wal');
    return { url: `sqlite:${file}`, dialect: new SqliteDialect({ database }), blob: 'blob', drop() {} };
  },
  async PostgreSQL() {
    const { url, drop } = await createDatabase();
    return { url, dialect: new PostgresDialect({ pool: createPool(url) }), blob: 'bytea', drop };
  },
  async MySQL() {
    const server = createMysqlPool({ uri: process.env.TEST_MYSQL_URL }).promise();
    const name = `pullfinch_test_${makeSecret().slice(0, 12)}`;
    await server.query(`create database ${name} character set utf8mb4`);
    const url = Object.assign(new URL(process.env.TEST_MYSQL_URL!), { pathname: name }).href;
    const drop = () => server.query(`drop database ${name}`).finally(() => server.end());
    return { url, dialect: new MysqlDialect({ pool: createMysqlPool({ uri: url }) }), blob: 'blob', drop };
  },
};

interface JobFixture {
  /** Left out for a job that no runner has taken. */
  text?: string;
  place?: 'zstd' | 'plain' | 'database' | 'nowhere';
  filename?: string;
  isExpired?: boolean;
  steps?: { name: string; status: number; log_index: number; log_length: number }[];
}

export type Forge = Awaited<ReturnType<typeof createForge>>;

/** The Actions tables and log folder of a Forgejo server. */
export async function createForge(engine: keyof typeof ENGINES) {
  const directory = await mkdtemp(join(tmpdir(), 'pullfinch forge #'));
  const logDirectory = join(directory, 'actions_log');
  await mkdir(logDirectory);
  const { url, dialect, blob, drop } = await ENGINES[engine](directory);
  const db = new Kysely<Record<string, Record<string, unknown>>>({ dialect });

  const [int, text, flag] = ['bigint', 'varchar(255)', 'boolean'];
  const tables = {
    repository: { owner_name: text, lower_name: text },
    action_run: { repo_id: int, index: int, commit_sha: text, event_payload: 'text' },
    action_run_job: { run_id: int, task_id: int },
    action_task: { log_filename: text, log_in_storage: flag, log_expired: flag, log_length: int },
    action_task_step: { task_id: int, index: int, name: text, status: int, log_index: int, log_length: int },
    dbfs_meta: { full_path: text, file_size: int },
    dbfs_data: { meta_id: int, blob_offset: int, blob_data: blob },
  };
  for (const [table, columns] of Object.entries(tables)) {
    const definitions = Object.entries(columns).map(([name, type]) => sql`${sql.id(name)} ${sql.raw(type)}`);
    await sql`create table ${sql.id(table)} (id bigint primary key, ${sql.join(definitions)})`.execute(db);
  }

  // One counter for all tables, so that a run number, job id and task id never match by luck.
  let lastId = 100;
  let lastRunNumber = 0;
  async function insert(table: string, row: object) {
    const id = ++lastId;
    await db
      .insertInto(table)
      .values({ id, ...row })
      .execute();
    return id;
  }

  async function addTask({ text, place = 'zstd', isExpired = false, steps = [], ...job }: JobFixture) {
    if (text === undefined) return 0;
    const filename = job.filename ?? `acme/api/2c/${lastId}.log${place === 'plain' ? '' : '.zst'}`;
    const bytes = Buffer.from(text);
    if (place === 'database') {
      const meta_id = await insert('dbfs_meta', {
        full_path: `4:actions_log/${filename}`,
        file_size: bytes.length,
      });
      const padded = Buffer.concat([bytes, Buffer.from('written after the size was read')]);
      for (let at = 0; at < padded.length; at += BLOCK_SIZE) {
        await insert('dbfs_data', {
          meta_id,
          blob_offset: at,
          blob_data: padded.subarray(at, at + BLOCK_SIZE),
        });
      }
    } else if (place !== 'nowhere') {
      await mkdir(dirname(join(logDirectory, filename)), { recursive: true });
      await writeFile(join(logDirectory, filename), place === 'zstd' ? seekableZstd(bytes) : bytes);
    }
    const task_id = await insert('action_task', {
      log_filename: filename,
      log_in_storage: sql.lit(place !== 'database'),
      log_expired: sql.lit(isExpired),
      log_length: text.split('\n').length - 1,
    });
    for (const [index, step] of [...steps.entries()].reverse()) {
      await insert('action_task_step', { task_id, index, ...step });
    }
    return task_id;
  }

  return {
    db,
    directory,
    logDirectory,
    databaseUrl: url,

    /** Gives the route of the run's logs, which still needs `/jobs/POSITION`. */
    async addRun(jobs: JobFixture[], { repository = 'Acme/api', commit = HEAD, event = {} } = {}) {
      const [owner_name, lower_name] = repository.split('/');
      const index = ++lastRunNumber;
      const run_id = await insert('action_run', {
        repo_id: await insert('repository', { owner_name, lower_name }),
        index,
        commit_sha: commit,
        event_payload: JSON.stringify(event),
      });
      for (const job of jobs) await insert('action_run_job', { run_id, task_id: await addTask(job) });
      return `/v1/logs/${repository}/runs/${index}`;
    },

    async remove() {
      await db.destroy();
      await drop();
      await rm(directory, { recursive: true });
    },
  };
}

export function logText(lineCount: number) {
  const line = (index: number) =>
    `2026-03-04T05:06:07.0000000Z ✓ case ${index} took ${(index * 7919) % 997} ms\n`;
  return Array.from({ length: lineCount }, (_, index) => line(index)).join('');
}
