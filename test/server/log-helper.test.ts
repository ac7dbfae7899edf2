import { readFile, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { openForgeDatabase } from '@/server/log-helper/database';
import { hasPostgres } from './support/database';
import { createForge, type Forge, HEAD, logText } from './support/forge';
import { stepsOf } from './support/log-stack';
import { type Env, makeSecret, type ServerProcess, startService } from './support/process';

const ENGINES = [
  { engine: 'SQLite', isAvailable: true },
  { engine: 'PostgreSQL', isAvailable: hasPostgres },
  { engine: 'MySQL', isAvailable: Boolean(process.env.TEST_MYSQL_URL) },
] as const;

const SECRET = makeSecret();
const LONG_LOG = logText(12_000);

function startHelper(forge: Forge, env: Env = {}) {
  return startService('log-helper', {
    DATABASE_URL: forge.databaseUrl,
    LOG_DIRECTORY: forge.logDirectory,
    LOG_HELPER_SECRET: SECRET,
    ...env,
  });
}

for (const { engine, isAvailable } of ENGINES) {
  describe.skipIf(!isAvailable)(`the log helper on ${engine}`, () => {
    let forge: Forge;
    let helper: ServerProcess;

    const get = (path: string, secret = SECRET) =>
      fetch(helper.url + path, { headers: { Authorization: `Bearer ${secret}` } });

    async function refusal(path: string, secret?: string) {
      const reply = await get(path, secret);
      return [reply.status, (await reply.json()).code];
    }

    beforeAll(async () => {
      forge = await createForge(engine);
      await forge.addRun([{ text: 'kept in a bucket\n', place: 'nowhere' }]);
      helper = await startHelper(forge);
    });

    afterAll(async () => {
      const exitCode = await helper?.stop();
      await forge?.remove();
      expect(exitCode).toBe(0);
    });

    it('listens on loopback and reports its health', async () => {
      expect(helper.output()).toContain('"address":"127.0.0.1"');
      expect((await fetch(`${helper.url}/health`)).status).toBe(200);
    });

    it.each(['zstd', 'plain', 'database'] as const)('serves a whole %s log, long or empty', async (place) => {
      const run = await forge.addRun([
        { text: LONG_LOG, place },
        { text: '', place },
      ]);
      expect(await (await get(`${run}/jobs/0?sha=${HEAD}`)).text()).toBe(LONG_LOG);
      expect(await (await get(`${run}/jobs/1?sha=${HEAD}`)).text()).toBe('');
    });

    it('finds a job by run number and position, whatever the case of the names', async () => {
      const run = await forge.addRun([{ text: 'lint\n' }, {}, { text: 'test\n' }]);
      expect(await (await get(`${run.replace('Acme/api', 'aCME/API')}/jobs/2`)).text()).toBe('test\n');
    });

    it('gives the range of each step', async () => {
      const steps = [
        { name: 'Auschecken ✓', status: 1, log_index: 0, log_length: 2 },
        { name: 'npm test\r\nX-Other: 1', status: 2, log_index: 2, log_length: 3 },
        { name: 'Upload', status: 4, log_index: 5, log_length: 0 },
        { name: 'Report', status: 7, log_index: 5, log_length: 0 },
      ];
      const run = await forge.addRun([{ text: logText(5), steps }]);
      expect(stepsOf(await get(`${run}/jobs/0`))).toEqual([
        { name: 'Auschecken ✓', status: 'success', firstLine: 0, lineCount: 2 },
        { name: 'npm test\r\nX-Other: 1', status: 'failure', firstLine: 2, lineCount: 3 },
        { name: 'Upload', status: 'skipped', firstLine: 5, lineCount: 0 },
        { name: 'Report', status: 'other', firstLine: 5, lineCount: 0 },
      ]);
    });

    it('keeps the failed step of a list too long for a header', async () => {
      const steps = Array.from({ length: 60 }, (_, index) => ({
        name: `Step ${index}`,
        status: index < 50 ? 1 : 2,
        log_index: index,
        log_length: 1,
      }));
      const run = await forge.addRun([{ text: logText(60), steps }]);
      expect(stepsOf(await get(`${run}/jobs/0`))).toEqual([
        { name: 'Step 50', status: 'failure', firstLine: 50, lineCount: 1 },
      ]);
    });

    it("never serves another commit's or another repository's run", async () => {
      const run = await forge.addRun([{ text: 'ok\n' }]);
      expect(await refusal(`${run}/jobs/0?sha=${'b2'.repeat(20)}`)).toEqual([404, 'no_such_job']);
      expect(await refusal(`${run.replace('/api/', '/web/')}/jobs/0`)).toEqual([404, 'no_such_job']);
    });

    it("serves a pull_request_target run under the pull request's head", async () => {
      const event = { pull_request: { head: { sha: HEAD } } };
      const run = await forge.addRun([{ text: 'ok\n' }], { commit: 'b2'.repeat(20), event });
      expect(await (await get(`${run}/jobs/0?sha=${HEAD}`)).text()).toBe('ok\n');
    });

    it('tells a waiting job, an expired log, object storage and a missing job apart', async () => {
      const run = await forge.addRun([
        {},
        { text: 'old\n', isExpired: true },
        { text: 'far\n', place: 'nowhere' },
      ]);
      expect(await refusal(`${run}/jobs/0`)).toEqual([409, 'not_started']);
      expect(await refusal(`${run}/jobs/1`)).toEqual([410, 'expired']);
      expect(await refusal(`${run}/jobs/2`)).toEqual([501, 'object_storage']);
      expect(await refusal(`${run}/jobs/3`)).toEqual([404, 'no_such_job']);
    });

    it('warns at start-up when stored logs are not in its folder', () => {
      expect(helper.output()).toMatch(/"level":"warn".*object storage/);
    });

    it('refuses a wrong or missing secret', async () => {
      const run = await forge.addRun([{ text: 'private\n' }]);
      expect(await refusal(`${run}/jobs/0`, makeSecret())).toEqual([401, 'bad_key']);
      expect((await fetch(`${helper.url}${run}/jobs/0`)).status).toBe(401);
    });

    it('refuses a stored name that leaves the log folder', async () => {
      const outside = join(forge.directory, 'actions_log.ini');
      await writeFile(outside, 'not a log');
      await symlink(outside, join(forge.logDirectory, 'link.log'));
      await symlink(forge.directory, join(forge.logDirectory, 'up'));
      for (const filename of [
        '../actions_log.ini',
        outside,
        'link.log',
        'up/actions_log.ini',
        '../absent',
        '',
      ]) {
        const run = await forge.addRun([{ text: '', place: 'nowhere', filename }]);
        expect(await refusal(`${run}/jobs/0`), filename).toEqual([422, 'unsafe_path']);
      }
    });

    it('never passes off part of a damaged log as the whole', async () => {
      const run = await forge.addRun([
        { text: LONG_LOG, filename: 'cut.log.zst' },
        { text: LONG_LOG, filename: 'garbage.log.zst' },
        { text: LONG_LOG, place: 'database' },
      ]);
      const cut = join(forge.logDirectory, 'cut.log.zst');
      await writeFile(cut, (await readFile(cut)).subarray(0, -2000));
      await writeFile(join(forge.logDirectory, 'garbage.log.zst'), 'this was never compressed at all');
      await forge.db
        .deleteFrom('dbfs_data')
        .where('blob_offset', '=', 10 * 32_768)
        .execute();

      const read = async (position: number) => (await get(`${run}/jobs/${position}`)).text();
      await expect(read(0)).rejects.toThrow();
      expect(await refusal(`${run}/jobs/1`)).toEqual([500, 'internal']);
      await expect(read(2)).rejects.toThrow();
    });

    it('cannot write to the database', async () => {
      const db = await openForgeDatabase(forge.databaseUrl);
      onTestFinished(() => db.destroy());
      await expect(db.deleteFrom('repository').execute()).rejects.toThrow(/read.?only/i);
    });

    it('refuses to start on a schema that lacks a column, and names it', async () => {
      const changed = await createForge(engine);
      onTestFinished(() => changed.remove());
      await changed.db.schema.alterTable('action_task').dropColumn('log_expired').execute();
      await expect(startHelper(changed)).rejects.toThrow(/exited with 1.*read, action_task\.log_expired:/s);
    });
  });
}

describe('starting the log helper', () => {
  it.each([
    { env: { LOG_HELPER_SECRET: '' }, message: 'LOG_HELPER_SECRET: is not set' },
    { env: { LOG_DIRECTORY: 'no-such-folder' }, message: 'LOG_DIRECTORY is not a readable folder' },
    { env: { DATABASE_URL: 'sqlite:no-such-file.db' }, message: 'DATABASE_URL cannot be opened' },
  ])('fails with $message', async ({ env, message }) => {
    const forge = await createForge('SQLite');
    onTestFinished(() => forge.remove());
    await expect(startHelper(forge, env)).rejects.toThrow(message);
  });
});
