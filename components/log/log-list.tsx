import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { foldAt, groupTitledBy, type LogDocument, type StepFold } from '@/lib/logs/document';
import { rowIndexOf, type LogRow } from '@/lib/logs/rows';
import { LogLine } from './log-line';
import { metricsOf, rowAbove, unwrappedWidth } from './log-metrics';
import { StepRow } from './step-row';
import type { Jump, LogPlace } from './use-log-place';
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

function isInView(list: FlashListRef<LogRow>, index: number): boolean {
  const { y = -1, height = 0 } = list.getLayout(index) ?? {};
  const top = list.getAbsoluteLastScrollOffset();
  return y >= top - 1 && y + height <= top + list.getWindowSize().height + 1;
}

export function LogList({ log, place, wraps, showsTime, query, takenHeight, onTopStep }: Props) {
  const { t } = useTranslation();
  const { rows, open, jump } = place;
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

  function noteTopStep() {
    const row = rows[list.current?.getFirstVisibleIndex() ?? 0];
    onTopStep(typeof row === 'number' ? foldAt(log.steps, row) : undefined);
  }

  const follow = useEffectEvent(() => {
    if (!list.current || jump === mount.jump) return;
    if (isInView(list.current, rowIndexOf(rows, jump.line))) return noteTopStep();
    setMount({ key: mount.key + 1, firstRow: firstRowFor(jump, list.current.getWindowSize().height), jump });
  });
  useEffect(() => {
    const timer = setTimeout(follow);
    return () => clearTimeout(timer);
  }, [jump]);

  const mendEstimate = useEffectEvent(() => {
    const index = rowIndexOf(rows, jump.line);
    if (list.current && !isInView(list.current, index)) {
      void list.current.scrollToIndex({ index, viewPosition: jump.place });
    }
    noteTopStep();
  });
  useEffect(() => {
    if (loadedKey !== mount.key) return undefined;
    const timer = setTimeout(mendEstimate, SETTLED_MS);
    return () => clearTimeout(timer);
  }, [loadedKey, mount.key]);

  function renderRow({ item: row }: { item: LogRow }) {
    if (typeof row !== 'number')
      return <StepRow step={row} isOpen={open.has(row)} onPress={place.toggleFold} />;
    const group = groupTitledBy(log, row);
    return (
      <LogLine
        log={log}
        line={row}
        gutter={metrics.gutter}
        showsTime={showsTime}
        query={query}
        isError={errors.has(row)}
        isSelected={row === place.selected}
        isOpen={group && open.has(group)}
        onSelect={place.select}
        onToggle={place.toggleFold}
        onShowWhole={setWholeLine}
      />
    );
  }

  return (
    <View role="region" aria-label={t('log.title')} className="flex-1 bg-surface">
      <ScrollView
        horizontal
        bounces={false}
        scrollEnabled={!wraps}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ minWidth: '100%', width: wraps ? '100%' : wideWidth }}
      >
        <FlashList
          key={mount.key}
          ref={list}
          data={rows}
          renderItem={renderRow}
          keyExtractor={keyOf}
          getItemType={typeOf}
          initialScrollIndex={mount.firstRow}
          keyboardShouldPersistTaps="handled"
          onLoad={() => setLoadedKey(mount.key)}
          onScroll={noteTopStep}
        />
      </ScrollView>
      {wholeLine !== null && <WholeLineSheet log={log} line={wholeLine} onClose={() => setWholeLine(null)} />}
    </View>
  );
}
