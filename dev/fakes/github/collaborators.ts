import { refuse, routes } from '../wire';

const PERMISSIONS = { owner: 'admin', write: 'write', read: 'read', none: 'none' };

export const collaboratorRoutes = routes().get('/collaborators/:login/permission', (c) => {
  const repo = c.get('repo');
  if (!repo.mayWrite(c.env.login)) refuse(403, 'Must have push access to view collaborator permission.');
  return c.json({ permission: PERMISSIONS[repo.accessOf(c.req.param('login'))] });
});
