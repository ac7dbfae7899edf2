import Check from 'lucide-react-native/icons/check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Search from 'lucide-react-native/icons/search';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { GradualList } from '@/components/ui/gradual-list';
import { Icon } from '@/components/ui/icon';
import { formatLineCounts, LineCounts } from '@/components/ui/line-counts';
import { SearchBox } from '@/components/ui/search-box';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsCramped } from '@/components/ui/use-is-cramped';
import type { FileDiff } from '@/lib/model/diff';
import type { PullRequest } from '@/lib/model/pull';
import { useThread } from '@/lib/queries/pull-reads';
import { useLineDrafts } from '@/lib/storage/line-drafts';
import { StatusTag } from './status-tag';
import { splitPath } from './wording';

const ROWS_ABOVE_CURRENT = 3;

interface RowProps {
  file: FileDiff;
  comments: number;
  isCurrent: boolean;
  isViewed: boolean;
  onChoose(path: string): void;
}

const FileRow = memo(function FileRow({ file, comments, isCurrent, isViewed, onChoose }: RowProps) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  const { additions, deletions } = file;
  const { folder, name } = splitPath(file.path);
  const accessibleNameParts = [
    name,
    folder,
    file.status !== 'modified' && t(`diff.status.${file.status}`),
    additions + deletions > 0 && formatLineCounts(file),
    comments > 0 && t('diff.picker.comments', { count: comments }),
    isViewed && t('diff.viewed'),
  ];
  return (
    <Touchable
      label={accessibleNameParts.filter(Boolean).join(', ')}
      accessibilityState={{ selected: isCurrent }}
      onPress={() => onChoose(file.path)}
      className={`min-h-14 flex-row flex-wrap content-center items-center gap-x-2 border-b border-line px-4 py-2 ${isCurrent ? 'bg-accent-soft' : 'bg-surface'}`}
    >
      <View className={isCramped ? 'w-full' : 'flex-1'}>
        <Text face="medium" color={isViewed ? 'muted' : 'ink'}>
          {name}
        </Text>
        {folder ? (
          <Text size="detail" color="muted" numberOfLines={1} ellipsizeMode="head">
            {folder}
          </Text>
        ) : null}
      </View>
      <View className="items-end gap-0.5">
        <StatusTag status={file.status} />
        {additions + deletions > 0 && <LineCounts additions={additions} deletions={deletions} />}
      </View>
      {comments > 0 && (
        <View className="flex-row items-center gap-1">
          <Icon icon={MessageSquare} color="accent" size={16} />
          <Text size="caption" color="accent">
            {comments}
          </Text>
        </View>
      )}
      <View className="w-5">{isViewed && <Icon icon={Check} color="success" />}</View>
    </Touchable>
  );
});

function useCommentCounts(pull: PullRequest): Map<string, number> {
  const items = useThread(pull).data;
  const drafts = useLineDrafts(pull);
  return useMemo(() => {
    const counts = new Map<string, number>();
    const add = (path: string, count: number) => counts.set(path, (counts.get(path) ?? 0) + count);
    for (const item of items ?? []) if (item.type === 'lineThread') add(item.path, item.comments.length);
    for (const { pin } of drafts) add(pin.range.path, 1);
    return counts;
  }, [items, drafts]);
}

interface Props {
  pull: PullRequest;
  files: FileDiff[];
  index: number;
  isViewed(file: FileDiff): boolean;
  onChoose(path: string): void;
  onClose(): void;
}

export function FilePicker({ pull, files, index, isViewed, onChoose, onClose }: Props) {
  const { t } = useTranslation();
  const comments = useCommentCounts(pull);
  const [typed, setTyped] = useState('');
  // Null at first, so that the sheet answers the tap before its rows are made.
  const search = useDeferredValue<string | null>(typed.trim().toLowerCase(), null);
  const found = useMemo(() => {
    if (!search) return files;
    const words = search.split(/\s+/);
    return files.filter(({ path, previousPath }) => {
      const names = `${path} ${previousPath ?? ''}`.toLowerCase();
      return words.every((word) => names.includes(word));
    });
  }, [files, search]);

  return (
    <Sheet layout="list" title={t('diff.picker.title')} onClose={onClose}>
      <View className="gap-2 border-b border-line px-4 pb-2">
        <SearchBox label={t('diff.picker.search')} value={typed} onChangeText={setTyped} />
        <Text size="detail" color="muted">
          {t('diff.picker.progress', { viewed: files.filter(isViewed).length, total: files.length })}
        </Text>
      </View>
      {found.length === 0 && (
        <EmptyState icon={Search} title={t('diff.picker.noMatch')} detail={t('diff.picker.noMatchDetail')} />
      )}
      {found.length > 0 && search !== null && (
        <GradualList
          key={search}
          data={found}
          keyExtractor={({ path }) => path}
          initialScrollIndex={search || index <= ROWS_ABOVE_CURRENT ? undefined : index - ROWS_ABOVE_CURRENT}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => (
            <FileRow
              file={item}
              comments={comments.get(item.path) ?? 0}
              isCurrent={item === files[index]}
              isViewed={isViewed(item)}
              onChoose={onChoose}
            />
          )}
        />
      )}
    </Sheet>
  );
}
