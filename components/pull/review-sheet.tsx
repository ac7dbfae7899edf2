import Info from 'lucide-react-native/icons/info';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MarkdownEditor } from '@/components/conversation/markdown-editor';
import { Button } from '@/components/ui/button';
import { FailureNotice, useWriteBlock } from '@/components/ui/failure';
import { Notice } from '@/components/ui/notice';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import type { PullRequest } from '@/lib/model/pull';
import { VERDICTS, type Verdict } from '@/lib/model/review';
import { useDraft } from '@/lib/storage/drafts';
import type { ReviewInProgress } from './use-review';

const LOOKS = {
  commented: { label: 'pull.comment', tone: 'primary' },
  approved: { label: 'pull.approve', tone: 'success' },
  changes_requested: { label: 'pull.requestChanges', tone: 'danger' },
} as const;

interface Props {
  pull: PullRequest;
  review: ReviewInProgress;
  startWith: Verdict;
  onClose(): void;
}

export function ReviewSheet({ pull, review, startWith, onClose }: Props) {
  const { t } = useTranslation();
  const [verdict, setVerdict] = useState(startWith);
  const [text, setText] = useDraft(pull, 'comment');
  const block = useWriteBlock(pull.hostId);
  const { comments, strandedCount } = review.pending;
  const unsent = review.reviews?.unsent;

  const needsText =
    verdict === 'changes_requested' || (verdict === 'commented' && comments.length === 0 && !unsent);
  const footer = (
    <>
      {review.failure && <FailureNotice failure={review.failure} webUrl={pull.webUrl} />}
      <Button
        tone={LOOKS[verdict].tone}
        label={t('pull.review.submit')}
        isBusy={review.isSending}
        disabledReason={block ?? (needsText && !text.trim() ? t('pull.review.textNeeded') : null)}
        onPress={async () => (await review.submit(verdict)) && onClose()}
      />
    </>
  );

  return (
    <Sheet title={t('pull.review.title')} onClose={onClose} footer={footer}>
      <Segmented
        label={t('pull.review.verdict')}
        options={VERDICTS.map((value) => ({
          value,
          label: t(LOOKS[value].label),
          disabledReason: pull.isMine && value !== 'commented' ? t('pull.ownPull') : null,
        }))}
        value={verdict}
        onChange={setVerdict}
      />
      {comments.length > 0 && (
        <Notice
          tone="accent"
          icon={MessageSquare}
          title={t('pull.review.pending', { count: comments.length })}
        />
      )}
      {strandedCount > 0 && (
        <Notice
          tone="pending"
          icon={Info}
          title={t('pull.review.stranded', { count: strandedCount })}
          detail={t('pull.review.strandedDetail')}
        />
      )}
      {unsent && (
        <Notice
          tone="pending"
          icon={Info}
          title={t('pull.review.unsent')}
          detail={t('pull.review.unsentDetail', { count: unsent.commentCount })}
        />
      )}
      <MarkdownEditor
        pull={pull}
        label={t('pull.review.summary')}
        placeholder={t(needsText ? 'pull.review.summaryRequired' : 'pull.review.summaryOptional')}
        autoFocus={startWith === 'changes_requested'}
        value={text}
        onChangeText={setText}
      />
    </Sheet>
  );
}
