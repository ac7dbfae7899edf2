import { changesBetween } from '../model/changes';
import { commitsBetween, mergeBaseOf } from '../model/git';
import { MAIN } from '../model/repo';
import { bytesReply, commitOf, comparedOf, fileOf, routes } from '../wire';
import { pageOf } from './paging';
import { commitJson, fileJson, MAX_DIFF_FILES, repoJson } from './shapes';

const MAX_UNPAGED_COMMITS = 250;

export const codeRoutes = routes()
  .get('/', (c) => {
    const { repo } = c.var;
    const { login } = c.env;
    const push = repo.mayWrite(login);
    return c.json({
      ...repoJson(repo),
      ...(login && { permissions: { admin: repo.accessOf(login) === 'owner', push, pull: true } }),
      ...(push && {
        allow_merge_commit: repo.methods.includes('merge'),
        allow_squash_merge: repo.methods.includes('squash'),
        allow_rebase_merge: repo.methods.includes('rebase'),
        delete_branch_on_merge: repo.deletesBranches,
      }),
    });
  })
  // Required checks are served as classic protection and the other rules as a ruleset, so both get used.
  .get('/branches/:ref{.+}', (c) => {
    const name = c.req.param('ref');
    const rules = name === MAIN ? c.var.repo.protection : null;
    const contexts = rules?.checks ?? [];
    return c.json({
      name,
      commit: commitJson(c.env.forge, commitOf(c)),
      protected: !!rules,
      protection: {
        enabled: !!rules,
        required_status_checks: { enforcement_level: contexts.length > 0 ? 'everyone' : 'off', contexts },
      },
    });
  })
  .get('/rules/branches/:ref{.+}', (c) => {
    const { approvals, mergeQueue } = (c.req.param('ref') === MAIN && c.var.repo.protection) || {};
    const rules = [
      approvals && { type: 'pull_request', parameters: { required_approving_review_count: approvals } },
      mergeQueue && { type: 'merge_queue', parameters: { merge_method: 'SQUASH' } },
    ];
    return c.json(pageOf(c, rules.filter(Boolean)));
  })
  .get('/contents/:path{.+}', (c) => {
    const { id, content } = fileOf(c);
    if (c.req.header('accept')?.includes('.raw')) return bytesReply(content, 'application/vnd.github.raw');
    const bytes = Buffer.from(content);
    const file = { type: 'file', path: c.req.param('path'), sha: id, size: bytes.length };
    return c.json({ ...file, encoding: 'base64', content: bytes.toString('base64') });
  })
  .get('/compare/:range{.+}', (c) => {
    const { forge } = c.env;
    const { base, head } = comparedOf(c);
    const mergeBase = mergeBaseOf(base, head);
    const ahead = commitsBetween(base, head);
    const isFirstPage = Number(c.req.query('page') ?? 1) === 1;
    const changes = isFirstPage ? changesBetween(mergeBase, head).slice(0, MAX_DIFF_FILES) : undefined;
    return c.json({
      status:
        base === head
          ? 'identical'
          : mergeBase === base
            ? 'ahead'
            : mergeBase === head
              ? 'behind'
              : 'diverged',
      ahead_by: ahead.length,
      behind_by: commitsBetween(head, base).length,
      total_commits: ahead.length,
      base_commit: commitJson(forge, base),
      merge_base_commit: commitJson(forge, mergeBase),
      commits: pageOf(c, ahead, MAX_UNPAGED_COMMITS).map((commit) => commitJson(forge, commit)),
      files: changes?.map((change) => fileJson(change)),
    });
  });
