import { expect, it } from 'vitest';
import { drivers } from '@/lib/hosts/drivers';
import { failureOfCall } from '../connect';
import type { Stage } from './stage';

export function testAccess(stage: Stage): void {
  it('names the user of a token with the smallest scopes', async () => {
    expect(await stage.client.identify()).toEqual({
      login: stage.server.login,
      product: expect.stringMatching(/^(GitHub|Gitea 1\.25|Forgejo \d+\.\d)/),
      missingScopes: [],
      publicUrl: null,
    });
  });

  it('reaches the host without a token, read-only', async () => {
    const guest = stage.clientWith(null);
    expect(await guest.identify()).toMatchObject({ login: null, missingScopes: [] });
    expect(await failureOfCall(guest.ping())).toBeNull();
    expect(guest.can).toMatchObject({ write: false, commentOnLines: false, rerunJobs: false });
  });

  it('refuses a wrong token', async () => {
    expect(await failureOfCall(stage.clientWith('not-a-token').identify())).toEqual({ kind: 'unauthorized' });
  });

  it('names the scopes that a token lacks although it signs in', async () => {
    const needed = drivers[stage.server.seed().host.kind].scopes.filter((scope) => scope !== 'read:user');
    const token = await stage.server.addToken({ scopes: ['read:user', 'read:issue', 'read:repository'] });
    expect(await stage.clientWith(token).identify()).toMatchObject({
      login: stage.server.login,
      missingScopes: needed,
    });
  });

  it('keeps a private repository from guests, and still reads and writes it after a rename', async () => {
    const { repo, ref } = await stage.open({}, { private: true });
    expect(await failureOfCall(stage.clientWith(null).getPull(ref))).toMatchObject({
      kind: 'refused',
      status: 404,
    });
    await repo.rename(`${ref.owner}/${ref.repo}-renamed`);

    const pull = await stage.client.getPull(ref);
    expect(pull).toMatchObject(ref);
    expect(await stage.client.listFiles(pull)).toHaveLength(1);
    await stage.client.comment(ref, 'Still here');
    await stage.client.review(pull, { verdict: 'approved', body: 'And approved', comments: [] }, null);
    const written = (await stage.client.listThread(ref)).filter(({ type }) => type !== 'event');
    expect(written).toMatchObject([{ body: 'Still here' }, { body: 'And approved' }]);
  });

  it("loads the host's own images and no one else's", async () => {
    const { client, server } = stage;
    const own = `${server.baseUrl}/attachments/a.png`;
    expect(client.ownImageUrl(own)).toBe(own);
    for (const other of [
      'https://images.example.test/a.png',
      '//images.example.test/a.png',
      'file:///a.png',
    ]) {
      expect(client.ownImageUrl(other)).toBeNull();
      expect(
        await client.signImageUrl(stage.refOf({ ref: { owner: 'a', repo: 'b', number: 1 } }), other),
      ).toBeNull();
    }
  });
}
