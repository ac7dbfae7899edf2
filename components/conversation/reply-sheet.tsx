import { useTranslation } from 'react-i18next';
import type { PullRef } from '@/lib/model/pull';
import type { LineThread } from '@/lib/model/thread';
import { ComposerSheet } from './composer-sheet';
import { useReplyComposer } from './use-composer';

interface Props {
  pull: PullRef;
  thread: LineThread;
  suggestionBase: string[];
  onClose(): void;
}

export function ReplySheet({ thread, ...sheet }: Props) {
  const { t } = useTranslation();
  return (
    <ComposerSheet
      {...sheet}
      title={t('conversation.replyTo', { login: thread.author.login })}
      label={t('conversation.reply')}
      placeholder={t('conversation.writeReply')}
      path={thread.path}
      composer={useReplyComposer(sheet.pull, thread.id)}
    />
  );
}
