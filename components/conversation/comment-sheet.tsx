import { useTranslation } from 'react-i18next';
import type { PullRef } from '@/lib/model/pull';
import { ComposerSheet } from './composer-sheet';
import { useCommentComposer } from './use-composer';

/** The full editor for the same draft as the conversation's bottom composer. */
export function CommentSheet({ pull, onClose }: { pull: PullRef; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <ComposerSheet
      title={t('conversation.comment')}
      label={t('conversation.comment')}
      placeholder={t('conversation.addComment')}
      pull={pull}
      composer={useCommentComposer(pull)}
      onClose={onClose}
    />
  );
}
