import { expect, it } from 'vitest';
import { checkListSchema, ciStateOf, hasFailed } from '@/lib/model/check';
import { failureOfCall } from '../connect';
import type { Stage } from './stage';

export function testChecks(stage: Stage): void {
  it('finds one failure among 56 statuses, and counts only the latest word of each', async () => {
    const { seeded, pull } = await stage.open();
    const read = async () => checkListSchema.parse(await stage.client.listChecks(pull, pull.headSha)).checks;
    expect(ciStateOf(await read())).toBe('none');

    const url = 'https://ci.example.test/builds/7';
    await seeded.status('shard/0', { state: 'failure', url });
    for (let shard = 1; shard < 56; shard++) await seeded.status(`shard/${shard}`, { state: 'success' });
    const checks = await read();
    expect(checks).toHaveLength(56);
    expect(checks.filter(hasFailed)).toMatchObject([{ name: 'shard/0', webUrl: url, jobRef: null }]);

    await seeded.status('shard/0', { state: 'running' });
    expect(ciStateOf(await read())).toBe('pending');
    await seeded.status('shard/0', { state: 'success' });
    expect(ciStateOf(await read())).toBe('success');
  });

  it("knows a failed job of the host's own CI, and re-runs it where that is offered", async () => {
    const { client } = stage;
    const jobs = { test: [{ name: 'Test', log: 'boom', failed: true }] };
    const { repo, seeded, pull } = await stage.open({}, stage.isReal() ? { jobs } : {});
    await (stage.isReal()
      ? repo.runJobs()
      : seeded.check('test', { state: 'failure', log: 'boom', seconds: 42 }));

    const { checks, othersHidden } = await client.listChecks(pull, pull.headSha);
    expect(othersHidden).toBe(false);
    expect(checks).toMatchObject([
      {
        name: expect.stringContaining('test'),
        conclusion: 'failure',
        seconds: expect.any(Number),
        jobRef: expect.any(String),
      },
    ]);
    expect(checks[0].webUrl).toContain(`${stage.server.baseUrl}/${pull.owner}/${pull.repo}/actions/runs/`);
    expect(await client.listAnnotations(pull, checks[0])).toHaveLength(checks[0].annotationCount);

    const failure = await failureOfCall(client.rerunFailed(pull, checks));
    expect(failure === null).toBe(client.can.rerunJobs);
    expect((await client.listChecks(pull, pull.headSha)).checks.some(hasFailed)).toBe(!client.can.rerunJobs);
  });
}
