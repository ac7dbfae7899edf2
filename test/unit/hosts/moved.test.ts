import { expect, test } from 'vitest';
import { createFakeHost } from '@/dev/fakes/host';
import { connect, failureOfCall } from '../../contract/connect';

test.each(['github', 'gitea'] as const)(
  'a %s host that forwards to another address says so, and lists no stranger’s pull request',
  async (kind) => {
    const fake = createFakeHost(kind);
    fake.pull({ reviewers: [] });
    const client = connect(fake.seed({ baseUrl: 'http://old.example.test' }), async (url, init) =>
      url.startsWith(fake.baseUrl)
        ? fake.fetch(url, init)
        : Response.redirect(url.replace('http://old.example.test', fake.baseUrl), 301),
    );
    const moved = { kind: 'moved', origin: fake.baseUrl };
    expect(await failureOfCall(client.listInvolved())).toEqual(moved);
    expect(await failureOfCall(client.identify())).toEqual(moved);
  },
);
