import { expect, it } from 'vitest';
import { DEMO_HOSTS } from '@/dev/demo/hosts';
import { createFakeHost } from '@/dev/fakes/host';
import { drivers } from '@/lib/hosts/drivers';
import { createLogSource } from '@/lib/hosts/log-source';
import { createReplyMemory } from '@/lib/hosts/memory';
import { createHttpEdge } from '@/lib/http/edge';
import { locateFailure } from '@/lib/logs/failure';
import { hasFailed } from '@/lib/model/check';
import { mergeBlockersOf } from '@/lib/model/merge';

const hosts = DEMO_HOSTS.map(({ kind, saved, fill }) => {
  const fake = createFakeHost(kind);
  fill(fake);
  const { host, token } = fake.seed(saved);
  const send = createHttpEdge({ baseUrl: fake.apiUrl, fetch: fake.fetch, readSecret: async () => token });
  const parts = { host, send, memory: createReplyMemory() };
  return { fake, host, client: drivers[host.kind].createClient(parts), logs: createLogSource(parts, null) };
});

async function open(fullName: string, number: number) {
  const { host, client, logs } = hosts.find(({ fake }) => fake.findRepo(fullName))!;
  const [owner, repo] = fullName.split('/');
  return { client, logs, pull: await client.getPull({ hostId: host.id, owner, repo, number }) };
}

it.each(hosts)('$host.displayName has pull requests to review, each with a diff', async ({ client }) => {
  const { pulls } = await client.listInvolved();
  expect(pulls.some(({ reviewRequestedMe }) => reviewRequestedMe)).toBe(true);
  for (const ref of pulls) expect(await client.listFiles(await client.getPull(ref))).not.toEqual([]);
});

it.each([
  ['harbor/dispatch', 482, []],
  ['harbor/console', 2286, ['behind']],
  ['harbor/ledger', 918, ['checks', 'approvals']],
  ['tidepool/reader', 1187, ['conflict']],
  ['infra/backups', 12, ['draft']],
])('%s %i is blocked by %j', async (repo, number, expected) => {
  const { client, pull } = await open(repo, number);
  const blockers = mergeBlockersOf(pull, await client.getMergeRules(pull), await client.listReviews(pull));
  expect(blockers.map(({ kind }) => kind)).toEqual(expected);
});

it.each([
  ['infra/dns', 37, /resolves the mail host|toBe/],
  ['harbor/ledger', 918, /add up to -99|TestSplitRefund/],
  ['harbor/tariffs', 77, /18450 == 18540/],
])('the log of %s %i has a likely cause', async (repo, number, cause) => {
  const { client, logs, pull } = await open(repo, number);
  const { checks } = await client.listChecks(pull, pull.headSha);
  const result = await logs.read(pull, pull.headSha, checks.find(hasFailed)!);
  const text = result.kind === 'log' ? result.text : '';
  expect(text.split('\n')[locateFailure(text).causeLine!]).toMatch(cause);
});
