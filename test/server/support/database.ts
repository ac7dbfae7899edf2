import { randomBytes } from 'node:crypto';
import { Client } from 'pg';

const serverUrl = process.env.TEST_DATABASE_URL;

if (!serverUrl && process.env.REQUIRE_SERVICES === '1') {
  throw new Error('REQUIRE_SERVICES is set, but TEST_DATABASE_URL is not.');
}

export const hasPostgres = Boolean(serverUrl);

async function queryOnce(connectionString: string, text: string, values?: unknown[]) {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database of its own on the server at `TEST_DATABASE_URL`. */
export async function createDatabase() {
  if (!serverUrl) throw new Error('Set TEST_DATABASE_URL to a PostgreSQL role that may create databases.');
  const name = `pullfinch_test_${randomBytes(6).toString('hex')}`;
  await queryOnce(serverUrl, `create database ${name} template template0 encoding 'UTF8'`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return {
    url,
    query: (text: string, values?: unknown[]) => queryOnce(url, text, values),
    drop: () => queryOnce(serverUrl, `drop database ${name} with (force)`),
  };
}
