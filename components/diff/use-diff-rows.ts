import { useCallback, useMemo, useState } from 'react';
import { hunksOf, linesIn } from '@/lib/diff/anchor';
import { endOf, sectionsOf, type Extent, type Gap } from '@/lib/diff/context';
import { CONTEXT, type DiffLine } from '@/lib/diff/patch';
import { codeRowsOf } from '@/lib/diff/rows';
import { withoutWhitespaceChanges } from '@/lib/diff/whitespace';
import { failureOf } from '@/lib/http/failure';
import type { LineRange } from '@/lib/model/diff';
import { useFileLines, type ShownFile } from '@/lib/queries/diff-reads';

export interface ViewOptions {
  wraps: boolean;
  isSplit: boolean;
  hidesWhitespace: boolean;
}

/** The rows of one file, and the ways to show more of it. */
export function useDiffRows({ pull, file }: ShownFile, view: ViewOptions, target: LineRange | null) {
  const { isSplit, hidesWhitespace } = view;
  const [asked, setAsked] = useState<Extent[]>([]);
  const [opened, setOpened] = useState<DiffLine[]>([]);

  const hunks = useMemo(
    () => (hidesWhitespace ? withoutWhitespaceChanges(hunksOf(file)) : hunksOf(file)),
    [file, hidesWhitespace],
  );
  const revealed = useMemo((): Extent[] => {
    if (target?.side !== 'new' || linesIn(hunks, target).length > 0) return asked;
    return [...asked, [(target.start ?? target).line - CONTEXT, target.line + CONTEXT + 1]];
  }, [asked, hunks, target]);

  const { data: text, error, isFetching, refetch } = useFileLines(pull, file.path, revealed.length > 0);
  const sections = useMemo(
    () => sectionsOf(hunks, endOf(file), revealed, text),
    [hunks, file, revealed, text],
  );
  return {
    sections,
    hasChanges: hunks.length > 0,
    rows: useMemo(
      () => codeRowsOf(sections, file.path, { isSplit, opened }),
      [sections, file, isSplit, opened],
    ),
    reveal: useCallback(
      (extent: Extent) => {
        setAsked((before) => [...before, extent]);
        if (error) void refetch();
      },
      [error, refetch],
    ),
    isRevealing: useCallback(
      (gap: Gap) => isFetching && revealed.some(([from, to]) => from < gap.to && to > gap.from),
      [isFetching, revealed],
    ),
    openLine: useCallback((line: DiffLine) => setOpened((before) => [...before, line]), []),
    failure: error && !text && revealed.length > 0 ? failureOf(error) : null,
    retry: refetch,
  };
}
