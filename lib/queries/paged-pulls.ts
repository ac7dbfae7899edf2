import { useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import type { HostClient } from '../hosts/client';
import { pullPageSchema, type PullPage } from '../model/pull';
import { hostQuery } from './host-query';
import type { HostKey } from './keys';
import { useRuntime } from './runtime';

interface PagedSource {
  key: HostKey;
  readPage(client: HostClient, cursor: string | null): Promise<PullPage>;
}

/** Pages several lists side by side, which `useInfiniteQuery` cannot. Each page is a query of its own. */
export function usePagedPulls(sources: PagedSource[], enabled = true) {
  const runtime = useRuntime();
  const [depth, setDepth] = useState(1);

  const wanted = sources.flatMap(({ key, readPage }) => {
    const pages = [];
    let next: string | null = null;
    for (let index = 0; index < depth && (index === 0 || next); index++) {
      const cursor = next;
      const pageKey: HostKey = [...key, index];
      const read = (client: HostClient) => readPage(client, cursor);
      pages.push({
        hostId: key[0],
        index,
        options: hostQuery(runtime, { key: pageKey, schema: pullPageSchema, read }),
      });
      next = runtime.queryClient.getQueryData<PullPage>(pageKey)?.next ?? null;
    }
    return pages;
  });
  const results = useQueries({ queries: wanted.map(({ options }) => ({ ...options, enabled })) });
  const pages = wanted.flatMap(({ hostId, index }, at) =>
    results[at] ? [{ hostId, index, result: results[at] }] : [],
  );
  const hasMore = pages.some(({ index, result }) => index === depth - 1 && result.data?.next);

  return { pages, depth, hasMore, loadMore: () => void (hasMore && setDepth(depth + 1)) };
}
