import { useQueries } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import type { HostClient } from '../hosts/client';
import { pullPageSchema, type PullPage } from '../model/pull';
import { hostQuery, type HostRead } from './host-query';
import type { HostKey } from './keys';
import { useRuntime } from './runtime';

interface PagedSource {
  key: HostKey;
  readPage(client: HostClient, cursor: string | null): Promise<PullPage>;
}

const pageRead = (source: PagedSource, index: number): HostRead<PullPage> => ({
  key: [...source.key, index],
  schema: pullPageSchema,
  async read(client, { runtime }) {
    if (index === 0) return source.readPage(client, null);
    // A refresh reads all pages at once, and the cursor from before it would skip what has moved down.
    const before = hostQuery(runtime, pageRead(source, index - 1));
    const staleTime = runtime.queryClient.isFetching({ queryKey: before.queryKey }) ? 0 : Infinity;
    const { next } = await runtime.queryClient.fetchQuery({ ...before, staleTime });
    return next ? source.readPage(client, next) : { pulls: [], next };
  },
});

/** Pages several lists side by side, which `useInfiniteQuery` cannot. Each page is a query of its own. */
export function usePagedPulls(sources: PagedSource[], enabled = true) {
  const runtime = useRuntime();
  const [depth, setDepth] = useState(1);

  const wanted = sources.flatMap((source) => {
    const pages = [];
    for (let index = 0; index < depth; index++) {
      const options = hostQuery(runtime, pageRead(source, index));
      pages.push({ hostId: source.key[0], index, options });
      if (!runtime.queryClient.getQueryData(options.queryKey)?.next) break;
    }
    return pages;
  });
  const results = useQueries({ queries: wanted.map(({ options }) => ({ ...options, enabled })) });
  const pages = wanted.flatMap(({ hostId, index }, at) =>
    results[at] ? [{ hostId, index, result: results[at] }] : [],
  );
  const hasMore = pages.some(({ index, result }) => index === depth - 1 && result.data?.next);

  const loadMore = useCallback(() => void (hasMore && setDepth(depth + 1)), [hasMore, depth]);
  return { pages, depth, hasMore, loadMore };
}
