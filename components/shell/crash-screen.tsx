import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Themed } from './themed';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <Themed>
      <View className="flex-1 bg-canvas">
        <EmptyState icon={CircleAlert} title={t('common.crashed')} detail={t('common.crashedDetail')}>
          <Button tone="primary" label={t('common.retry')} onPress={retry} />
        </EmptyState>
      </View>
    </Themed>
  );
}
