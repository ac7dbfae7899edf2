import { router } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import Search from 'lucide-react-native/icons/search';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState, LoadingState } from '@/components/ui/empty-state';
import type { Queue } from '@/lib/model/queue';
import { ShownLoads } from './shown-loads';

interface Props {
  queue: Queue;
  isSearch: boolean;
  hasMore: boolean;
}

/** "Nothing waiting" is said only when every host has answered in full. */
export function EmptyQueue({ queue, isSearch, hasMore }: Props) {
  const { t } = useTranslation();
  const loads = useContext(ShownLoads);
  const [first] = loads;
  if (first && queue !== 'open' && loads.every(({ host }) => !host.hasToken)) {
    const edit = () => router.push({ pathname: '/host', params: { id: first.host.id } });
    return (
      <EmptyState icon={KeyRound} title={t('inbox.empty.noToken')} detail={t('inbox.empty.noTokenDetail')}>
        <Button tone="primary" label={t('inbox.empty.addToken')} onPress={edit} />
      </EmptyState>
    );
  }
  if (loads.some(({ isLoading, failure }) => isLoading && !failure)) return <LoadingState />;
  if (loads.some(({ failure, gap }) => failure || gap)) {
    return (
      <EmptyState icon={CloudOff} title={t('inbox.empty.failed')} detail={t('inbox.empty.failedDetail')} />
    );
  }
  if (isSearch)
    return (
      <EmptyState icon={Search} title={t('inbox.empty.noMatch')} detail={t('inbox.empty.noMatchDetail')} />
    );
  if (queue === 'open' && hasMore) return null;
  return <EmptyState icon={CheckCheck} title={t('inbox.empty.nothing')} detail={t(`inbox.empty.${queue}`)} />;
}
