import type * as z from 'zod';
import { HostError } from '../http/failure';
import type { HttpReply, HttpRequest } from '../http/types';
import type { ClientParts } from './client';
import { readParsed } from './read';
import type { Listing } from './wire';

const MAX_PAGES = 200;

/** GitHub calls the page size `per_page`, and the Gitea family `limit`. */
export type ListRequest = HttpRequest & { query: { per_page: number } | { limit: number } };

export type Page<L> = L & { lastPage: number; headers: HttpReply['headers'] };

interface PagingOptions<L> {
  /** With the length known beforehand, all pages are asked for at once. */
  expectedRows?: number;
  /** Stops here without failing, so the caller must say that rows are missing. */
  pageLimit?: number;
  onPage?(page: Page<L>): void;
}

const sizeOf = ({ query }: ListRequest) => Number('per_page' in query ? query.per_page : query.limit);

/** Only the numbers are used: the links themselves may name another address than the one that was called. */
const linkedPages = (link = '') => (link.match(/[?&]page=\d+/g) ?? []).map((part) => Number(part.slice(6)));

export async function readPage<L extends Listing<unknown>>(
  parts: ClientParts,
  request: ListRequest,
  schema: z.ZodType<L>,
  page: number,
): Promise<Page<L>> {
  const paged = { ...request, query: { ...request.query, page } };
  const { value, headers, isRecalled } = await readParsed(parts, paged, schema);
  const known = [page, ...linkedPages(headers.link)];
  // A server may cap pages below the size asked for, so the first page shows the true size.
  const total = Number(headers['x-total-count']);
  if (page === 1 && total > 0) known.push(Math.ceil(total / (value.sentCount || sizeOf(request))));
  // A full page stays the same when a row is added after it.
  if (isRecalled && value.sentCount >= sizeOf(request)) known.push(page + 1);
  return { ...value, headers, lastPage: Math.max(...known) };
}

/** Pages that are known to exist are read side by side. */
export async function readPages<L extends Listing<unknown>>(
  parts: ClientParts,
  request: ListRequest,
  schema: z.ZodType<L>,
  { expectedRows = 1, pageLimit = Infinity, onPage }: PagingOptions<L> = {},
): Promise<Page<L>[]> {
  const pages: Page<L>[] = [];
  let lastPage = Math.min(Math.ceil(expectedRows / sizeOf(request)) || 1, pageLimit);
  while (pages.length < lastPage) {
    if (lastPage > MAX_PAGES) throw new HostError({ kind: 'tooLarge' });
    const firstUnread = pages.length + 1;
    const reads = Array.from({ length: lastPage - pages.length }, async (_, index) => {
      const page = await readPage(parts, request, schema, firstUnread + index);
      onPage?.(page);
      return page;
    });
    pages.push(...(await Promise.all(reads)));
    lastPage = Math.min(Math.max(...pages.map((page) => page.lastPage)), pageLimit);
  }
  return pages;
}

export async function readList<T>(
  parts: ClientParts,
  request: ListRequest,
  schema: z.ZodType<Listing<T>>,
  options?: PagingOptions<Listing<T>>,
): Promise<T[]> {
  return (await readPages(parts, request, schema, options)).flatMap(({ rows }) => rows);
}
