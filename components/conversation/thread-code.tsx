import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { CodeExcerpt } from '@/components/diff/code-excerpt';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { commentedLines, hunkLines, placeThread } from '@/lib/diff/anchor';
import type { DiffTarget, LineRange } from '@/lib/model/diff';
import type { PullRequest } from '@/lib/model/pull';
import type { LineThread } from '@/lib/model/thread';
import { useHostQuery } from '@/lib/queries/host-query';
import { filesRead } from '@/lib/queries/pull-reads';

const FEWEST_LINES = 3;
const MOST_LINES = 8;

interface Props {
  pull: PullRequest;
  thread: LineThread;
  onOpen(target: DiffTarget): void;
}

function excerptOf(thread: LineThread) {
  const count = Math.min(Math.max(commentedLines(thread).length, FEWEST_LINES), MOST_LINES);
  return hunkLines(thread)
    .slice(-count)
    .map(({ sign, text, oldNumber, newNumber }) => ({ sign, text, number: newNumber ?? oldNumber }));
}

function formatLocation(path: string, range: LineRange | null): string {
  if (!range) return path;
  return range.start ? `${path}:${range.start.line}–${range.line}` : `${path}:${range.line}`;
}

/** The commented path and code. A tap opens those lines in the diff, or else their file. */
export function ThreadCode({ pull, thread, onOpen }: Props) {
  const { t } = useTranslation();
  const needsFiles = thread.outdated === null;
  const { data: files } = useHostQuery(filesRead(pull), { enabled: needsFiles });
  const lines = useMemo(() => excerptOf(thread), [thread]);
  const range = useMemo(
    () => (needsFiles && !files ? thread.range : placeThread(thread, files ?? [])),
    [needsFiles, thread, files],
  );
  const isOutdated = thread.outdated ?? (thread.range !== null && range === null);
  const location = formatLocation(thread.path, range ?? thread.range);
  const isFileInDiff = files ? files.some(({ path }) => path === thread.path) : !isOutdated;
  const target = range ?? (isFileInDiff ? { path: thread.path } : null);

  const header = (
    <View className="min-h-11 flex-row items-center gap-2 bg-canvas py-1.5 pl-3.5 pr-2">
      <Text size="code" color="muted" className="flex-1">
        {location}
      </Text>
      {isOutdated && <Tag tone="pending" label={t('conversation.outdated')} />}
      {target && <Icon icon={ChevronRight} color="muted" size={16} />}
    </View>
  );
  const excerpt = <CodeExcerpt path={thread.path} lines={lines} />;
  if (!target) {
    return (
      <>
        {header}
        {excerpt}
      </>
    );
  }

  const actionLabel = t('conversation.showInDiff', { location: formatLocation(thread.path, range) });
  const openTarget = () => onOpen(target);
  return (
    <>
      <Touchable
        label={isOutdated ? `${location}, ${t('conversation.outdated')}` : actionLabel}
        accessibilityHint={isOutdated ? actionLabel : undefined}
        onPress={openTarget}
      >
        {header}
      </Touchable>
      {/* Not an accessibility element, so that a screen reader reads the code lines inside it. */}
      <Pressable accessible={false} tabIndex={-1} onPress={openTarget} className="active:opacity-60">
        {excerpt}
      </Pressable>
    </>
  );
}
