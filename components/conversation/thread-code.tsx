import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeExcerpt } from '@/components/diff/code-excerpt';
import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { commentedLines, hunkLines, placeThread } from '@/lib/diff/anchor';
import type { LineRange } from '@/lib/model/diff';
import type { PullRequest } from '@/lib/model/pull';
import type { LineThread } from '@/lib/model/thread';
import { useHostQuery } from '@/lib/queries/host-query';
import { filesRead } from '@/lib/queries/pull-reads';

const FEWEST_LINES = 3;
const MOST_LINES = 8;

interface Props {
  pull: PullRequest;
  thread: LineThread;
  onOpen(range: LineRange): void;
}

function excerptOf(thread: LineThread) {
  const count = Math.min(Math.max(commentedLines(thread).length, FEWEST_LINES), MOST_LINES);
  return hunkLines(thread)
    .slice(-count)
    .map(({ sign, text, oldNumber, newNumber }) => ({ sign, text, number: newNumber ?? oldNumber }));
}

function nameOf(path: string, range: LineRange | null): string {
  if (!range) return path;
  return range.start ? `${path}:${range.start.line}–${range.line}` : `${path}:${range.line}`;
}

/** The path and the code as they were commented on. A tap leads to those lines, if the diff still has them. */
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
  const place = nameOf(thread.path, range ?? thread.range);

  const code = (
    <>
      <View className="min-h-9 flex-row items-center gap-2 bg-canvas py-1.5 pl-3.5 pr-2">
        <Text size="code" color="muted" className="flex-1">
          {place}
        </Text>
        {isOutdated && <Tag tone="pending" label={t('conversation.outdated')} />}
        {range && <Icon icon={ChevronRight} color="muted" size={16} />}
      </View>
      <CodeExcerpt path={thread.path} lines={lines} />
    </>
  );
  if (!range) return code;
  return (
    <Touchable
      label={t('conversation.showInDiff', { place })}
      accessibilityHint={lines[lines.length - 1]?.text}
      onPress={() => onOpen(range)}
      className="min-h-11"
    >
      {code}
    </Touchable>
  );
}
