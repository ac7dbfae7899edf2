import Info from 'lucide-react-native/icons/info';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureBanner } from '@/components/ui/failure';
import { Notice } from '@/components/ui/notice';
import { useIsConnected, useOutage } from '@/lib/queries/host-state';
import type { HostLoad } from '@/lib/queries/inbox';
import { ShownLoads } from './shown-loads';

interface Props {
  onRetry(hostId: string): void;
}

function HostBanner({ load, onRetry }: { load: HostLoad } & Pick<Props, 'onRetry'>) {
  const { t } = useTranslation();
  const { host, gap, updatedAt } = load;
  const failure = useOutage(host.id) ?? load.failure;
  if (failure) {
    return (
      <FailureBanner
        failure={failure}
        hostId={host.id}
        hostName={host.displayName}
        updatedAt={updatedAt}
        onRetry={() => onRetry(host.id)}
      />
    );
  }
  if (!gap) return null;
  return (
    <Notice
      isBanner
      tone="pending"
      icon={Info}
      title={t('inbox.gap.title', { host: host.displayName })}
      detail={t(`inbox.gap.${gap}`)}
    />
  );
}

/** One banner for each host in trouble, or one for all when the phone has no network. */
export function HostBanners({ onRetry }: Props) {
  const loads = useContext(ShownLoads);
  if (useIsConnected())
    return loads.map((load) => <HostBanner key={load.host.id} load={load} onRetry={onRetry} />);
  const times = loads.map(({ updatedAt }) => updatedAt).filter(Boolean);
  return (
    <FailureBanner failure={{ kind: 'unreachable' }} updatedAt={times.length > 0 ? Math.min(...times) : 0} />
  );
}
