import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/ui/toast';
import { findHost } from '@/lib/links/match';
import { parsePullLink } from '@/lib/links/parse';
import { refOf } from '@/lib/model/pull';
import { hosts } from '@/lib/storage/hosts';
import { APP_DOMAIN } from '@/lib/device/app-domain';

const OPENABLE = /^(https?:\/\/|mailto:)/i;

/** Opens a link that someone else wrote. A pull request on a saved host opens in the app. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  return useCallback(
    (url) => {
      if (!OPENABLE.test(url)) return showToast(t('links.notOpenable'));
      const link = parsePullLink(url, APP_DOMAIN);
      const host = link && findHost(hosts.list(), link.host);
      if (host) return router.push({ pathname: '/pull', params: refOf({ ...link, hostId: host.id }) });
      // Android matches a scheme only in lower case.
      openURL(url.replace(OPENABLE, (scheme) => scheme.toLowerCase())).catch(() =>
        showToast(t('links.noApp')),
      );
    },
    [t],
  );
}
