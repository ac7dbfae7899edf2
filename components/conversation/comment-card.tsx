import { useTranslation } from 'react-i18next';
import { Markdown } from '@/components/markdown/markdown';
import { Card } from '@/components/ui/card';
import { Tag, VERDICT_TONES } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { formatAge } from '@/lib/i18n/format';
import type { PullRef, PullRequest } from '@/lib/model/pull';
import type { ThreadItem } from '@/lib/model/thread';
import { Byline } from './byline';

const CARD = 'gap-2 px-3.5 py-3';

export function DescriptionCard({ pull }: { pull: PullRequest }) {
  const { t } = useTranslation();
  return (
    <Card role="article" className={CARD}>
      <Byline
        hostId={pull.hostId}
        author={pull.author}
        when={t('conversation.opened', { age: formatAge(pull.createdAt) })}
      />
      {pull.body.trim() ? (
        <Markdown id="description" source={pull.body} pull={pull} />
      ) : (
        <Text face="italic" color="muted">
          {t('conversation.noDescription')}
        </Text>
      )}
    </Card>
  );
}

interface Props {
  pull: PullRef;
  item: Extract<ThreadItem, { type: 'comment' | 'review' }>;
}

export function CommentCard({ pull, item }: Props) {
  const { t } = useTranslation();
  return (
    <Card role="article" className={CARD}>
      <Byline hostId={pull.hostId} author={item.author} when={formatAge(item.createdAt)}>
        {item.type === 'review' && (
          <Tag tone={VERDICT_TONES[item.reviewState]} label={t(`common.verdict.${item.reviewState}`)} />
        )}
      </Byline>
      {item.body !== '' && <Markdown id={`${item.type}/${item.id}`} source={item.body} pull={pull} />}
    </Card>
  );
}
