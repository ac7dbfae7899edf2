import type { FlashListRef } from '@shopify/flash-list';
import { memo, useCallback, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GradualList } from '@/components/ui/gradual-list';
import { usePullToRefresh } from '@/components/ui/use-pull-to-refresh';
import type { DiffTarget } from '@/lib/model/diff';
import type { PullRequest } from '@/lib/model/pull';
import type { ThreadItem } from '@/lib/model/thread';
import { useCan } from '@/lib/queries/host-state';
import { useRefreshPull, useThread } from '@/lib/queries/pull-reads';
import { BottomComposer } from './bottom-composer';
import { CommentCard, DescriptionCard } from './comment-card';
import { EventRow } from './event-row';
import { LineThreadCard } from './line-thread-card';
import { ThreadStatus } from './thread-status';
import { useFollowOwnComment } from './use-follow-own-comment';

interface Props {
  pull: PullRequest;
  onOpenDiff(target: DiffTarget): void;
}

const NO_ITEMS: ThreadItem[] = [];
const styles = StyleSheet.create({ content: { paddingTop: 12 } });

const keyOf = ({ type, id }: ThreadItem) => `${type}/${id}`;
const typeOf = ({ type }: ThreadItem) => type;

function Column({ children }: { children: ReactNode }) {
  return <View className="w-full max-w-prose self-center px-3 pb-2.5">{children}</View>;
}

const Entry = memo(function Entry({ item, pull, onOpenDiff }: Props & { item: ThreadItem }) {
  if (item.type === 'event') return <EventRow item={item} />;
  if (item.type === 'lineThread') return <LineThreadCard pull={pull} thread={item} onOpenCode={onOpenDiff} />;
  return <CommentCard pull={pull} item={item} />;
});

export function ConversationTab({ pull, onOpenDiff }: Props) {
  const { t } = useTranslation();
  const can = useCan(pull.hostId);
  const { data, error, refetch } = useThread(pull);
  const items = data ?? NO_ITEMS;
  const refreshControl = usePullToRefresh(useRefreshPull(pull));
  const list = useRef<FlashListRef<ThreadItem>>(null);
  useFollowOwnComment(pull, items, list);

  const renderItem = useCallback(
    ({ item }: { item: ThreadItem }) => (
      <Column>
        <Entry item={item} pull={pull} onOpenDiff={onOpenDiff} />
      </Column>
    ),
    [pull, onOpenDiff],
  );

  return (
    <View className="flex-1">
      <View role="region" aria-label={t('conversation.title')} className="flex-1">
        <GradualList
          ref={list}
          data={items}
          renderItem={renderItem}
          keyExtractor={keyOf}
          getItemType={typeOf}
          refreshControl={refreshControl}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <Column>
              <DescriptionCard pull={pull} />
            </Column>
          }
          ListFooterComponent={
            <Column>
              <ThreadStatus pull={pull} data={data} error={error} refetch={refetch} />
            </Column>
          }
        />
      </View>
      {can.write && <BottomComposer pull={pull} />}
    </View>
  );
}
