import { failureOf, isRefusal } from '../http/failure';

export const PUSH_PROBLEMS = [
  'noDeviceToken',
  'keyLost',
  'badKey',
  'unreachable',
  'certificate',
  'notRelay',
  'refused',
] as const;
export type PushProblem = (typeof PUSH_PROBLEMS)[number];

/** Why a call to the relay failed, in terms that outlast a change of language. */
export function problemOf(error: unknown): PushProblem {
  const { kind } = failureOf(error);
  if (kind === 'unreachable' || kind === 'certificate') return kind;
  if (kind === 'unauthorized') return 'badKey';
  if (kind === 'tokenLost') return 'keyLost';
  return kind === 'badReply' || isRefusal(error, 404, 405) ? 'notRelay' : 'refused';
}
