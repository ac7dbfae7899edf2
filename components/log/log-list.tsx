import type { FlashListRef } from '@shopify/flash-list';
import { startTransition, useCallback, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GradualList } from '@/components/ui/gradual-list';
import { isItemVisible, jumpToIndex } from '@/components/ui/list-scrolling';
import { foldAt, groupTitledBy, type LogDocument, type StepFold } from '@/lib/logs/document';
import { lineOfRow, rowIndexOf, type LogRow } from '@/lib/logs/rows';
import { LogLine } from './log-line';
import { metricsOf, rowAbove, unwrappedWidth } from './log-metrics';
import { StepRow } from './step-row';
import { PLACES, type Jump, type LogPlace } from './use-log-place';
import { WholeLineSheet } from './whole-line-sheet';

/** FlashList keeps returning to its first row for 100 ms. */
const SETTLED_MS = 120;

const keyOf = (row: LogRow) => (typeof row === 'number' ? `${row}` : `step ${row.firstLine}`);
const typeOf = (row: LogRow) => typeof row;

interface Props {
  log: LogDocument;
  place: LogPlace;
  wraps: boolean;
  showsTime: boolean;
  query: string;
  /** About how much of the window the bars and the card take. */
  takenHeight: number;
  /** Gets the step whose title has scrolled off the top, if any. */
  onTopStep(step: StepFold | undefined): void;
}

export function LogList({ log, place, wraps, showsTime, query, takenHeight, onTopStep }: Props) {
  const { t } = useTranslation();
  const { rows, open, selected, jump, select, toggleFold } = place;
  const list = useRef<FlashListRef<LogRow>>(null);
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const metrics = useMemo(() => metricsOf(log, fontScale, showsTime), [log, fontScale, showsTime]);
  const wideWidth = useMemo(() => (wraps ? 0 : unwrappedWidth(log, metrics)), [log, metrics, wraps]);
  const errors = useMemo(() => new Set(log.errorLines), [log]);
  const [wholeLine, setWholeLine] = useState<number | null>(null);

  const firstRowFor = (to: Jump, listHeight: number) =>
    rowAbove(
      log,
      rows,
      rowIndexOf(rows, to.line),
      { width: wideWidth || width, height: listHeight * to.place },
      metrics,
    );

  // A jump mounts the list anew at an estimated first row, as opening does, which draws one screen of rows.
  // FlashList's own scrolling across rows that it has not measured can draw over a thousand.
  const [mount, setMount] = useState(() => ({
    key: 0,
    firstRow: firstRowFor(jump, height - insets.top - insets.bottom - takenHeight),
    jump,
  }));
  const [loadedKey, setLoadedKey] = useState<number>();

  /** What the reader is looking at: the selected line while it is in view, or else the top one. */
  const looked = useRef(jump);

  function notePlace() {
    const row = rows[list.current?.getFirstVisibleIndex() ?? 0];
    onTopStep(typeof row === 'number' ? foldAt(log.steps, row) : undefined);
    looked.current =
      list.current && selected !== null && isItemVisible(list.current, rowIndexOf(rows, selected))
        ? { line: selected, place: PLACES.middle }
        : { line: lineOfRow(row ?? 0), place: 0 };
  }

  function mountAt(to: Jump) {
    const listHeight = list.current?.getWindowSize().height ?? 0;
    setMount({ key: mount.key + 1, firstRow: firstRowFor(to, listHeight), jump: to });
  }

  const follow = useEffectEvent(() => {
    if (!list.current || jump === mount.jump) return;
    if (isItemVisible(list.current, rowIndexOf(rows, jump.line))) return notePlace();
    mountAt(jump);
  });
  useEffect(() => {
    const timer = setTimeout(follow);
    return () => clearTimeout(timer);
  }, [jump]);

  // These change the height of every row.
  const keepPlace = useEffectEvent(() =>
    loadedKey === undefined ? undefined : setTimeout(mountAt, 0, looked.current),
  );
  useEffect(() => {
    const timer = keepPlace();
    return () => clearTimeout(timer);
  }, [wraps, showsTime, width]);

  const correctEstimate = useEffectEvent(() => {
    const index = rowIndexOf(rows, mount.jump.line);
    if (list.current && !isItemVisible(list.current, index)) {
      void jumpToIndex(list, index, mount.jump.place);
    }
    notePlace();
  });
  useEffect(() => {
    if (loadedKey !== mount.key) return undefined;
    const timer = setTimeout(correctEstimate, SETTLED_MS);
    return () => clearTimeout(timer);
  }, [loadedKey, mount.key]);

  const renderRow = useCallback(
    ({ item: row }: { item: LogRow }) => {
      if (typeof row !== 'number') return <StepRow step={row} isOpen={open.has(row)} onPress={toggleFold} />;
      const group = groupTitledBy(log, row);
      return (
        <LogLine
          log={log}
          line={row}
          gutter={metrics.gutter}
          showsTime={showsTime}
          query={query}
          isError={errors.has(row)}
          isSelected={row === selected}
          isOpen={group && open.has(group)}
          onSelect={select}
          onToggle={toggleFold}
          onShowWhole={setWholeLine}
        />
      );
    },
    [log, open, metrics, showsTime, query, errors, selected, select, toggleFold],
  );

  return (
    <View role="region" aria-label={t('log.title')} className="flex-1 bg-surface">
      <ScrollView
        horizontal
        bounces={false}
        scrollEnabled={!wraps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ minWidth: '100%', width: wraps ? '100%' : wideWidth }}
      >
        <GradualList
          key={mount.key}
          ref={list}
          data={rows}
          renderItem={renderRow}
          keyExtractor={keyOf}
          getItemType={typeOf}
          initialScrollIndex={mount.firstRow || undefined}
          keyboardShouldPersistTaps="handled"
          onLoad={() => startTransition(() => setLoadedKey(mount.key))}
          onScroll={notePlace}
        />
      </ScrollView>
      {wholeLine !== null && <WholeLineSheet log={log} line={wholeLine} onClose={() => setWholeLine(null)} />}
    </View>
  );
}
