import { createFakeHost } from '@/dev/fakes/host';
import { connect } from '../../contract/connect';

/** A real client on an in-process fake host. */
export function fakeClient(...options: Parameters<typeof createFakeHost>) {
  const fake = createFakeHost(...options);
  const clientWith = (token: string | null, overrides = {}) =>
    connect(fake.seed(overrides, token), fake.fetch);

  function open(spec: Parameters<typeof fake.pull>[0] = {}) {
    const seeded = fake.pull(spec);
    return { seeded, ref: { ...seeded.ref, hostId: fake.seed().host.id } };
  }

  /** Edits the replies whose request line matches. */
  const rewrite = (match: string | RegExp, edit: (json: never) => unknown, times?: number) =>
    fake.fail({ kind: 'rewrite', edit }, { match, times });

  return { fake, client: clientWith(fake.token), clientWith, open, rewrite };
}
