import { useEffect } from 'react';
import { showToast } from '@/components/ui/toast';
import { describeFailure } from '@/lib/i18n/describe-failure';
import { i18n } from '@/lib/i18n/i18n';
import { pullName } from '@/lib/model/pull';
import { unseenFailure } from '@/lib/queries/write';
import { unsavedKeys } from '@/lib/storage/records';

/** Tells of failures that no open screen would show. */
export function useBackgroundFailures(): void {
  useEffect(
    () =>
      unsavedKeys.subscribe((now, before) => {
        if (now.length > before.length) showToast(i18n.t('common.storage.full'));
      }),
    [],
  );
  useEffect(
    () =>
      unseenFailure.subscribe((unseen) => {
        if (!unseen) return;
        const { title } = describeFailure(unseen.failure);
        showToast(i18n.t('failure.notSent', { pull: pullName(unseen.pull), reason: title }));
      }),
    [],
  );
}
