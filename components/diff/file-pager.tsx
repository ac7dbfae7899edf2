import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { useInstantChoice } from '@/components/ui/use-instant-choice';
import type { FileDiff } from '@/lib/model/diff';
import type { PullRequest } from '@/lib/model/pull';
import { useViewed } from '@/lib/storage/viewed';
import { DraftingContext } from './drafting';
import { FilePicker } from './file-picker';
import { usePagerRoom } from './use-pager-room';

interface Props {
  pull: PullRequest;
  file: FileDiff;
  files: FileDiff[];
  /** The whole diff. A mark is for a file's whole change, even while only a part of it is shown. */
  allFiles: FileDiff[];
  onChoose(path: string): void;
}

/** Viewed comes first, which keeps it at the other end of the screen from Approve. */
export function FilePager({ pull, file: drawn, files, allFiles, onChoose }: Props) {
  const { t } = useTranslation();
  const [file, step] = useInstantChoice(drawn, ({ path }) => onChoose(path));
  const [isPicking, setPicking] = useState(false);
  const { drafts } = useContext(DraftingContext);
  const fits = usePagerRoom(files.length);
  const marks = useViewed(pull);
  const byPath = useMemo(() => new Map(allFiles.map((whole) => [whole.path, whole])), [allFiles]);
  const wholeOf = (shown: FileDiff) => byPath.get(shown.path) ?? shown;
  const isViewed = marks.isViewed(wholeOf(file));
  const viewed = {
    role: 'checkbox',
    'aria-checked': isViewed,
    label: t('diff.viewed'),
    icon: isViewed ? SquareCheck : Square,
    onPress: () => marks.setViewed(wholeOf(file), !isViewed),
  } as const;

  const index = files.indexOf(file);
  const place = { position: index + 1, total: files.length };
  const stepTo = (other?: FileDiff) =>
    ({ color: 'accent', disabled: !other, onPress: () => other && step(other) }) as const;
  return (
    <>
      {fits('', drafts.length > 0 ? 44 : 0) ? (
        <Chip {...viewed} placement="shrink" isActive={isViewed} />
      ) : (
        <IconButton {...viewed} color={isViewed ? 'accent' : 'ink'} />
      )}
      <IconButton icon={ChevronLeft} label={t('diff.pager.previous')} {...stepTo(files[index - 1])} />
      <Chip
        label={t('diff.pager.choose', place)}
        text={t('diff.pager.position', place)}
        endIcon={ChevronDown}
        onPress={() => setPicking(true)}
      />
      <IconButton icon={ChevronRight} label={t('diff.pager.next')} {...stepTo(files[index + 1])} />
      {isPicking && (
        <FilePicker
          pull={pull}
          files={files}
          index={index}
          isViewed={(shown) => marks.isViewed(wholeOf(shown))}
          onChoose={(path) => {
            setPicking(false);
            onChoose(path);
          }}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
