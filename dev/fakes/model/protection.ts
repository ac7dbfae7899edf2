import { contextOf, stateOfAll } from './checks';
import type { FakePull } from './pull';

export type BrokenRule = 'checks' | 'approvals' | 'changesRequested' | 'behind';

/** The first required check that has not passed on the head, or has not reported. */
export const unmetCheckOf = ({ repo, checks }: FakePull): string | undefined =>
  repo.protection?.checks?.find((name) => {
    const results = checks.filter((check) => check.name === name || contextOf(check) === name);
    return results.length === 0 || stateOfAll(results) !== 'success';
  });

/** The first protection rule that stands in the way of a merge. Owners get no bypass. */
export function brokenRuleOf(pull: FakePull): BrokenRule | null {
  const { approvals = 0, upToDate } = pull.repo.protection ?? {};
  const verdicts = pull.standingVerdicts.filter(({ author }) => pull.repo.mayWrite(author));
  const approved = verdicts.filter(({ state }) => state === 'approved').length;
  if (unmetCheckOf(pull)) return 'checks';
  if (approved < approvals) return 'approvals';
  if (approvals > 0 && approved < verdicts.length) return 'changesRequested';
  return upToDate && pull.isBehind ? 'behind' : null;
}
