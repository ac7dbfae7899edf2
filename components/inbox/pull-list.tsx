import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { GradualList } from '@/components/ui/gradual-list';
import { Spinner } from '@/components/ui/spinner';
import { usePullToRefresh } from '@/components/ui/use-pull-to-refresh';
import { pullKey, type PullSummary } from '@/lib/model/pull';
import { PullRow, type RowView } from './pull-row';

// New rows at the top should be seen, not scrolled past.
const STAY_AT_TOP = { disabled: true };

interface Props {
  pulls: PullSummary[];
  view: RowView;
  /** The list returns to its top when this changes. */
  scrollKey: string;
  header: ReactElement;
  empty: ReactElement;
  isLoadingMore: boolean;
  /** Given while more pages remain. */
  onMore?(): void;
  onRefresh(): Promise<unknown>;
}

export function PullList({ pulls, view, scrollKey, header, empty, isLoadingMore, onMore, onRefresh }: Props) {
  const { t } = useTranslation();
  const list = useRef<FlashListRef<PullSummary>>(null);
  const hasScrolled = useRef(false);
  useEffect(() => {
    if (hasScrolled.current) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollKey]);

  const footer = (
    <View className="min-h-16 items-center justify-center">
      {isLoadingMore && pulls.length > 0 ? (
        <Spinner />
      ) : (
        onMore && <Button tone="link" label={t('inbox.loadMore')} onPress={onMore} />
      )}
    </View>
  );
  return (
    <View className="w-full max-w-prose flex-1 self-center border-t border-line">
      <GradualList
        ref={list}
        data={pulls}
        keyExtractor={pullKey}
        renderItem={useCallback(
          ({ item }: { item: PullSummary }) => (
            <PullRow row={item} view={view} />
          ),
          [view],
        )}
        // Every mounted row asks its host for a status.
        drawDistance={120}
        waitsForScroll
        maintainVisibleContentPosition={STAY_AT_TOP}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        ListFooterComponent={footer}
        onScroll={({ nativeEvent }) => (hasScrolled.current = nativeEvent.contentOffset.y > 0)}
        // A short list is always at its end, and would page through every repository unasked.
        onEndReached={() => hasScrolled.current && onMore?.()}
        refreshControl={usePullToRefresh(onRefresh)}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
