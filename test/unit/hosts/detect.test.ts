import { expect, it } from 'vitest';
import { createFakeHost, type FakeHost } from '@/dev/fakes/host';
import { detectKind } from '@/lib/hosts/detect';
import { createHttpEdge } from '@/lib/http/edge';

const detect = ({ baseUrl, fetch }: FakeHost) =>
  detectKind(baseUrl, createHttpEdge({ baseUrl, fetch, readSecret: async () => null }));

it.each([
  ['github', {}, 'github'],
  ['gitea', { subPath: '/git' }, 'gitea'],
  ['forgejo', { requireSignIn: true }, 'gitea'],
] as const)('knows %s with %j', async (kind, options, detected) => {
  expect(await detect(createFakeHost(kind, options))).toBe(detected);
});

it('knows github.com without asking', async () => {
  const fake = createFakeHost('github', { baseUrl: 'https://github.com' });
  expect([await detect(fake), fake.requests]).toEqual(['github', []]);
});

it.each(['notJson', 'drop'] as const)('knows nothing of a server that answers with %s', async (kind) => {
  const fake = createFakeHost('gitea');
  fake.fail({ kind });
  expect(await detect(fake)).toBeNull();
});
