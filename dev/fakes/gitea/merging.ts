import { MERGE_METHODS, type MergeMethod } from '../../../lib/model/host';
import { brokenRuleOf, type BrokenRule } from '../model/protection';
import type { FakePull } from '../model/pull';
import type { Login } from '../model/records';
import { pullOf, refuse, routes } from '../wire';

const RULE_MESSAGES: Record<BrokenRule, string> = {
  checks: 'Not all required status checks successful',
  approvals: 'Does not have enough approvals',
  changesRequested: 'There are requested changes',
  behind: 'The head branch is behind the base branch',
};

/** The snake-case spellings of the title and message are silently dropped. */
interface MergeBody {
  Do?: MergeMethod;
  MergeTitleField?: string;
  MergeMessageField?: string;
  head_commit_id?: string;
  delete_branch_after_merge?: boolean;
}

function checkMerge(pull: FakePull, login: Login, method: MergeMethod, sha = pull.headSha): void {
  if (!MERGE_METHODS.includes(method)) refuse(422, '[Do]: In');
  if (pull.merged) refuse(405, 'The PR is already merged');
  if (pull.state === 'closed') refuse(404, 'not found');
  if (!pull.repo.mayWrite(login)) refuse(405, 'User not allowed to merge PR');
  if (pull.draft) refuse(405, 'Work in progress PRs cannot be merged');
  if (pull.hasConflict || pull.isChecking) refuse(405, 'Please try again later');
  const rule = brokenRuleOf(pull);
  if (rule) refuse(405, RULE_MESSAGES[rule]);
  if (!pull.repo.methods.includes(method)) {
    refuse(405, `${method} is not allowed an allowed merge style for this repository`);
  }
  if (sha !== pull.headSha) refuse(409, 'head out of date');
}

export const mergeRoutes = routes()
  .post('/pulls/:number/merge', async (c) => {
    const pull = pullOf(c);
    const { login } = c.env;
    const sent = await c.req.json<MergeBody>();
    const method = sent.Do ?? refuse(422, '[Do]: Required');
    checkMerge(pull, login, method, sent.head_commit_id);
    pull.merge(login, { method, title: sent.MergeTitleField, message: sent.MergeMessageField });
    if ((sent.delete_branch_after_merge ?? pull.repo.deletesBranches) && !pull.fork) pull.deleteBranch(login);
    return c.body(null, 200);
  })
  .post('/pulls/:number/update', (c) => {
    const pull = pullOf(c);
    if (pull.state !== 'open') refuse(422, '');
    if (!pull.repo.mayWrite(c.env.login)) return c.body(null, 403);
    if (pull.hasConflict) refuse(409, 'merge failed because of conflict');
    if (!pull.isBehind) refuse(500, '');
    pull.updateBranch(c.env.login);
    return c.body(null, 200);
  });
