import type { Next } from 'hono';
import { quotaOf } from '../faults';
import { sha1 } from '../model/git';
import { bytesReply, notFound, Refusal, refuse, routes, type Call } from '../wire';
import { checkRoutes } from './checks';
import { codeRoutes } from './code';
import { collaboratorRoutes } from './collaborators';
import { conversationRoutes } from './conversation';
import { mergeRoutes } from './merging';
import { API_PATH, pageOf } from './paging';
import { pullRoutes } from './pulls';
import { errorReply, missingPermission, quotaHeaders, refusalFor } from './refusals';
import { reviewRoutes } from './reviews';
import { isVisible, searchRoutes } from './search';
import { repoJson, userJson } from './shapes';

async function addHeaders(c: Call, next: Next) {
  await next();
  const { forge, grant } = c.env;
  const quota = quotaOf(c.req.path);
  const nextHour = Math.ceil(Date.now() / 3_600_000) * 3600;
  const headers = {
    'x-github-enterprise-version': '3.19.0',
    ...quotaHeaders(quota, forge.remaining[quota], nextHour),
    ...(grant && !grant.fineGrained && { 'x-oauth-scopes': grant.scopes.join(', ') }),
  };
  for (const [name, value] of Object.entries(headers)) c.header(name, value);
}

async function revalidate(c: Call, next: Next) {
  await next();
  if (c.req.method !== 'GET' || c.res.status !== 200 || quotaOf(c.req.path) === 'search') return;
  const body = new Uint8Array(await c.res.arrayBuffer());
  const etag = `W/"${sha1(body)}"`;
  const headers = {
    ...Object.fromEntries(c.res.headers),
    etag,
    'cache-control': 'private, max-age=60',
    vary: 'Accept, Authorization',
  };
  const isUnchanged = c.req.header('if-none-match') === etag;
  c.res = new Response(isUnchanged ? null : body, { status: isUnchanged ? 304 : 200, headers });
}

function authenticate(c: Call, next: Next) {
  const { forge, grant } = c.env;
  if (grant) return next();
  if (c.req.header('authorization')) refuse(401, 'Bad credentials');
  if (forge.options.requireSignIn) refuse(401, 'Must authenticate to access this API.');
  if (c.req.method !== 'GET' || c.req.path.startsWith(`${API_PATH}/user`))
    refuse(401, 'Requires authentication');
  return next();
}

async function findRepo(c: Call, next: Next) {
  const { forge, grant } = c.env;
  const { owner, name, repoId } = c.req.param() as Record<string, string | undefined>;
  const asked = `${owner}/${name}`.toLowerCase();
  const repo = repoId ? forge.repos.find(({ id }) => id === Number(repoId)) : forge.findRepo(asked);
  const isRead = c.req.method === 'GET';
  const mayWrite = grant?.fineGrained || grant?.scopes.some((scope) => /^(public_)?repo$/.test(scope));
  if (!repo || !isVisible(repo, c.env) || !(isRead || mayWrite)) {
    refuse(404, 'Not Found', { headers: { 'x-accepted-oauth-scopes': 'repo' } });
  }
  if (!repoId && asked !== repo.fullName.toLowerCase()) {
    const rest = c.req.url.replace(/^.*?\/repos\/[^/]+\/[^/?]+/, '');
    const location = `${forge.publicUrl}${API_PATH}/repositories/${repo.id}${rest}`;
    refuse(isRead ? 301 : 307, 'Moved Permanently', { headers: { location } });
  }
  if (repo.archived && !isRead) refuse(403, 'Repository was archived so is read-only.');
  c.set('repo', repo);
  await next();
}

const repoRoutes = routes()
  .use(findRepo)
  .route('/', codeRoutes)
  .route('/', collaboratorRoutes)
  .route('/', pullRoutes)
  .route('/', conversationRoutes)
  .route('/', reviewRoutes)
  .route('/', mergeRoutes)
  .route('/', checkRoutes);

const api = routes()
  .use(addHeaders, revalidate, authenticate)
  .get('/meta', (c) => c.json({ verifiable_password_authentication: false, installed_version: '3.19.0' }))
  .get('/user', (c) => c.json(userJson(c.env.forge, c.env.login)))
  .get('/user/subscriptions', (c) => {
    if (c.env.grant?.fineGrained) throw missingPermission('watching=read');
    const watched = c.env.forge.repos.filter((repo) => repo.watched && isVisible(repo, c.env));
    return c.json(pageOf(c, watched).map(repoJson));
  })
  .route('/', searchRoutes)
  .route('/repos/:owner/:name', repoRoutes)
  .route('/repositories/:repoId', repoRoutes)
  .all('*', notFound);

const app = routes()
  .route(API_PATH, api)
  .get('/user-attachments/assets/:uuid', (c) => {
    const image = c.env.forge.attachments.get(c.req.param('uuid'));
    return image && c.req.query('jwt') ? bytesReply(image, 'image/png') : c.notFound();
  })
  .notFound((c) => c.text('This fake GitHub has no website.', 404))
  .onError((error) => {
    if (error instanceof Refusal) return errorReply(error);
    throw error;
  });

/** GitHub, served as Enterprise Server. */
export const github = { apiPath: API_PATH, app, refusalFor };
