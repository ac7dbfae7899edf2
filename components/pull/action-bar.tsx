import FileDiff from 'lucide-react-native/icons/file-diff';
import GitPullRequest from 'lucide-react-native/icons/git-pull-request';
import GitPullRequestClosed from 'lucide-react-native/icons/git-pull-request-closed';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarButton } from '@/components/ui/bar-button';
import { BottomBar } from '@/components/ui/bottom-bar';
import { useWriteBlock } from '@/components/ui/failure';
import { whyNotMergeable } from '@/lib/model/merge';
import { isApproved, type Verdict } from '@/lib/model/review';
import type { ShownPull } from '@/lib/queries/shown-pull';
import { useHost } from '@/lib/storage/hosts';
import { ActionBadge, ActionButton } from './action-button';
import { NextButton } from './next-button';
import { useBarLayout, type BarLayout } from './use-bar-layout';
import type { ReviewInProgress } from './use-review';

export type SheetName = Verdict | 'comment' | 'merge' | 'close' | 'reopen';

interface Props extends ShownPull {
  review: ReviewInProgress;
  onOpen(sheet: SheetName): void;
}

type GroupProps = Props & Pick<BarLayout, 'shares'>;

function Slot({ share, children }: { share: number; children: ReactNode }) {
  return <View style={{ flex: share }}>{children}</View>;
}

function SmallActions({ pull, review, onOpen, shares }: GroupProps) {
  const { t } = useTranslation();
  const block = useWriteBlock(pull.hostId);
  const isOpen = pull.state === 'open';
  const hasUnsent = review.pending.comments.length > 0 || Boolean(review.reviews?.unsent);
  const opens = (sheet: SheetName) => ({
    placement: 'grow',
    disabledReason: block,
    onPress: () => onOpen(sheet),
  });
  return (
    <>
      <Slot share={shares.comment}>
        <BarButton
          icon={MessageSquare}
          label={t('pull.comment')}
          {...opens(isOpen && hasUnsent ? 'commented' : 'comment')}
        />
      </Slot>
      {isOpen && (
        <>
          <Slot share={shares.changes}>
            <BarButton
              icon={FileDiff}
              label={t('pull.requestChanges')}
              {...opens('changes_requested')}
              disabledReason={block ?? (pull.isMine ? t('pull.ownPull') : null)}
            />
          </Slot>
          <Slot share={shares.close}>
            <BarButton icon={GitPullRequestClosed} label={t('pull.close.action')} {...opens('close')} />
          </Slot>
        </>
      )}
      {!isOpen && (
        <Slot share={shares.changes + shares.close}>
          {pull.state === 'closed' && (
            <BarButton icon={GitPullRequest} label={t('pull.reopen.action')} {...opens('reopen')} />
          )}
        </Slot>
      )}
    </>
  );
}

function MainActions({ pull, showNewCommits, review, onOpen, shares }: GroupProps) {
  const { t } = useTranslation();
  const block = useWriteBlock(pull.hostId);
  const login = useHost(pull.hostId)?.login ?? null;
  const obstacle = whyNotMergeable(pull);
  if (obstacle === 'notOpen') {
    return (
      <>
        <Slot share={shares.approve}>
          <ActionBadge
            tone={pull.state === 'merged' ? 'merged' : 'danger'}
            label={t(`pull.state.${pull.state}`)}
          />
        </Slot>
        <Slot share={shares.merge}>
          <NextButton pull={pull} tone="primary" />
        </Slot>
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
      <Slot share={shares.approve}>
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
      </Slot>
      <Slot share={shares.merge}>
        <ActionButton
          tone={showsApproved ? 'merge' : 'secondary'}
          label={t('merge.action')}
          disabledReason={block ?? (obstacle && t(`merge.blockers.${obstacle}`))}
          onPress={() => onOpen('merge')}
        />
      </Slot>
    </>
  );
}

export function ActionBar(props: Props) {
  const { t } = useTranslation();
  const { shares, small, main } = useBarLayout();
  return (
    <BottomBar role="toolbar" aria-label={t('pull.actions')} className="flex-wrap gap-y-1">
      <View className="flex-row pr-1" style={small}>
        <SmallActions {...props} shares={shares} />
      </View>
      <View className="flex-row items-center gap-1.5" style={main}>
        <MainActions {...props} shares={shares} />
      </View>
    </BottomBar>
  );
}
