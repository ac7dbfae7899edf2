import MessageSquare from 'lucide-react-native/icons/message-square';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { TONES } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { LineRange } from '@/lib/model/diff';
import type { PullRequest } from '@/lib/model/pull';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';
import { DraftCard } from './draft-card';
import { DraftingContext } from './drafting';
import { usePagerRoom } from './use-pager-room';

interface Props {
  pull: PullRequest;
  fileCount: number;
  onShow(range: LineRange): void;
}

/** Counts the unsent line comments, and lists them: also those whose file has left the pull request. */
export function UnsentComments({ pull, fileCount, onShow }: Props) {
  const { t } = useTranslation();
  const fits = usePagerRoom(fileCount);
  const { drafts, moving, move, edit } = useContext(DraftingContext);
  const [isOpen, setOpen] = useState(false);
  if (isOpen && drafts.length === 0) setOpen(false);
  if (drafts.length === 0) return null;

  const closing =
    <T,>(next: (value: T) => void) =>
    (value: T) => {
      setOpen(false);
      next(value);
    };
  const pendingCount = drafts.filter(({ draft }) => draft.isPending).length;
  const count = pendingCount || drafts.length;
  const label = t(pendingCount ? 'diff.pager.pending' : 'diff.pager.drafts', { count });
  const { box, color } =
    TONES[drafts.some(({ range }) => !range) ? 'danger' : pendingCount ? 'pending' : 'neutral'];
  const hasWords = fits(label, 16);
  return (
    <>
      <Touchable
        label={label}
        onPress={() => setOpen(true)}
        className="ml-auto min-h-11 min-w-11 shrink justify-center"
      >
        <View className={`flex-row items-center justify-center gap-1 rounded-tag px-2 py-1 ${box}`}>
          {!hasWords && <Icon icon={MessageSquare} color={color} size={14} />}
          <Text size="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {hasWords ? label : count}
          </Text>
        </View>
      </Touchable>
      {isOpen && (
        <Sheet title={t('diff.draft.title')} onClose={() => setOpen(false)}>
          {pendingCount > 0 && (
            <Text size="detail" color="muted">
              {t('diff.draft.howToSend')}
            </Text>
          )}
          <DraftingContext value={{ drafts, moving, move: closing(move), edit: closing(edit) }}>
            {drafts.map((placed) => (
              <DraftCard key={placed.draft.id} pull={pull} {...placed} onShow={closing(onShow)} />
            ))}
          </DraftingContext>
        </Sheet>
      )}
    </>
  );
}
