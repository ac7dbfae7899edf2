import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { FailureNotice, useWriteBlock } from '@/components/ui/failure';
import { showToast } from '@/components/ui/toast';
import { failureOf } from '@/lib/http/failure';
import type { Check } from '@/lib/model/check';
import type { PullHead } from '@/lib/queries/log-reads';
import { useRerunFailed } from '@/lib/queries/log-rerun';

export function RerunButton({ pull, jobs }: { pull: PullHead; jobs: Check[] }) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useRerunFailed(pull);
  return (
    <View className="mx-3 mb-3 gap-2">
      <Button
        icon={RotateCw}
        label={t('checks.rerun')}
        isBusy={isPending}
        disabledReason={useWriteBlock(pull.hostId)}
        onPress={() => mutate(jobs, { onSuccess: () => showToast(t('checks.rerunStarted')) })}
      />
      {error && <FailureNotice failure={failureOf(error)} hostId={pull.hostId} />}
    </View>
  );
}
