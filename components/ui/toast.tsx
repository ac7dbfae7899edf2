import { useEffect, useId } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { Text } from './text';

const SHOWN_MS = 4000;

const useToasts = create<{ text: string | null; outlets: string[] }>(() => ({ text: null, outlets: [] }));
let timer: ReturnType<typeof setTimeout> | undefined;

/** A passing remark that needs no answer. Failures belong in a `Notice`, where they stay. */
export function showToast(text: string): void {
  useToasts.setState({ text });
  AccessibilityInfo.announceForAccessibility(text);
  clearTimeout(timer);
  timer = setTimeout(() => useToasts.setState({ text: null }), SHOWN_MS);
}

/** A sheet covers the screen's outlet with its own, and only the topmost one draws. */
export function ToastOutlet() {
  const id = useId();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    useToasts.setState(({ outlets }) => ({ outlets: [...outlets, id] }));
    return () => useToasts.setState(({ outlets }) => ({ outlets: outlets.filter((other) => other !== id) }));
  }, [id]);

  const text = useToasts((state) => (state.outlets.at(-1) === id ? state.text : null));
  if (!text) return null;
  return (
    <View className="pointer-events-none absolute inset-x-4 items-center" style={{ top: top + 56 }}>
      <View role="status" className="max-w-prose rounded-control bg-ink px-4 py-3">
        <Text color="canvas" face="medium">
          {text}
        </Text>
      </View>
    </View>
  );
}
