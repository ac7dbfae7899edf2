import { useMutation } from '@tanstack/react-query';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { IconButton } from './icon-button';

/** Does what pulling the list does, for those who cannot make that gesture. */
export function RefreshButton({ onRefresh }: { onRefresh(): Promise<unknown> }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({ mutationFn: onRefresh });
  return (
    <IconButton
      icon={RefreshCw}
      color="muted"
      label={t('common.refresh')}
      isBusy={isPending}
      onPress={() => mutate()}
    />
  );
}
