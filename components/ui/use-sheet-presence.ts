import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { create } from 'zustand';

/** iOS refuses to present a sheet while it dismisses another, and tells an unmounted one nothing of the end. */
const DISMISSAL_MS = 250;

const useSheetCount = create(() => 0);

/** While the answer does not matter it is false, so that a sheet's opening draws nothing else again. */
export const useIsSheetOpen = (matters = true): boolean => useSheetCount((count) => matters && count > 0);

/**
 * Whether a mounted sheet may be shown. It would cover every screen, so it steps aside for one that a link
 * or a notification opens over its own.
 */
export function useSheetPresence(): boolean {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    useSheetCount.setState((count) => count + 1);
    return () => useSheetCount.setState((count) => count - 1);
  }, [isFocused]);

  const [isWaiting, setWaiting] = useState(() => Platform.OS === 'ios' && useSheetCount.getState() > 0);
  useEffect(() => {
    if (!isWaiting) return undefined;
    const timer = setTimeout(() => setWaiting(false), DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  return isFocused && !isWaiting;
}
