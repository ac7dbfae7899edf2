import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { ADMIN, hasGitea } from '@/dev/gitea/server';
import { type RealGitea, startGitea } from '@/dev/gitea/start';
import { hasPostgres } from './support/database';
import { iphone, register } from './support/devices';
import { eventually } from './support/eventually';
import { startLogStack, stepsOf } from './support/log-stack';
import { startRelayStack } from './support/relay-stack';

describe.skipIf(!hasGitea)('the services beside a real Gitea', () => {
  let gitea: RealGitea;

  beforeAll(async () => {
    gitea = await startGitea();
  });

  afterAll(() => gitea?.close());

  it('serves the log and steps of the job that a status link names', async () => {
    const output = Array.from({ length: 12_000 }, (_, index) => `✓ case ${index}\n`).join('');
    const jobs = {
      lint: [{ name: 'Lint', log: 'clean' }],
      test: [
        { name: 'Install', log: 'installed' },
        { name: 'Test', log: output, failed: true },
      ],
    };
    // Jobs left waiting elsewhere make run numbers, job ids and task ids differ.
    await (await gitea.repo('Acme/other', { jobs })).pull();
    const repo = await gitea.repo('Acme/Builds', { private: true, jobs });
    const { headSha } = await repo.pull();
    const stack = await startLogStack({
      databaseUrl: `sqlite:${gitea.databasePath}`,
      logDirectory: gitea.logDirectory,
    });
    onTestFinished(() => stack.stop());
    await repo.runJobs();

    const { statuses } = await gitea.api<{ statuses: { status: string; target_url: string }[] }>(
      gitea.login,
      'GET',
      `/repos/Acme/Builds/commits/${headSha}/status`,
    );
    const link = statuses.find(({ status }) => status === 'failure')!.target_url;
    const reply = await fetch(`${stack.url}/v1/logs${link.replace('/actions/', '/')}?sha=${headSha}`, {
      headers: { Authorization: `Bearer ${stack.key}` },
    });
    expect((await reply.text()).replace(/^\S+Z /gm, '')).toBe(`installed\n${output}`);
    expect(stepsOf(reply)).toEqual([
      { name: 'Install', status: 'success', firstLine: 0, lineCount: 1 },
      { name: 'Test', status: 'failure', firstLine: 1, lineCount: 12_000 },
    ]);
  });

  it.skipIf(!hasPostgres).each(['json', 'form'])('pushes for its %s webhook', async (contentType) => {
    const stack = await startRelayStack();
    onTestFinished(() => stack.stop());
    await register(stack.url, stack.key, iphone());
    const repo = await gitea.repo(`Acme/${contentType}`);
    await gitea.api(ADMIN, 'POST', `/repos/Acme/${contentType}/hooks`, {
      type: 'gitea',
      active: true,
      events: ['pull_request'],
      config: { url: stack.webhookUrl, secret: stack.webhookSecret, content_type: contentType },
    });
    await repo.pull({ title: 'Prüfe a+b & <c>' });

    const data = { host: gitea.baseUrl, owner: 'Acme', repo: contentType, number: 1 };
    await eventually(() => expect(stack.apns.pushes).toMatchObject([{ text: 'Prüfe a+b & <c>', data }]));
  });
});
