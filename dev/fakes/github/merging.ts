import { MERGE_METHODS, type MergeMethod } from '../../../lib/model/host';
import { brokenRuleOf, unmetCheckOf, type BrokenRule } from '../model/protection';
import type { FakePull } from '../model/pull';
import { notFound, pullOf, refuse, routes, type Call } from '../wire';

const METHOD_NAMES = { merge: 'Merge commits', squash: 'Squash merges', rebase: 'Rebase merges' };

const RULE_MESSAGES: Record<BrokenRule, (pull: FakePull) => string> = {
  checks: (pull) => `Required status check "${unmetCheckOf(pull)}" is expected.`,
  approvals: ({ repo }) =>
    `At least ${repo.protection?.approvals} approving review is required by reviewers with write access.`,
  changesRequested: () => '1 review requesting changes by reviewers with write access.',
  behind: () => 'Head branch is out of date. Review and try the merge again.',
};

interface MergeBody {
  merge_method?: MergeMethod;
  sha?: string;
  commit_title?: string;
  commit_message?: string;
}

function writerOf(c: Call) {
  return c.var.repo.mayWrite(c.env.login) ? c.env.login : notFound(c);
}

function checkMerge(pull: FakePull, method: MergeMethod, sha = pull.headSha): void {
  if (!MERGE_METHODS.includes(method)) refuse(422, 'Invalid request.');
  if (pull.isStacked) {
    refuse(
      403,
      'Merging stacked PRs via this endpoint is not supported. Use the asynchronous merge endpoint instead.',
    );
  }
  if (pull.state !== 'open' || pull.hasConflict) refuse(405, 'Pull Request is not mergeable');
  if (pull.draft) refuse(405, 'Pull Request is still a draft');
  if (sha !== pull.headSha) refuse(409, 'Head branch was modified. Review and try the merge again.');
  if (!pull.repo.methods.includes(method))
    refuse(405, `${METHOD_NAMES[method]} are not allowed on this repository.`);
  if (pull.repo.protection?.mergeQueue) {
    refuse(405, 'Repository rule violations found\n\nChanges must be made through the merge queue\n\n');
  }
  const rule = brokenRuleOf(pull);
  if (rule) refuse(405, RULE_MESSAGES[rule](pull));
}

export const mergeRoutes = routes()
  .put('/pulls/:number/merge', async (c) => {
    const [pull, login] = [pullOf(c), writerOf(c)];
    const {
      merge_method: method = 'merge',
      sha,
      commit_title,
      commit_message,
    } = await c.req.json<MergeBody>();
    checkMerge(pull, method, sha);
    pull.merge(login, { method, title: commit_title, message: commit_message });
    if (pull.repo.deletesBranches && !pull.fork) pull.deleteBranch(login);
    return c.json({ sha: pull.repo.head.sha, merged: true, message: 'Pull Request successfully merged' });
  })
  .put('/pulls/:number/update-branch', async (c) => {
    const [pull, login] = [pullOf(c), writerOf(c)];
    const { expected_head_sha = pull.headSha } = await c.req.json<{ expected_head_sha?: string }>();
    if (expected_head_sha !== pull.headSha) refuse(422, "expected head sha didn't match current head ref.");
    if (pull.hasConflict) refuse(422, 'merge conflict between base and head');
    if (!pull.isBehind) refuse(422, 'There are no new commits on the base branch.');
    pull.updateBranch(login);
    return c.json({ message: 'Updating pull request branch.', url: pull.webUrl }, 202);
  })
  .delete('/git/refs/heads/:branch{.+}', (c) => {
    const login = writerOf(c);
    const pull = c.var.repo.pullOfBranch(c.req.param('branch')) ?? refuse(422, 'Reference does not exist');
    pull.deleteBranch(login);
    return c.body(null, 204);
  });
