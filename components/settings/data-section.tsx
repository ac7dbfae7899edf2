import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DeviceRefusal } from '@/components/ui/failure';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { deleteAllData } from '@/lib/queries/host-admin';
import { useTurnOffPush } from '@/lib/queries/push';
import { useRuntime } from '@/lib/queries/runtime';

export function DataSection() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const turnOffPush = useTurnOffPush();
  const [isAsking, setAsking] = useState(false);
  const deletion = useMutation({
    async mutationFn() {
      const hasLeftRelay = await turnOffPush();
      await deleteAllData(runtime);
      setAsking(false);
      router.navigate('/');
      if (!hasLeftRelay) showToast(t('push.oldRelayNotTold'));
    },
  });

  return (
    <Section title={t('settings.data')}>
      <Text size="detail" color="muted">
        {t('settings.dataDetail')}
      </Text>
      <Button tone="caution" label={t('settings.deleteAll')} onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          title={t('settings.deleteAllTitle')}
          detail={t('settings.deleteAllDetail')}
          confirmLabel={t('settings.deleteAll')}
          isBusy={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onClose={() => setAsking(false)}
        >
          {deletion.isError && <DeviceRefusal />}
        </ConfirmSheet>
      )}
    </Section>
  );
}
