import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffectEvent, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, Platform, useWindowDimensions } from 'react-native';
import { holds, keyOf, pointAt, type Note, type Row } from '@/lib/diff/rows';
import type { LinePoint } from '@/lib/model/diff';
import { COLUMN_WIDTH, GUTTER_PADDING } from './code-styles';
import { useCodeWidth } from './use-code-width';

/** 8,192 pixels at 3×, the widest texture that a phone is sure to draw. A longer line wraps there. */
const MAX_WIDTH = 2700;
const ROWS_ABOVE_TARGET = 2;
/** Leaves the last lines clear of the selection bar. */
const CONTENT = { paddingBottom: 72 };
/** The default of two suits cards. With rows this low it would take many layout passes to fill a screen. */
const FIRST_BATCH = { initialDrawBatchSize: 8 };

const typeOf = ({ type }: Row<Note>) => type;

interface Props<N extends Note> {
  rows: Row<N>[];
  renderRow(row: Row<N>): ReactElement;
  /** The width of the longest line with its gutter, for scrolling sideways. Null wraps lines instead. */
  columns: number | null;
  /** A new object scrolls to that line. */
  target: LinePoint | null;
  /** Names the way that rows are laid out. The top line keeps its place when it changes. */
  layout: string;
}

export function DiffList<N extends Note>({ rows, renderRow, columns, target, layout }: Props<N>) {
  const { width } = useCodeWidth();
  const { fontScale } = useWindowDimensions();
  const list = useRef<FlashListRef<Row<N>>>(null);
  const topLine = useRef<LinePoint | null>(null);
  const [scrollX] = useState(() => new Animated.Value(0));

  const indexOf = (point: LinePoint, lead: number) =>
    Math.max(rows.findIndex((row) => holds(row, point)) - lead, 0);
  const [first] = useState(() => ({
    target,
    index: target ? indexOf(target, ROWS_ABOVE_TARGET) : undefined,
  }));
  const scrollTo = useEffectEvent((point: LinePoint | null, lead: number) => {
    if (point) void list.current?.scrollToIndex({ index: indexOf(point, lead), animated: false });
  });
  useLayoutEffect(() => scrollTo(topLine.current, 0), [layout, width, columns]);
  useLayoutEffect(
    () => scrollTo(target === first.target ? null : target, ROWS_ABOVE_TARGET),
    [target, first],
  );

  const wanted = ((columns ?? 0) + 1) * COLUMN_WIDTH * fontScale + 2 * GUTTER_PADDING;
  const scrollsSideways = wanted > width;
  const renderItem = useCallback(
    ({ item }: { item: Row<N> }) =>
      // Cards and buttons stay in view while the code moves sideways.
      scrollsSideways && ['note', 'gap', 'rest'].includes(item.type) ? (
        <Animated.View style={{ width, transform: [{ translateX: scrollX }] }}>
          {renderRow(item)}
        </Animated.View>
      ) : (
        renderRow(item)
      ),
    [renderRow, scrollsSideways, scrollX, width],
  );

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      scrollEnabled={scrollsSideways}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ width: scrollsSideways ? Math.min(wanted, MAX_WIDTH) : '100%' }}
      scrollEventThrottle={16}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: Platform.OS !== 'web',
      })}
    >
      <FlashList
        ref={list}
        data={rows}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        initialScrollIndex={first.index}
        overrideProps={FIRST_BATCH}
        contentContainerStyle={CONTENT}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        onScroll={() => {
          const row = rows[list.current?.getFirstVisibleIndex() ?? 0];
          topLine.current = row ? pointAt(row) : null;
        }}
      />
    </Animated.ScrollView>
  );
}
