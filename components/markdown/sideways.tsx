import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useScope } from './scope';

const styles = StyleSheet.create({ frame: { flexGrow: 0 }, content: { flexGrow: 1 } });

/** Scrolls what is wider than the text. The key keeps a recycled row from inheriting another's offset. */
export function Sideways({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      key={useScope().id}
      horizontal
      tabIndex={0}
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={styles.frame}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}
