import { useMemo, useState } from 'react';
import type { Fold, LogDocument } from '@/lib/logs/document';
import { foldsOpenAtFirst, openingLine, reveal, toggle, visibleRows } from '@/lib/logs/rows';

/** Where a line is put, from 0 at the top of the list to 1 at its bottom. */
export const PLACES = { high: 0.15, middle: 0.4, low: 0.8 };

/** A new object means scroll there. */
export interface Jump {
  line: number;
  place: number;
}

/** Above the first line, where the first step's title is. */
const TOP = -1;

const openingJump = (log: LogDocument): Jump =>
  log.failureLine === null
    ? { line: openingLine(log) || TOP, place: 0 }
    : { line: log.failureLine, place: PLACES.low };

/** Which folds are open, which line is selected, and where the list was last sent. */
export function useLogPlace(log: LogDocument) {
  const [open, setOpen] = useState(() => foldsOpenAtFirst(log));
  const [selected, select] = useState(log.failureLine);
  const [jump, setJump] = useState(() => openingJump(log));
  const rows = useMemo(() => visibleRows(log, open), [log, open]);

  const actions = useMemo(
    () => ({
      select,
      goToEdge: (to: 'top' | 'end') =>
        setJump(to === 'top' ? { line: TOP, place: 0 } : { line: log.lineStarts.length, place: 1 }),
      goToLine(line: number, place: number) {
        setOpen((before) => reveal(log, before, line));
        select(line);
        setJump({ line, place });
      },
      toggleFold: (fold: Fold) => setOpen((before) => toggle(before, fold)),
      /** For a fold whose title has scrolled away, and so has to be brought back. */
      closeFold(fold: Fold) {
        setOpen((before) => toggle(before, fold));
        setJump({ line: fold.firstLine, place: 0 });
      },
      setAllOpen(isOpen: boolean) {
        setOpen(new Set(isOpen ? [...log.steps, ...log.groups] : []));
        setJump({ line: TOP, place: 0 });
      },
    }),
    [log],
  );
  return { rows, open, selected, jump, ...actions };
}

export type LogPlace = ReturnType<typeof useLogPlace>;
