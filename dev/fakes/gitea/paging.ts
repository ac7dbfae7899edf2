import { slicePage, type Call } from '../wire';

export const DEFAULT_PAGE_SIZE = 30;

export const pageCapOf = (c: Call): number => c.env.forge.options.pageCap ?? 50;

/** A page with only the total to go by. */
export function pageOf<T>(c: Call, rows: T[], linkUrl?: string): T[] {
  c.header('x-total-count', `${rows.length}`);
  return slicePage(
    c,
    rows,
    Math.min(Number(c.req.query('limit')) || DEFAULT_PAGE_SIZE, pageCapOf(c)),
    linkUrl,
  );
}

/** Links use the server's public address, whichever one was called. */
export const linkedPageOf = <T>(c: Call, rows: T[]): T[] =>
  pageOf(c, rows, c.env.forge.publicUrl + c.req.path);
