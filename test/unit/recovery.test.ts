import { QueryObserver } from '@tanstack/react-query';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createFakeHost } from '@/dev/fakes/host';
import { healthOf, healthStore } from '@/lib/connections/health';
import { hostQuery } from '@/lib/queries/host-query';
import { threadRead } from '@/lib/queries/pull-reads';
import { watchForRecovery } from '@/lib/queries/recovery';
import { createRuntime } from '@/lib/queries/runtime';
import { hosts } from '@/lib/storage/hosts';

vi.mock('@react-native-async-storage/async-storage', async () => ({
  default: (await import('./storage/device-store')).device,
}));

beforeEach(() => {
  healthStore.setState({}, true);
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
});
afterEach(() => vi.useRealTimers());

/** Mounts a thread query whose first request fails with a network error. Later requests succeed. */
async function createFailedQuery() {
  const fake = createFakeHost('github');
  const { host, token } = fake.seed();
  await hosts.set(host.id, host);
  const fetch = vi.fn(fake.fetch).mockRejectedValueOnce(new TypeError('fetch failed'));
  const runtime = createRuntime({ fetch, keychain: { get: async () => token } });
  const query = hostQuery(runtime, threadRead({ ...fake.pull({}).ref, hostId: host.id }));
  const observer = new QueryObserver(runtime.queryClient, query);
  onTestFinished(observer.subscribe(() => {}));
  await vi.waitFor(() => expect(observer.getCurrentResult().status).toBe('error'));
  return { runtime, host, observer };
}

test('refetches a failed query after another request has cleared the outage', async () => {
  const { runtime, host, observer } = await createFailedQuery();
  await runtime.connections.of(host.id).client().ping();
  expect(healthOf(host.id).outage).toBeNull();

  onTestFinished(watchForRecovery(runtime));
  vi.advanceTimersToNextTimer();
  await vi.waitFor(() => expect(observer.getCurrentResult().status).toBe('success'), { timeout: 10_000 });
});
