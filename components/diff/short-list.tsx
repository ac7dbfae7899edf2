import {
  Fragment,
  startTransition,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

const BATCH = 18;

export interface ListHandle {
  scrollToIndex(place: { index: number; animated: boolean }): unknown;
  getFirstVisibleIndex(): number;
}

interface Props<Item> extends ScrollViewProps {
  ref: Ref<ListHandle>;
  data: Item[];
  /** Must draw exactly one view for an item. */
  renderItem(info: { item: Item }): ReactElement;
  keyExtractor(item: Item): string;
  /** Draws every row now, so that any of them can be scrolled to. */
  isEager: boolean;
}

/** Holds all its rows, a batch at a time. Measuring rows is half of what opening a windowed list costs. */
export function ShortList<Item>({ ref, data, renderItem, keyExtractor, isEager, ...props }: Props<Item>) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const [count, setCount] = useState(BATCH);
  useEffect(() => {
    if (count < data.length) startTransition(() => setCount(count + BATCH));
  }, [count, data.length]);
  // Rows that arrive later are drawn at once, or those after them would vanish for a moment.
  if ((isEager || count >= data.length) && count !== Infinity) setCount(Infinity);

  useImperativeHandle(ref, () => {
    const rows = () => Array.from(content.current?.children ?? []) as View[];
    return {
      scrollToIndex: ({ index, animated }) =>
        scroller.current?.scrollTo({ y: rows()[index]?.offsetTop ?? 0, animated }),
      getFirstVisibleIndex: () =>
        rows().findIndex((row) => row.offsetTop + row.offsetHeight > offset.current),
    };
  }, []);

  return (
    <ScrollView
      {...props}
      ref={scroller}
      scrollEventThrottle={100}
      onScroll={(event) => {
        offset.current = event.nativeEvent.contentOffset.y;
        props.onScroll?.(event);
      }}
    >
      <View ref={content} collapsable={false}>
        {data.slice(0, count).map((item) => (
          <Fragment key={keyExtractor(item)}>{renderItem({ item })}</Fragment>
        ))}
      </View>
    </ScrollView>
  );
}
