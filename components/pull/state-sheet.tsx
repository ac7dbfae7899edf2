import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FailureNotice, useWriteBlock } from '@/components/ui/failure';
import type { PullRequest } from '@/lib/model/pull';
import { useSetState } from '@/lib/queries/pull-writes';

interface Props {
  pull: PullRequest;
  action: 'close' | 'reopen';
  onClose(): void;
}

export function StateSheet({ pull, action, onClose }: Props) {
  const { t } = useTranslation();
  const { send, isSending, failure } = useSetState(pull);
  return (
    <ConfirmSheet
      title={t(`pull.${action}.title`, { number: pull.number })}
      detail={t(`pull.${action}.detail`)}
      confirmLabel={t(`pull.${action}.confirm`)}
      tone={action === 'close' ? 'danger' : 'primary'}
      isBusy={isSending}
      disabledReason={useWriteBlock(pull.hostId)}
      onConfirm={async () => (await send(action === 'close' ? 'closed' : 'open')) && onClose()}
      onClose={onClose}
    >
      {failure && <FailureNotice failure={failure} webUrl={pull.webUrl} />}
    </ConfirmSheet>
  );
}
