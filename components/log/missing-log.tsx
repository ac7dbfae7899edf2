import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ExternalLink from 'lucide-react-native/icons/external-link';
import FileX from 'lucide-react-native/icons/file-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import KeyRound from 'lucide-react-native/icons/key-round';
import ServerCog from 'lucide-react-native/icons/server-cog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { openInBrowser } from '@/components/ui/failure';
import type { MissingReason } from '@/lib/logs/source';
import { hostById, hosts } from '@/lib/storage/hosts';
import { ProxySetupSheet } from './proxy-setup-sheet';

type Action = 'retry' | 'token' | 'setup' | 'settings';

const LOOKS: Record<MissingReason, [LucideIcon, ...Action[]]> = {
  running: [Hourglass],
  neverRan: [FileX],
  expired: [FileX],
  outsideCi: [ExternalLink],
  unknownJob: [FileX, 'retry'],
  needsToken: [KeyRound, 'token'],
  needsProxy: [ServerCog, 'setup', 'settings'],
  ownerOnly: [ServerCog, 'setup', 'settings'],
  proxyUnreachable: [ServerCog, 'retry', 'settings'],
  proxyCertificate: [ServerCog, 'retry'],
  proxyKey: [KeyRound, 'settings'],
  proxyRepository: [KeyRound, 'retry'],
  proxyStorage: [ServerCog],
  proxyHelper: [ServerCog, 'retry', 'setup'],
  proxyReply: [ServerCog, 'retry', 'settings'],
};

/** A host that is only being browsed has no record to edit, so it is offered for adding. */
function openHostForm(id: string) {
  const { kind, baseUrl } = hostById(id) ?? {};
  router.push({ pathname: '/host', params: hosts.get(id) ? { id } : { kind, baseUrl } });
}

interface Props {
  reason: MissingReason;
  hostId: string;
  webUrl: string | null;
  isRetrying: boolean;
  onRetry(): void;
}

export function MissingLog({ reason, hostId, webUrl, isRetrying, onRetry }: Props) {
  const { t } = useTranslation();
  const [showsSetup, setShowsSetup] = useState(false);
  const [icon, ...offered] = LOOKS[reason];
  const actions = {
    retry: { label: t('common.retry'), onPress: onRetry, isBusy: isRetrying },
    token: { label: t('log.addToken'), onPress: () => openHostForm(hostId) },
    setup: { label: t('log.setup.open'), onPress: () => setShowsSetup(true) },
    settings: { label: t('log.openSettings'), onPress: () => router.dismissTo('/settings') },
  };
  const buttons = offered.map((action) => actions[action]);
  if (webUrl) buttons.push({ label: t('common.openInBrowser'), onPress: () => openInBrowser(webUrl) });
  return (
    <>
      <EmptyState icon={icon} title={t(`log.missing.${reason}`)} detail={t(`log.missing.${reason}Detail`)}>
        {buttons.map((button, index) => (
          <Button key={button.label} tone={index === 0 ? 'primary' : 'secondary'} {...button} />
        ))}
      </EmptyState>
      {showsSetup && <ProxySetupSheet onClose={() => setShowsSetup(false)} />}
    </>
  );
}
