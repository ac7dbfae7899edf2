import type { TFunction } from 'i18next';
import BellOff from 'lucide-react-native/icons/bell-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui/notice';
import { formatTime } from '@/lib/i18n/format';
import { useRuntime } from '@/lib/queries/runtime';
import type { PushSettings } from '@/lib/storage/push';

export function describeRegistration(t: TFunction, settings: PushSettings, isBusy: boolean): string {
  const { enabled, registeredAt, lastError } = settings;
  if (!enabled && !registeredAt) return t('push.status.off');
  if (!enabled) return t(lastError && !isBusy ? 'push.status.stillRegistered' : 'push.status.unregistering');
  if (lastError && !isBusy) return t('push.status.failed');
  if (isBusy || !registeredAt) return t('push.status.registering');
  return t('push.status.registered', { time: formatTime(Date.parse(registeredAt)) });
}

export function PermissionNotice() {
  const { t } = useTranslation();
  const { notifications } = useRuntime().services;
  return (
    <Notice
      tone="pending"
      icon={BellOff}
      title={t('push.denied')}
      detail={t('push.deniedDetail')}
      action={{ label: t('push.openSettings'), onPress: () => void notifications.openSystemSettings() }}
    />
  );
}

interface ProblemProps {
  settings: PushSettings;
  onRetry(): void;
  onEdit(): void;
}

export function ProblemNotice({ settings: { lastError, relayMessage }, onRetry, onEdit }: ProblemProps) {
  const { t } = useTranslation();
  if (!lastError) return null;
  const key = lastError === 'certificate' ? 'failure.certificate' : (`push.problem.${lastError}` as const);
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      title={t(key)}
      detail={(lastError === 'refused' && relayMessage) || t(`${key}Detail`)}
      action={
        lastError === 'keyLost'
          ? { label: t('push.enterKey'), onPress: onEdit }
          : { label: t('common.retry'), onPress: onRetry }
      }
    />
  );
}
