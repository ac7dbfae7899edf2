import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { ColorName } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/use-colors';

export function Spinner({ color = 'muted' }: { color?: ColorName }) {
  const { t } = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useColors()[color]} />;
}
