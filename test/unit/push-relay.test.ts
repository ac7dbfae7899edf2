import { expect, test, vi } from 'vitest';
import { createHttpsRelay } from '@/lib/push/https-relay';
import { problemOf } from '@/lib/push/problem';

const RELAY = 'https://relay.example/push';
const DEVICE = { platform: 'ios', token: 'ab'.repeat(32) } as const;
const accepted = async () => new Response(null, { status: 204 });

test('registers and unregisters with the key as a bearer token', async () => {
  const fetch = vi.fn(accepted);
  await createHttpsRelay(fetch).register(RELAY, DEVICE, 'key');
  await createHttpsRelay(fetch).unregister(RELAY, DEVICE, 'key');
  const sent = fetch.mock.calls.map(([url, { method, headers, body }]) => [
    `${method} ${url}`,
    new Headers(headers).get('authorization'),
    JSON.parse(body),
  ]);
  expect(sent).toEqual([
    [`PUT ${RELAY}/v1/devices`, 'Bearer key', DEVICE],
    [`DELETE ${RELAY}/v1/devices`, 'Bearer key', DEVICE],
  ]);
});

test('uses plain HTTP on a private network only', async () => {
  const fetch = vi.fn(accepted);
  await expect(createHttpsRelay(fetch).register('http://relay.example', DEVICE, 'key')).rejects.toThrow();
  expect(fetch).not.toHaveBeenCalled();
  await createHttpsRelay(fetch).register('http://192.168.1.9:8080', DEVICE, 'key');
  expect(fetch).toHaveBeenCalledOnce();
});

test.each([
  [200, 'notRelay'],
  [404, 'notRelay'],
  [401, 'badKey'],
  [503, 'refused'],
])('takes an answer of %i as %s', async (status, problem) => {
  const relay = createHttpsRelay(async () => new Response('<html></html>', { status }));
  expect(await relay.register(RELAY, DEVICE, 'key').catch(problemOf)).toBe(problem);
});
