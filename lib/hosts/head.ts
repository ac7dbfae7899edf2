import { failureOf, HostError } from '../http/failure';
import type { PullRequest } from '../model/pull';
import { PUSH_PAUSES_MS, readUntil } from './read';

type ReadPull = () => Promise<PullRequest>;

/** Just after a push, hosts refuse with whichever rule they check first. The head tells the real reason. */
export async function explainRefusal(
  error: unknown,
  pull: PullRequest,
  readPull: ReadPull,
): Promise<unknown> {
  const failure = failureOf(error);
  if (failure.kind !== 'refused') return error;
  const latest = await readPull().catch(() => pull);
  const hasMoved =
    latest.headSha !== pull.headSha || /^head (branch was modified|out of date)/i.test(failure.message);
  return hasMoved ? new HostError({ kind: 'headMoved', message: failure.message }) : error;
}

/** The host has accepted the write by now, so a read that fails is no failure of it. */
export async function awaitNewHead(pull: PullRequest, readPull: ReadPull): Promise<void> {
  await readUntil(readPull, ({ headSha }) => headSha !== pull.headSha, PUSH_PAUSES_MS).catch(() => null);
}
