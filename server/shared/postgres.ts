import { Pool, type PoolConfig, TypeOverrides, types } from 'pg';
import { log, reasonOf } from './log';

// Gitea and Forgejo wait 5 seconds for a webhook's answer.
const WAIT_LIMIT_MS = 4000;

/** A pool that fails quickly while the server is away, and connects again when it is back. */
export function createPool(connectionString: string, options: PoolConfig = {}) {
  // Our bigints are ids and sizes, far below 2^53.
  const parsers = new TypeOverrides();
  parsers.setTypeParser(types.builtins.INT8, Number);

  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: WAIT_LIMIT_MS,
    query_timeout: WAIT_LIMIT_MS,
    keepAlive: true,
    types: parsers,
    ...options,
  });
  // An 'error' event that nobody hears ends the process. The pool repeats those of its idle clients.
  pool.on('error', () => {});
  pool.on('connect', (client) =>
    client.on('error', (error) => log.warn('A database connection was lost', { reason: reasonOf(error) })),
  );
  return pool;
}
