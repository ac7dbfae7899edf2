import CircleSlash from 'lucide-react-native/icons/circle-slash';
import Eye from 'lucide-react-native/icons/eye';
import GitBranch from 'lucide-react-native/icons/git-branch';
import GitCommitHorizontal from 'lucide-react-native/icons/git-commit-horizontal';
import GitMerge from 'lucide-react-native/icons/git-merge';
import GitPullRequest from 'lucide-react-native/icons/git-pull-request';
import GitPullRequestClosed from 'lucide-react-native/icons/git-pull-request-closed';
import GitPullRequestDraft from 'lucide-react-native/icons/git-pull-request-draft';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { formatAge } from '@/lib/i18n/format';
import { GHOST } from '@/lib/model/person';
import type { ThreadEvent } from '@/lib/model/thread';

const LOOKS = {
  pushed: { icon: GitCommitHorizontal, color: 'muted' },
  forcePushed: { icon: RotateCcw, color: 'muted' },
  reviewRequested: { icon: Eye, color: 'muted' },
  reviewDismissed: { icon: CircleSlash, color: 'muted' },
  readyForReview: { icon: GitPullRequest, color: 'muted' },
  convertedToDraft: { icon: GitPullRequestDraft, color: 'muted' },
  renamed: { icon: Pencil, color: 'muted' },
  labeled: { icon: Tag, color: 'muted' },
  closed: { icon: GitPullRequestClosed, color: 'danger' },
  reopened: { icon: GitPullRequest, color: 'success' },
  merged: { icon: GitMerge, color: 'merged' },
  branchDeleted: { icon: GitBranch, color: 'muted' },
} as const;

export function EventRow({ item: { event, author, subject, count, createdAt } }: { item: ThreadEvent }) {
  const { t } = useTranslation();
  const sentence = t(`conversation.event.${event}`, {
    login: author.login,
    subject: subject ?? (event === 'reviewRequested' ? GHOST.login : ''),
    count: count ?? 1,
  });
  return (
    <View className="flex-row items-center gap-2 px-3.5 py-1">
      <Icon {...LOOKS[event]} size={16} />
      <Text size="detail" color="muted" className="flex-1">
        {`${sentence} · ${formatAge(createdAt)}`}
      </Text>
    </View>
  );
}
