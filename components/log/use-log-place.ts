import { useMemo, useState } from 'react';
import type { Fold, LogDocument } from '@/lib/logs/document';
import { foldsOpenAtFirst, reveal, toggle, visibleRows } from '@/lib/logs/rows';

/** Where a line is put, from 0 at the top of the list to 1 at its bottom. */
export const PLACES = { high: 0.15, middle: 0.4, low: 0.8 };

type Jump = 'top' | 'end' | { line: number; place: number };

/** Which folds are open, which line is selected, and where the list was last sent. */
export function useLogPlace(log: LogDocument) {
  const [open, setOpen] = useState(() => foldsOpenAtFirst(log));
  const [selected, select] = useState(log.failureLine);
  const [jump, setJump] = useState<{ to: Jump } | null>(null);
  const rows = useMemo(() => visibleRows(log, open), [log, open]);

  const actions = useMemo(
    () => ({
      select,
      goToEdge: (to: 'top' | 'end') => setJump({ to }),
      goToLine(line: number, place: number) {
        setOpen((before) => reveal(log, before, line));
        select(line);
        setJump({ to: { line, place } });
      },
      toggleFold: (fold: Fold) => setOpen((before) => toggle(before, fold)),
      /** For a fold whose title has scrolled away, and so has to be brought back. */
      closeFold(fold: Fold) {
        setOpen((before) => toggle(before, fold));
        setJump({ to: { line: fold.firstLine, place: 0 } });
      },
      setAllOpen(isOpen: boolean) {
        setOpen(new Set(isOpen ? [...log.steps, ...log.groups] : []));
        setJump({ to: 'top' });
      },
    }),
    [log],
  );
  return { rows, open, selected, jump, ...actions };
}

export type LogPlace = ReturnType<typeof useLogPlace>;
