import { beforeEach, expect, test, vi } from 'vitest';
import { createGate } from '@/lib/connections/gate';
import { healthOf, healthStore } from '@/lib/connections/health';
import { HostError } from '@/lib/http/failure';

beforeEach(() => healthStore.setState({}, true));

function gateOver(answer) {
  const edge = vi.fn(async (request) => {
    const { failure, headers = {} } = (await answer(request)) ?? {};
    if (failure) throw new HostError(failure);
    return { status: 200, headers };
  });
  const gate = createGate('host', edge, 1);
  const send = (url, more = {}, priority = 'tap') =>
    gate.send({ url, ...more }, priority).then(
      () => 'ok',
      (error) => error.failure.kind,
    );
  return { gate, send, asked: () => edge.mock.calls.map(([{ url }]) => url) };
}

test('a tap overtakes waiting rows and reading ahead', async () => {
  const { send, asked } = gateOver(() => {});
  await Promise.all([send('/first'), send('/ahead', {}, 'ahead'), send('/row', {}, 'row'), send('/tap')]);
  expect(asked()).toEqual(['/first', '/tap', '/row', '/ahead']);
});

test('a spent search quota stops searches and nothing else', async () => {
  const failure = { kind: 'rateLimited', quota: 'search', resetAt: Date.now() + 600_000 };
  const { send, asked } = gateOver(({ quota }) => quota && { failure });
  await send('/search', { quota: 'search' });
  expect(await send('/search-again', { quota: 'search' })).toBe('rateLimited');
  expect(await send('/review', { method: 'POST' })).toBe('ok');
  expect(asked()).toEqual(['/search', '/review']);
});

test('a 401 stops what is waiting', async () => {
  const { send, asked } = gateOver(() => ({ failure: { kind: 'unauthorized' } }));
  expect(await Promise.all([send('/a'), send('/b')])).toEqual(['unauthorized', 'unauthorized']);
  expect(asked()).toEqual(['/a']);
});

test('a timeout ends what waited behind it, and the next answer ends the outage', async () => {
  const { send, asked } = gateOver(
    ({ url }) => url === '/a' && { failure: { kind: 'unreachable', timedOut: true } },
  );
  await Promise.all([send('/a'), send('/b')]);
  expect(healthOf('host').outage.kind).toBe('unreachable');
  await send('/c');
  expect(healthOf('host').outage).toBeNull();
  expect(asked()).toEqual(['/a', '/c']);
});

test('a log store that is down leaves the host writable', async () => {
  const { send } = gateOver(() => ({ failure: { kind: 'unreachable', elsewhere: true } }));
  expect(await send('/log')).toBe('unreachable');
  expect(healthOf('host').outage).toBeNull();
});

test.each([
  [4000, ['tap', 'row', 'ahead']],
  [1000, ['tap', 'row']],
  [50, ['tap']],
])('with %i of 5,000 requests left, %j may spend', async (remaining, allowed) => {
  const headers = {
    'x-ratelimit-limit': '5000',
    'x-ratelimit-remaining': `${remaining}`,
    'x-ratelimit-reset': '9999999999',
  };
  const { gate, send } = gateOver(() => ({ headers }));
  await send('/a');
  expect(['tap', 'row', 'ahead'].filter(gate.canSpend)).toEqual(allowed);
});
