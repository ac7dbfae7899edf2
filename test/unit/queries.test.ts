import { expect, test, vi } from 'vitest';
import { createFakeHost } from '@/dev/fakes/host';
import { guestHost } from '@/lib/model/guest';
import { hostAt } from '@/lib/queries/browse';
import { hostQuery } from '@/lib/queries/host-query';
import { involvedRead, updateRows } from '@/lib/queries/involved';
import { createRuntime } from '@/lib/queries/runtime';
import { hosts } from '@/lib/storage/hosts';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('./storage/device-store')).device,
}));

test('a team that is asked again after my verdict and a push brings the row back', async () => {
  const fake = createFakeHost('github');
  const { host, token } = fake.seed();
  await hosts.set(host.id, host);
  const runtime = createRuntime({ fetch: fake.fetch, keychain: { get: async () => token } });
  fake.team('harbor/core', [fake.login]);
  const pull = fake.pull({ reviewers: ['harbor/core'] });
  const client = runtime.connections.of(host.id).client();
  const shown = await client.getPull({ ...pull.ref, hostId: host.id });
  await client.review(shown, { verdict: 'changes_requested', body: 'Not yet', comments: [] }, null);
  updateRows(runtime, shown, { reviewRequestedMe: false });

  pull.push({ 'fix.txt': 'fixed\n' });
  pull.request('harbor/core');
  const { pulls } = await runtime.queryClient.fetchQuery(hostQuery(runtime, involvedRead(host.id)));
  expect(pulls).toMatchObject([{ reviewRequestedMe: true }]);
});

test('Browse finds a saved plain HTTP host by an address without a scheme', async () => {
  const saved = guestHost('gitea', 'http://nas:3000');
  const runtime = createRuntime({ fetch: () => Promise.reject(new Error('No network')) });
  expect(await hostAt(runtime, 'nas:3000/harbor/dispatch', [saved])).toBe(saved);
});
