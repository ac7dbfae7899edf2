import { useRef } from 'react';
import { ScrollView, TextInput, View, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Room for a line of error text below the box. */
const CLEARANCE = 32;

interface Props extends Pick<ScrollViewProps, 'children' | 'contentContainerStyle'> {
  /** Lays out the content. */
  className: string;
  /** Scrolls to what is added at the end, such as a result below a form. */
  showsEnd?: boolean;
}

/** Keeps the box that is being typed in within view when the keyboard shrinks it, which iOS does not do. */
export function FormScroller({ children, className, showsEnd, contentContainerStyle }: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);

  function revealFocused({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!KeyboardController.isVisible() || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + CLEARANCE - layout.height);
      if (y > offset.current) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentContainerStyle}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y)}
      onLayout={revealFocused}
      onContentSizeChange={() => showsEnd && scroller.current?.scrollToEnd()}
    >
      <View ref={content} className={className}>
        {children}
      </View>
    </ScrollView>
  );
}
