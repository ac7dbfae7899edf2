import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LineThreadCard } from '@/components/conversation/line-thread-card';
import { Text } from '@/components/ui/text';
import { placeThread } from '@/lib/diff/anchor';
import type { Note } from '@/lib/diff/rows';
import type { FileDiff } from '@/lib/model/diff';
import type { PullRequest } from '@/lib/model/pull';
import type { LineThread, ThreadItem } from '@/lib/model/thread';
import type { PlacedDraft } from '@/lib/queries/diff-pending';
import { DraftCard } from './draft-card';
import { describeRange } from './wording';

export type FileNote = Note & ({ thread: LineThread } | { placed: PlacedDraft } | { fact: string });

/** The threads and unsent comments of a file of the whole diff. Outdated threads stay in Conversation. */
export function notesOf(file: FileDiff, items: ThreadItem[], drafts: PlacedDraft[]): FileNote[] {
  const threads = items.flatMap((thread) => {
    if (thread.type !== 'lineThread' || thread.path !== file.path) return [];
    const point = placeThread(thread, [file]);
    return point || (!thread.range && !thread.outdated) ? { key: `thread/${thread.id}`, point, thread } : [];
  });
  const own = drafts.filter(({ draft, range }) => (range ?? draft.pin.range).path === file.path);
  return [
    ...threads,
    ...own.map((placed) => ({ key: `draft/${placed.draft.id}`, point: placed.range, placed })),
  ];
}

const ThreadCard = memo(LineThreadCard);

export function NoteRow({
  pull,
  note,
  isByItsLine,
}: {
  pull: PullRequest;
  note: FileNote;
  isByItsLine: boolean;
}) {
  const { t } = useTranslation();
  if ('fact' in note)
    return (
      <Text size="detail" color="muted" className="px-4 py-2">
        {note.fact}
      </Text>
    );
  return (
    // The key keeps one card's open question from passing to the card that takes over its row.
    <View key={note.key} className="w-full max-w-prose gap-1 self-center px-3 py-2">
      {note.point && !isByItsLine && (
        <Text size="caption" color="muted">
          {describeRange(t, note.point)}
        </Text>
      )}
      {'thread' in note ? (
        <ThreadCard pull={pull} thread={note.thread} />
      ) : (
        <DraftCard pull={pull} {...note.placed} />
      )}
    </View>
  );
}
