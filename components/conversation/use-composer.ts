import { useTranslation } from 'react-i18next';
import { useWriteBlock } from '@/components/ui/failure';
import type { PullRef } from '@/lib/model/pull';
import { useSendComment, useSendReply } from '@/lib/queries/comment-writes';
import type { Writer } from '@/lib/queries/write';
import { useDraft } from '@/lib/storage/drafts';
import { expectOwnComment } from './use-follow-own-comment';

export type Composer = ReturnType<typeof useComposer>;

function useComposer(pull: PullRef, [text, setText]: ReturnType<typeof useDraft>, writer: Writer<string>) {
  const { t } = useTranslation();
  const writeBlock = useWriteBlock(pull.hostId);
  return {
    text,
    setText,
    // Spaces at the start stay: they make an indented code block.
    send: () => writer.send(text.trimEnd()),
    isSending: writer.isSending,
    failure: text ? writer.failure : null,
    writeBlock,
    disabledReason: writeBlock ?? (text.trim() ? null : t('conversation.nothingToSend')),
  };
}

export function useCommentComposer(pull: PullRef): Composer {
  const writer = useSendComment(pull);
  function send(body: string) {
    expectOwnComment(pull);
    return writer.send(body);
  }
  return useComposer(pull, useDraft(pull, 'comment'), { ...writer, send });
}

export const useReplyComposer = (pull: PullRef, threadId: string): Composer =>
  useComposer(pull, useDraft(pull, `reply/${threadId}`), useSendReply(pull, threadId));
