import { useCallback, useEffectEvent, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { Animated, Platform, useWindowDimensions } from 'react-native';
import { GradualList } from '@/components/ui/gradual-list';
import { holds, keyOf, pointAt, type Note, type Row } from '@/lib/diff/rows';
import type { LinePoint } from '@/lib/model/diff';
import { MAX_TEXT_WIDTH } from '@/lib/theme/type';
import { COLUMN_WIDTH, GUTTER_PADDING } from './code-styles';
import { ShortList, type ListHandle } from './short-list';
import { useCodeWidth } from './use-code-width';

const ROWS_ABOVE_TARGET = 2;
const MOST_ROWS_UNWINDOWED = 80;
const FILL = { flex: 1 };
/** Leaves the last lines clear of the selection bar. */
const CONTENT = { paddingBottom: 72 };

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
  const list = useRef<ListHandle>(null);
  const topLine = useRef<LinePoint | null>(null);
  const [scrollX] = useState(() => new Animated.Value(0));

  const indexOf = (point: LinePoint, lead: number) =>
    Math.max(rows.findIndex((row) => holds(row, point)) - lead, 0);
  const [first] = useState(() => {
    const isShort = rows.length <= MOST_ROWS_UNWINDOWED;
    return { isShort, ...(target && !isShort && { target, index: indexOf(target, ROWS_ABOVE_TARGET) }) };
  });
  const [isWindowed, setWindowed] = useState(!first.isShort);
  // A new comment must not swap the list, which may hold an open reply sheet. Only more code does.
  if (!isWindowed && rows.filter(({ type }) => type !== 'note').length > MOST_ROWS_UNWINDOWED)
    setWindowed(true);

  function scrollTo(point: LinePoint | null, lead: number) {
    if (point) list.current?.scrollToIndex({ index: indexOf(point, lead), animated: false });
  }
  const keepTopLine = () => scrollTo(topLine.current, 0);
  const onLayoutChange = useEffectEvent(keepTopLine);
  const onTarget = useEffectEvent(() => scrollTo(target === first.target ? null : target, ROWS_ABOVE_TARGET));
  useLayoutEffect(() => onLayoutChange(), [layout, width, columns]);
  useLayoutEffect(() => onTarget(), [target]);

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
  const common = {
    ref: useCallback((handle: ListHandle | null) => void (list.current = handle), []),
    data: rows,
    renderItem,
    keyExtractor: keyOf,
    contentContainerStyle: CONTENT,
    keyboardShouldPersistTaps: 'handled',
    tabIndex: 0,
    onScroll() {
      const row = rows[list.current?.getFirstVisibleIndex() ?? 0];
      topLine.current = row ? pointAt(row) : null;
    },
  } as const;

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      scrollEnabled={scrollsSideways}
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ width: scrollsSideways ? Math.min(wanted, MAX_TEXT_WIDTH) : '100%' }}
      scrollEventThrottle={16}
      onScroll={Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: Platform.OS !== 'web',
      })}
    >
      {isWindowed ? (
        <GradualList
          {...common}
          getItemType={typeOf}
          initialScrollIndex={first.index}
          onLoad={() => first.isShort && keepTopLine()}
        />
      ) : (
        <ShortList {...common} style={FILL} isEager={target !== null} />
      )}
    </Animated.ScrollView>
  );
}
