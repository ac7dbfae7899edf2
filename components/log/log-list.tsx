import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { foldAt, groupTitledBy, type LogDocument, type StepFold } from '@/lib/logs/document';
import { openingLine, rowIndexOf, type LogRow } from '@/lib/logs/rows';
import { LogLine } from './log-line';
import { metricsOf, rowAbove, unwrappedWidth } from './log-metrics';
import { StepRow } from './step-row';
import { PLACES, type LogPlace } from './use-log-place';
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
  return y >= top && y + height <= top + list.getWindowSize().height;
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
  const [isLoaded, setLoaded] = useState(false);

  // Starting from an estimate draws one screen of rows. Measuring first and scrolling would draw three.
  const [firstIndex] = useState(() => {
    const index = rowIndexOf(rows, openingLine(log));
    const room = { width, height: (height - insets.top - insets.bottom - takenHeight) * PLACES.low };
    if (log.failureLine !== null) return rowAbove(log, rows, index, room, metrics);
    return openingLine(log) === 0 ? 0 : index;
  });

  function noteTopStep() {
    const row = rows[list.current?.getFirstVisibleIndex() ?? 0];
    onTopStep(typeof row === 'number' ? foldAt(log.steps, row) : undefined);
  }

  const scroll = useEffectEvent(() => {
    const to = jump?.to ?? (log.failureLine !== null && { line: log.failureLine, place: PLACES.low });
    if (to === 'top') list.current?.scrollToTop({ animated: false });
    else if (to === 'end') list.current?.scrollToEnd({ animated: false });
    else if (to && list.current && !isInView(list.current, rowIndexOf(rows, to.line))) {
      void list.current.scrollToIndex({ index: rowIndexOf(rows, to.line), viewPosition: to.place });
    }
    noteTopStep();
  });
  useEffect(() => {
    if (!isLoaded) return undefined;
    // Before any jump, this mends an estimate that has left the failure out of view.
    const timer = setTimeout(scroll, jump ? 0 : SETTLED_MS);
    return () => clearTimeout(timer);
  }, [jump, isLoaded]);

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
          ref={list}
          data={rows}
          renderItem={renderRow}
          keyExtractor={keyOf}
          getItemType={typeOf}
          initialScrollIndex={firstIndex}
          keyboardShouldPersistTaps="handled"
          onLoad={() => setLoaded(true)}
          onScroll={noteTopStep}
        />
      </ScrollView>
      {wholeLine !== null && <WholeLineSheet log={log} line={wholeLine} onClose={() => setWholeLine(null)} />}
    </View>
  );
}
