import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';

/** Asks before Back throws a form away. A form that holds a token cannot be kept as a draft. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <ConfirmSheet
      title={t('hosts.discardTitle')}
      detail={t('hosts.discardDetail')}
      confirmLabel={t('hosts.discard')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
