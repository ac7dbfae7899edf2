import { useCallback } from 'react';
import type { PullRef } from '../model/pull';
import { hostQuery, useHostQuery } from './host-query';
import { keys } from './keys';
import { detailRead } from './pull-reads';
import { useRuntime } from './runtime';

/** GitHub's signatures last about five minutes. */
const SIGNATURE_FRESH_MS = 3 * 60_000;

/** It has no schema, so the signed address is never written to the device. */
export const useSignedImageUrl = (pull: PullRef, url: string) =>
  useHostQuery({
    key: keys.signedImage(pull, url),
    freshFor: SIGNATURE_FRESH_MS,
    read: (client) => client.signImageUrl(pull, url),
  });

/** Tells whether a number is a pull request that can be shown, as opposed to an issue. */
export function useIsPull(): (ref: PullRef) => Promise<boolean> {
  const runtime = useRuntime();
  return useCallback(
    async (ref) => {
      const query = hostQuery(runtime, detailRead(ref));
      await runtime.queryClient.prefetchQuery({ ...query, staleTime: Infinity });
      return runtime.queryClient.getQueryData(query.queryKey) !== undefined;
    },
    [runtime],
  );
}
