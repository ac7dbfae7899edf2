import FileDiff from 'lucide-react-native/icons/file-diff';
import GitPullRequest from 'lucide-react-native/icons/git-pull-request';
import GitPullRequestClosed from 'lucide-react-native/icons/git-pull-request-closed';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { BarButton } from '@/components/ui/bar-button';
import { BottomBar } from '@/components/ui/bottom-bar';
import { useWriteBlock } from '@/components/ui/failure';
import { whyNotMergeable } from '@/lib/model/merge';
import { isApproved, type Verdict } from '@/lib/model/review';
import type { ShownPull } from '@/lib/queries/shown-pull';
import { useHost } from '@/lib/storage/hosts';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';
import { ActionBadge, ActionButton } from './action-button';
import { NextButton } from './next-button';
import type { ReviewInProgress } from './use-review';

/** The five controls fit on one line from this width, at the ordinary text size. */
const ONE_LINE_WIDTH = 356;

export type SheetName = Verdict | 'comment' | 'merge' | 'close' | 'reopen';

interface Props extends ShownPull {
  review: ReviewInProgress;
  onOpen(sheet: SheetName): void;
}

function SmallActions({ pull, review, onOpen }: Props) {
  const { t } = useTranslation();
  const block = useWriteBlock(pull.hostId);
  const isOpen = pull.state === 'open';
  const hasUnsent = review.pending.comments.length > 0 || Boolean(review.reviews?.unsent);
  const opens = (sheet: SheetName) => ({
    placement: 'shrink grow',
    disabledReason: block,
    onPress: () => onOpen(sheet),
  });
  return (
    <>
      <BarButton
        icon={MessageSquare}
        label={t('pull.comment')}
        {...opens(isOpen && hasUnsent ? 'commented' : 'comment')}
        placement="grow"
      />
      {isOpen && (
        <>
          <BarButton
            icon={FileDiff}
            label={t('pull.requestChanges')}
            {...opens('changes_requested')}
            disabledReason={block ?? (pull.isMine ? t('pull.ownPull') : null)}
          />
          <BarButton
            icon={GitPullRequestClosed}
            label={t('pull.close.action')}
            {...opens('close')}
            placement="grow"
          />
        </>
      )}
      {pull.state === 'closed' && (
        <BarButton icon={GitPullRequest} label={t('pull.reopen.action')} {...opens('reopen')} />
      )}
    </>
  );
}

function MainActions({ pull, showNewCommits, review, onOpen }: Props) {
  const { t } = useTranslation();
  const block = useWriteBlock(pull.hostId);
  const login = useHost(pull.hostId)?.login ?? null;
  const obstacle = whyNotMergeable(pull);
  if (obstacle === 'notOpen') {
    return (
      <>
        <ActionBadge
          tone={pull.state === 'merged' ? 'merged' : 'danger'}
          label={t(`pull.state.${pull.state}`)}
        />
        <NextButton pull={pull} tone="primary" />
      </>
    );
  }

  async function approve() {
    if ((await review.carriesText()) || !(await review.submit('approved'))) onOpen('approved');
  }

  const isShownHeadApproved = review.reviews !== undefined && isApproved(pull, review.reviews, login);
  const showsApproved = isShownHeadApproved && !showNewCommits;
  const whyNotApprove = pull.isMine
    ? t('pull.ownPull')
    : isShownHeadApproved
      ? t('pull.showNewCommitsFirst')
      : null;
  return (
    <>
      {showsApproved ? (
        <ActionBadge tone="success" label={t('common.verdict.approved')} />
      ) : (
        <ActionButton
          tone="success"
          label={t('pull.approve')}
          isBusy={review.isSending}
          disabledReason={block ?? whyNotApprove}
          onPress={approve}
        />
      )}
      <ActionButton
        tone={showsApproved ? 'merge' : 'secondary'}
        label={t('merge.action')}
        disabledReason={block ?? (obstacle && t(`merge.blockers.${obstacle}`))}
        onPress={() => onOpen('merge')}
      />
    </>
  );
}

export function ActionBar(props: Props) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isOneLine = width >= ONE_LINE_WIDTH * Math.min(fontScale, BAR_TEXT_SCALE);
  return (
    <BottomBar role="toolbar" aria-label={t('pull.actions')} className="flex-wrap gap-y-1">
      <View className={`flex-row ${isOneLine ? 'w-[53%] pr-1' : 'w-full'}`}>
        <SmallActions {...props} />
      </View>
      <View className={`flex-row items-start gap-1.5 ${isOneLine ? 'flex-1' : 'w-full'}`}>
        <MainActions {...props} />
      </View>
    </BottomBar>
  );
}
