import { afterAll, beforeAll, beforeEach } from 'vitest';
import type { RealGitea } from '@/dev/gitea/start';
import type { HostClient } from '@/lib/hosts/client';
import { connect } from '../connect';

/** A fake is seeded by the same calls as the real Gitea, but for the few behind `isReal`. */
export type StartServer = () => Promise<RealGitea>;

type Seeded = { ref: { owner: string; repo: string; number: number } };

export const numberedLines = (count: number, changes: Record<number, string> = {}): string =>
  Array.from({ length: count }, (_, index) => `${changes[index + 1] ?? `line ${index + 1}`}\n`).join('');

export type Stage = ReturnType<typeof setStage>;

/** One server for the whole suite, and a new client for each test. */
export function setStage(start: StartServer) {
  let repoCount = 0;
  const stage = {
    server: {} as RealGitea,
    client: {} as HostClient,
    isReal: () => 'databasePath' in stage.server,
    clientWith: (token: string | null, overrides = {}) => connect(stage.server.seed(overrides, token)),
    newRepo: async (spec = {}) =>
      stage.server.repo(`harbor/case-${++repoCount}`, { access: 'write', watched: false, ...spec }),
    refOf: ({ ref }: Seeded) => ({ ...ref, hostId: stage.server.seed().host.id }),
    read: (seeded: Seeded) => stage.client.getPull(stage.refOf(seeded)),
    /** A pull request in a repository of its own. */
    async open(pullSpec = {}, repoSpec = {}) {
      const repo = await stage.newRepo(repoSpec);
      const seeded = await repo.pull({ files: { 'notes.txt': 'A note\n' }, ...pullSpec });
      if (stage.isReal()) await seeded.whenMergeable();
      return { repo, seeded, ref: stage.refOf(seeded), pull: await stage.read(seeded) };
    },
  };
  beforeAll(async () => {
    stage.server = await start();
  });
  beforeEach(() => {
    stage.client = connect(stage.server.seed());
  });
  afterAll(() => stage.server.close());
  return stage;
}

/** For what a real server does in the background. */
export const EVENTUALLY = { timeout: 30_000, interval: 200 };
