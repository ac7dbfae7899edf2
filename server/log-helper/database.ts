import { pathToFileURL } from 'node:url';
import {
  CompiledQuery,
  type DatabaseConnection,
  Kysely,
  MysqlDialect,
  PostgresDialect,
  SqliteDialect,
} from 'kysely';
import type { ForgeDatabase } from './schema';

const POOL_SIZE = 4;
const WAIT_LIMIT_MS = 5000;

/** Opens the git server's database so that it refuses writes. Only the driver in use is loaded. */
export async function openForgeDatabase(url: string): Promise<ForgeDatabase> {
  const open = url.startsWith('sqlite:') ? sqlite : url.startsWith('postgres') ? postgres : mysql;
  return new Kysely({ dialect: await open(url) });
}

async function sqlite(url: string) {
  const { default: Database } = await import('libsql');
  const file = pathToFileURL(url.replace(/^sqlite:(\/\/)?/, ''));
  return new SqliteDialect({
    database: async () => new Database(`${file.href}?mode=ro`, { timeout: WAIT_LIMIT_MS }),
  });
}

async function postgres(url: string) {
  const { createPool } = await import('../shared/postgres');
  return new PostgresDialect({
    pool: createPool(url, { max: POOL_SIZE }),
    onCreateConnection: running('set session characteristics as transaction read only'),
  });
}

async function mysql(uri: string) {
  const { createPool } = await import('mysql2');
  return new MysqlDialect({
    pool: createPool({ uri, connectionLimit: POOL_SIZE, connectTimeout: WAIT_LIMIT_MS }),
    onCreateConnection: running('set session transaction read only'),
  });
}

function running(statement: string) {
  return async (connection: DatabaseConnection) => {
    await connection.executeQuery(CompiledQuery.raw(statement));
  };
}
