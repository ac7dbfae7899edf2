import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { PASSWORD } from '../logins';
import { waitFor } from './wait';

export const ADMIN = 'keeper';
const NOBODY = { uid: 65534, gid: 65534 };

const isInstalled = (process.env.PATH ?? '')
  .split(delimiter)
  .some((folder) => existsSync(join(folder, 'gitea')));

/** Whether suites that need Gitea should run. With `REQUIRE_SERVICES=1` they run, and fail, without it. */
export const hasGitea = isInstalled || process.env.REQUIRE_SERVICES === '1';

export interface ServerOptions {
  /** The address that the server writes into its links, when that is not where it listens. */
  publicUrl?: string;
  /** More lines for app.ini. */
  settings?: string;
}

const configOf = (port: number, rootUrl: string, databasePath: string) => `
RUN_MODE = prod
[server]
HTTP_ADDR = 127.0.0.1
HTTP_PORT = ${port}
ROOT_URL = ${rootUrl}/
ENABLE_GZIP = true
OFFLINE_MODE = true
DISABLE_SSH = true
[database]
DB_TYPE = sqlite3
PATH = ${databasePath}
SQLITE_JOURNAL_MODE = WAL
SQLITE_TIMEOUT = 20000
[security]
INSTALL_LOCK = true
[service]
AUTO_WATCH_NEW_REPOS = false
[cors]
ENABLED = true
MAX_AGE = 2h
HEADERS = Content-Type,User-Agent,Cache-Control,If-None-Match,Range
[actions]
ENABLED = true
[webhook]
ALLOWED_HOST_LIST = loopback
[picture]
DISABLE_GRAVATAR = true
[indexer]
ISSUE_INDEXER_TYPE = db
[queue]
TYPE = channel
[cron.update_checker]
ENABLED = false
[log]
LEVEL = Error
`;

async function findFreePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** An empty Gitea on loopback, with all of its data in a temporary folder. */
export async function launchServer({ publicUrl, settings = '' }: ServerOptions) {
  if (!isInstalled) throw new Error('This needs `gitea` on PATH.');
  const home = await mkdtemp(join(tmpdir(), 'pullfinch-gitea-'));
  const port = await findFreePort();
  const baseUrl = `http://127.0.0.1:${port}`;
  const databasePath = join(home, 'data/gitea.db');
  const config = join(home, 'app.ini');
  await writeFile(config, configOf(port, publicUrl ?? baseUrl, databasePath) + settings);

  // Gitea refuses to run as root.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) await Promise.all([home, config].map((path) => chown(path, NOBODY.uid, NOBODY.gid)));
  const env = {
    NODE_ENV: process.env.NODE_ENV,
    PATH: process.env.PATH,
    HOME: home,
    GITEA_WORK_DIR: home,
    USER: isRoot ? 'nobody' : userInfo().username,
  };
  const options = { cwd: home, env, ...(isRoot && NOBODY) };
  const run = (command: string) =>
    promisify(execFile)('gitea', ['-c', config, ...command.split(' ')], options);

  await run('migrate');
  const account = `--username ${ADMIN} --password ${PASSWORD} --email ${ADMIN}@example.test`;
  const { stdout } = await run(
    `admin user create --admin --must-change-password=false --access-token ${account}`,
  );

  const server = spawn('gitea', ['-c', config, 'web'], options);
  const exited = once(server, 'exit');
  const kill = () => server.kill('SIGKILL');
  process.once('exit', kill);
  let output = '';
  for (const stream of [server.stdout, server.stderr]) stream.on('data', (chunk) => (output += chunk));

  async function stop() {
    process.off('exit', kill);
    kill();
    await exited;
    await rm(home, { recursive: true, force: true, maxRetries: 5 });
  }

  try {
    await waitFor('Gitea to start', async () => {
      if (server.exitCode !== null) throw new Error(`Gitea stopped:\n${output}`);
      return (await fetch(`${baseUrl}/api/healthz`).catch(() => null))?.ok;
    });
  } catch (error) {
    await stop();
    throw error;
  }

  const adminToken = /\b[\da-f]{40}\b/.exec(stdout)?.[0] ?? '';
  return { baseUrl, adminToken, home, databasePath, logDirectory: join(home, 'data/actions_log'), stop };
}
