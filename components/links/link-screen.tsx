import { Redirect, router } from 'expo-router';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState, LoadingState } from '@/components/ui/empty-state';
import { FailureNotice, openInBrowser } from '@/components/ui/failure';
import { Screen } from '@/components/ui/screen';
import { TitleBar } from '@/components/ui/title-bar';
import { findHost } from '@/lib/links/match';
import type { PullLink } from '@/lib/links/parse';
import { repoName } from '@/lib/model/host';
import { refOf } from '@/lib/model/pull';
import { useGuestAccess } from '@/lib/queries/guest-access';
import { useHosts } from '@/lib/storage/hosts';

function OpenPull({ link, hostId }: { link: PullLink; hostId: string }) {
  return <Redirect href={{ pathname: '/pull', params: refOf({ ...link, hostId }) }} />;
}

function UnsavedHost({ link }: { link: PullLink }) {
  const { t } = useTranslation();
  const { data: access, isFetching, refetch } = useGuestAccess(link);
  if (!access || isFetching) return <LoadingState />;
  const { id, kind, baseUrl } = access.host;
  if (access.isPublic) return <OpenPull link={link} hostId={id} />;

  return (
    <EmptyState
      icon={Server}
      title={t('links.addToOpen')}
      detail={t(access.failure ? 'links.notRead' : 'links.notPublic', { host: link.host })}
    >
      {access.failure && <FailureNotice failure={access.failure} onRetry={refetch} />}
      <Button
        tone="primary"
        label={t('links.addHost')}
        onPress={() => router.push({ pathname: '/host', params: { kind, baseUrl } })}
      />
      <Button
        label={t('common.openInBrowser')}
        // Every kind of host forwards from an issue's address to the pull request of that number.
        onPress={() => openInBrowser(`${baseUrl}/${repoName(link)}/issues/${link.number}`)}
      />
    </EmptyState>
  );
}

function BrokenLink() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TitleBar title={t('links.title')} />
      <EmptyState icon={Link2Off} title={t('links.broken')} detail={t('links.brokenDetail')}>
        <Button tone="primary" label={t('common.toInbox')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}

/** Gives way to the pull request as soon as a host can show it, also one that was added from here. */
export function LinkScreen({ link }: { link: PullLink | null }) {
  const hosts = useHosts();
  if (!link) return <BrokenLink />;
  const host = findHost(hosts, link.host);
  return (
    <Screen>
      <TitleBar title={`${repoName(link)} #${link.number}`} subtitle={host?.displayName ?? link.host} />
      {host ? <OpenPull link={link} hostId={host.id} /> : <UnsavedHost link={link} />}
    </Screen>
  );
}
