import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FormScroller } from './form-scroller';
import { useIsSheetOpen } from './use-sheet-presence';

const styles = StyleSheet.create({ fill: { flex: 1 } });

/** Whether the keyboard is up for the screen itself. Nothing should move behind a sheet that has it. */
export function useIsTyping(): boolean {
  const isKeyboardUp = useKeyboardState(({ isVisible }) => isVisible);
  const isSheetOpen = useIsSheetOpen(isKeyboardUp);
  return isKeyboardUp && !isSheetOpen;
}

/** Keeps its content clear of the status bar, notches and the keyboard. */
export function Screen({ children }: { children: ReactNode }) {
  const { top, left, right } = useSafeAreaInsets();
  // A list that shrank behind a sheet could recycle the very row that holds the sheet.
  const avoidsKeyboard = !useIsSheetOpen();
  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <KeyboardAvoidingView enabled={avoidsKeyboard} behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

type PageProps = Partial<Omit<ComponentProps<typeof FormScroller>, 'contentContainerStyle'>>;

/** A scrolling column of readable width, for forms and prose. */
export function Page({ className = 'gap-5', ...props }: PageProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <FormScroller
      {...props}
      contentContainerStyle={{ flexGrow: 1, paddingBottom: bottom }}
      className={`w-full max-w-prose grow self-center px-4 pb-6 pt-2 ${className}`}
    />
  );
}
