import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** Keeps its content clear of the status bar, notches and the keyboard. */
export function Screen({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

interface PageProps {
  children: ReactNode;
  className?: string;
  /** Scrolls to what is added at the end, such as a result below a form. */
  showsEnd?: boolean;
}

/** A scrolling column of readable width, for forms and prose. */
export function Page({ children, className = 'gap-5', showsEnd }: PageProps) {
  const scroller = useRef<ScrollView>(null);
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      ref={scroller}
      onContentSizeChange={() => showsEnd && scroller.current?.scrollToEnd()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
    >
      <View className={`w-full max-w-prose grow self-center px-4 pb-6 pt-2 ${className}`}>{children}</View>
    </ScrollView>
  );
}
