import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { FailureNotice } from '@/components/ui/failure';
import { Text } from '@/components/ui/text';
import { failureOf } from '@/lib/http/failure';
import type { PullRequest } from '@/lib/model/pull';
import { useOutage } from '@/lib/queries/host-state';
import type { useThread } from '@/lib/queries/pull-reads';

function LoadingCard() {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('conversation.loading')} className="gap-3 p-3.5">
      <View className="flex-row items-center gap-2">
        <View className="h-[22px] w-[22px] rounded-full bg-sunken" />
        <View className="h-3 w-24 rounded-full bg-sunken" />
      </View>
      <View className="h-3 rounded-full bg-sunken" />
      <View className="h-3 w-2/3 rounded-full bg-sunken" />
    </Card>
  );
}

interface Props extends Pick<ReturnType<typeof useThread>, 'data' | 'error' | 'refetch'> {
  pull: PullRequest;
}

/** Ends the list, so that the description can be read whatever becomes of the thread, and nothing moves. */
export function ThreadStatus({ pull, data, error, refetch }: Props) {
  const { t } = useTranslation();
  const isToldByBanner = useOutage(pull.hostId) !== null && data !== undefined;
  if (error && !isToldByBanner) {
    return (
      <FailureNotice failure={failureOf(error)} hostId={pull.hostId} webUrl={pull.webUrl} onRetry={refetch} />
    );
  }
  if (!data) return <LoadingCard />;
  if (data.length > 0) return null;
  return (
    <Text size="detail" color="muted" className="py-3 text-center">
      {t('conversation.empty')}
    </Text>
  );
}
