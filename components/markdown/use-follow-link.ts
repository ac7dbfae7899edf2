import { router } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useOpenLink } from '@/components/links/use-open-link';
import type { Link } from '@/lib/markdown/tree';
import { useIsPull } from '@/lib/queries/markdown';

/** `#123` opens in the app when it is a pull request, and in the browser when it is an issue. */
export function useFollowLink(hostId: string): (link: Link) => void {
  const openLink = useOpenLink();
  const isPull = useIsPull();
  // Only the latest tap is followed, and none once its text has left the screen.
  const awaited = useRef<object | null>(null);
  useEffect(() => () => void (awaited.current = null), []);

  return useCallback(
    async ({ url, reference }) => {
      const pull = (awaited.current = reference ? { ...reference, hostId } : null);
      const opensInApp = pull !== null && (await isPull(pull));
      if (awaited.current !== pull) return;
      if (opensInApp) router.push({ pathname: '/pull', params: pull });
      else openLink(url);
    },
    [hostId, isPull, openLink],
  );
}
