import { contextOf } from '../model/checks';
import { commitsBetween, textOf } from '../model/git';
import { diffText } from '../model/git-diff';
import { MAIN } from '../model/repo';
import { bytesReply, commitOf, comparedOf, fileOf, pullOf, routes, timeOf } from '../wire';
import { changesOf, commitJson, repoJson } from './shapes';

export const codeRoutes = routes()
  .get('/', (c) => c.json(repoJson(c, c.var.repo)))
  .get('/branches/:ref{.+}', (c) => {
    const { repo } = c.var;
    const name = c.req.param('ref');
    const { sha, message, at } = commitOf(c);
    const rules = name === MAIN ? repo.protection : null;
    const contexts = (rules?.checks ?? []).map((required) => {
      const job = repo.jobs.find((known) => known.name === required);
      return job ? contextOf(job) : required;
    });
    return c.json({
      name,
      commit: { id: sha, message, timestamp: timeOf(at) },
      protected: !!rules,
      required_approvals: rules?.approvals ?? 0,
      enable_status_check: contexts.length > 0,
      status_check_contexts: contexts,
      user_can_push: !rules && repo.mayWrite(c.env.login),
      user_can_merge: repo.mayWrite(c.env.login),
    });
  })
  .get('/raw/:path{.+}', (c) => {
    const entry = fileOf(c);
    const etag = `"${entry.id}"`;
    if (c.req.header('if-none-match') === etag) return c.body(null, 304);
    const reply = bytesReply(entry.content, textOf(entry) === null ? 'application/octet-stream' : undefined);
    reply.headers.set('etag', etag);
    return reply;
  })
  .get('/compare/:range{.+}', (c) => {
    const { base, head } = comparedOf(c);
    const commits = commitsBetween(base, head).reverse();
    return c.json({ total_commits: commits.length, commits: commits.map((commit) => commitJson(c, commit)) });
  })
  .get('/git/commits/:ref', (c) => {
    const [sha, format] = c.req.param('ref').split('.');
    const commit = commitOf(c, sha);
    return format === 'diff' ? c.text(diffText(changesOf(commit))) : c.json(commitJson(c, commit));
  })
  .get('/git/refs/pull/:number/head', (c) => {
    const { number, headSha } = pullOf(c);
    return c.json([{ ref: `refs/pull/${number}/head`, object: { type: 'commit', sha: headSha } }]);
  });
