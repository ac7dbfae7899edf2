import type { Next } from 'hono';
import { bytesReply, notFound, Refusal, refuse, routes, type Call } from '../wire';
import { actionRoutes, webLogRoutes } from './actions';
import { codeRoutes } from './code';
import { conversationRoutes } from './conversation';
import { mergeRoutes } from './merging';
import { DEFAULT_PAGE_SIZE, linkedPageOf, pageCapOf } from './paging';
import { pullRoutes } from './pulls';
import { BAD_TOKEN, errorReply, missingScope, refusalFor, scopeFor } from './refusals';
import { reviewRoutes } from './reviews';
import { searchRoutes } from './search';
import { repoJson, userJson } from './shapes';
import { statusRoutes } from './statuses';

const API_PATH = '/api/v1';
const VERSIONS: Record<string, string> = {
  gitea: '1.25.5',
  forgejo: '15.0.3+gitea-1.22.0',
  forgejo16: '16.0.1+gitea-1.22.0',
};

const version = (c: Call) => c.json({ version: VERSIONS[c.env.forge.kind] });

/** Scopes are checked before the repository is looked up. */
function authenticate(c: Call, next: Next) {
  const { forge, grant } = c.env;
  const scope = scopeFor(c.req.method, c.req.path.slice(API_PATH.length));
  if (grant) {
    const enough = ['all', scope, scope?.replace('read:', 'write:')];
    if (scope && !grant.scopes.some((held) => enough.includes(held))) throw missingScope(scope, grant.scopes);
    return next();
  }
  if (c.req.header('authorization')) refuse(401, BAD_TOKEN);
  if (forge.options.requireSignIn) refuse(403, 'Only signed in user is allowed to call APIs.');
  if (c.req.method !== 'GET' || scope === 'read:user') refuse(401, 'token is required');
  return next();
}

async function findRepo(c: Call, next: Next) {
  const { forge, login } = c.env;
  const asked = `${c.req.param('owner')}/${c.req.param('name')}`.toLowerCase();
  const repo = forge.findRepo(asked) ?? notFound(c);
  if (asked !== repo.fullName.toLowerCase()) {
    const rest = c.req.url.replace(/^.*?\/repos\/[^/]+\/[^/?]+/, '');
    // Writes get a 301 too, which HTTP stacks replay as a GET.
    return c.redirect(`${forge.subPath}${API_PATH}/repos/${repo.fullName}${rest}`, 301);
  }
  if (repo.accessOf(login) === 'none') notFound(c);
  if (repo.archived && c.req.method !== 'GET') refuse(423, `${repo.fullName} is archived`);
  c.set('repo', repo);
  return next();
}

const repoRoutes = routes()
  .use(findRepo)
  .route('/', codeRoutes)
  .route('/', pullRoutes)
  .route('/', conversationRoutes)
  .route('/', reviewRoutes)
  .route('/', mergeRoutes)
  .route('/', statusRoutes)
  .route('/actions', actionRoutes);

const api = routes()
  .use(authenticate)
  .get('/version', version)
  .get('/settings/api', (c) =>
    c.json({ max_response_items: pageCapOf(c), default_paging_num: DEFAULT_PAGE_SIZE }),
  )
  .get('/user', (c) => c.json(userJson(c, c.env.login)))
  .get('/user/subscriptions', (c) => {
    const watched = c.env.forge.repos.filter((repo) => repo.watched && repo.accessOf(c.env.login) !== 'none');
    return c.json(linkedPageOf(c, watched).map((repo) => repoJson(c, repo)));
  })
  .route('/', searchRoutes)
  .route('/repos/:owner/:name', repoRoutes);

const app = routes()
  .route(API_PATH, api)
  .get('/api/healthz', (c) => c.json({ status: 'pass' }))
  .get('/api/forgejo/v1/version', (c) => (c.env.forge.kind === 'gitea' ? c.notFound() : version(c)))
  .get('/attachments/:uuid', (c) => {
    const image = c.env.forge.attachments.get(c.req.param('uuid'));
    return image ? bytesReply(image, 'image/png') : c.notFound();
  })
  .route('/', webLogRoutes)
  .notFound((c) =>
    c.text(c.req.path.startsWith('/api/') ? '404 page not found\n' : 'This fake host has no website.', 404),
  )
  .onError((error) => {
    if (error instanceof Refusal) return errorReply(error);
    throw error;
  });

/** Gitea 1.25, and Forgejo 15 and 16, which differ from it in their Actions API. */
export const gitea = { apiPath: API_PATH, app, refusalFor };
