import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState icon={Compass} title={t('common.noSuchScreen')}>
        <Button tone="primary" label={t('common.toInbox')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
