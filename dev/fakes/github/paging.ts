import { slicePage, type Call } from '../wire';

export const API_PATH = '/api/v3';

export const pageSizeOf = (c: Call, usual = 30): number =>
  Math.min(Number(c.req.query('per_page')) || usual, c.env.forge.options.pageCap ?? Math.max(usual, 100));

/** Paging links name a repository by its id, whatever the request called it. */
export function pageOf<T>(c: Call, rows: T[], usualSize?: number): T[] {
  const path = c.req.path.replace(/\/repos\/[^/]+\/[^/]+/, () => `/repositories/${c.var.repo.id}`);
  return slicePage(c, rows, pageSizeOf(c, usualSize), c.env.forge.publicUrl + encodeURI(path));
}
