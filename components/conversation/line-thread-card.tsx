import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Markdown } from '@/components/markdown/markdown';
import { useTaps } from '@/components/markdown/use-taps';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { commentedLines } from '@/lib/diff/anchor';
import { formatAge } from '@/lib/i18n/format';
import { pullKey, type PullRequest } from '@/lib/model/pull';
import type { Comment, LineThread } from '@/lib/model/thread';
import type { DiffTarget } from '@/lib/model/diff';
import { useCan } from '@/lib/queries/host-state';
import { Byline } from './byline';
import { ReplySheet } from './reply-sheet';
import { ThreadCode } from './thread-code';

/** A thread is one list row, so a very long one shows its latest replies first. */
const REPLIES_AT_ONCE = 20;

interface Props {
  pull: PullRequest;
  thread: LineThread;
  /** With it the card also shows the code, which leads to the diff. */
  onOpenCode?(target: DiffTarget): void;
}

export function LineThreadCard({ pull, thread, onOpenCode }: Props) {
  const { t } = useTranslation();
  const can = useCan(pull.hostId);
  const [taps, showEarlier] = useTaps(`${pullKey(pull)}/replies/${thread.id}`);
  const suggestionBase = useMemo(() => commentedLines(thread).map(({ text }) => text), [thread]);
  // The sheet keeps the thread that it was opened for, even if the list recycles this card under it.
  const [replyingTo, setReplyingTo] = useState<{ thread: LineThread; suggestionBase: string[] }>();

  const [first, ...replies] = thread.comments;
  const earlierCount = Math.max(replies.length - REPLIES_AT_ONCE * (taps + 1), 0);
  const byline = ({ author, createdAt }: Comment) => (
    <Byline hostId={pull.hostId} author={author} when={formatAge(createdAt)} />
  );
  const text = ({ id, body }: Comment) => (
    <Markdown
      id={`line/${id}`}
      source={body}
      pull={pull}
      path={thread.path}
      suggestionBase={suggestionBase}
    />
  );

  return (
    <Card role="article">
      {onOpenCode && <ThreadCode pull={pull} thread={thread} onOpen={onOpenCode} />}
      {first && (
        <View className="px-3.5 pb-3">
          <View className="min-h-11 flex-row items-center">
            {byline(first)}
            {can.write && can.commentOnLines && (
              <Button
                tone="link"
                isSmall
                className="-mr-2"
                label={t('conversation.reply')}
                onPress={() => setReplyingTo({ thread, suggestionBase })}
              />
            )}
          </View>
          {text(first)}
        </View>
      )}
      {earlierCount > 0 && (
        <View className="border-t border-line">
          <Button
            tone="link"
            isSmall
            label={t('conversation.earlierReplies', { count: Math.min(earlierCount, REPLIES_AT_ONCE) })}
            onPress={showEarlier}
          />
        </View>
      )}
      {replies.slice(earlierCount).map((reply) => (
        <View key={reply.id} className="gap-2 border-t border-line px-3.5 py-3">
          {byline(reply)}
          {text(reply)}
        </View>
      ))}
      {replyingTo && <ReplySheet pull={pull} {...replyingTo} onClose={() => setReplyingTo(undefined)} />}
    </Card>
  );
}
