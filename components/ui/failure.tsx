import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import type { Failure } from '@/lib/http/failure';
import { describeFailure } from '@/lib/i18n/describe-failure';
import { formatTime } from '@/lib/i18n/format';
import { useOutage } from '@/lib/queries/host-state';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Notice, type NextStep } from './notice';

export interface FailureProps {
  failure: Failure;
  /** Offers "Edit host" when the token or the address is the cause. */
  hostId?: string;
  /** Offers "Open in browser" when the website may do better. */
  webUrl?: string | null;
  onRetry?(): void;
}

const lookOf = ({ kind }: Failure) =>
  kind === 'unreachable' || kind === 'rateLimited'
    ? ({ tone: 'pending', icon: kind === 'unreachable' ? CloudOff : Hourglass } as const)
    : ({ tone: 'danger', icon: CircleAlert } as const);

/** A server's links are opened only when they lead to a web page. */
export function openInBrowser(url: string): void {
  if (/^https?:\/\//i.test(url)) void openURL(url);
}

function useNextSteps({ failure, hostId, webUrl, onRetry }: FailureProps): NextStep[] {
  const { t } = useTranslation();
  const steps: NextStep[] = [];
  if (hostId && ['unauthorized', 'tokenLost', 'missingScope', 'moved'].includes(failure.kind)) {
    steps.push({
      label: t('common.editHost'),
      onPress: () => router.push({ pathname: '/host', params: { id: hostId } }),
    });
  }
  const signOnUrl = failure.kind === 'singleSignOn' && failure.url;
  if (signOnUrl) steps.push({ label: t('failure.authorise'), onPress: () => openInBrowser(signOnUrl) });
  if (onRetry && !['tooLarge', 'rateLimited', 'headMoved'].includes(failure.kind)) {
    steps.push({ label: t('common.retry'), onPress: () => onRetry() });
  }
  if (webUrl && ['refused', 'tooLarge', 'badReply', 'rateLimited'].includes(failure.kind)) {
    steps.push({ label: t('common.openInBrowser'), onPress: () => openInBrowser(webUrl) });
  }
  return steps;
}

/** Fills the place of content that could not be loaded. */
export function FailureState(props: FailureProps) {
  return (
    <EmptyState icon={lookOf(props.failure).icon} {...describeFailure(props.failure)}>
      {useNextSteps(props).map((step, index) => (
        <Button key={step.label} tone={index === 0 ? 'primary' : 'secondary'} {...step} />
      ))}
    </EmptyState>
  );
}

/** Sits beside the control whose action failed. */
export function FailureNotice(props: FailureProps) {
  return (
    <Notice {...lookOf(props.failure)} {...describeFailure(props.failure)} action={useNextSteps(props)[0]} />
  );
}

/** Sits above older content that is still shown. `hostName` tells several hosts' banners apart. */
export function FailureBanner({
  hostName,
  updatedAt,
  ...props
}: FailureProps & { hostName?: string; updatedAt?: number }) {
  const { t } = useTranslation();
  const { title, detail } = describeFailure(props.failure);
  const words =
    props.failure.kind === 'unreachable'
      ? {
          title: updatedAt ? t('failure.offlineSince', { time: formatTime(updatedAt) }) : title,
          detail: hostName && t('failure.hostUnreachable', { host: hostName }),
        }
      : { title: hostName ? `${hostName} · ${title}` : title, detail };
  return <Notice isBanner {...lookOf(props.failure)} {...words} action={useNextSteps(props)[0]} />;
}

/** The keychain or the storage refused a change. */
export function DeviceRefusal() {
  const { t } = useTranslation();
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title={t('common.storage.refused')}
      detail={t('common.storage.refusedDetail')}
    />
  );
}

/** The `disabledReason` of every control that writes to this host. */
export function useWriteBlock(hostId: string): string | null {
  const outage = useOutage(hostId);
  if (!outage) return null;
  const { title, detail } = describeFailure(outage);
  return outage.kind === 'rateLimited' ? `${title} · ${detail}` : title;
}
