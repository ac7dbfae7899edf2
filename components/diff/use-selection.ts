import { impactAsync } from 'expo-haptics';
import { useLayoutEffect, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { createStore, useStore } from 'zustand';
import type { DiffLine } from '@/lib/diff/patch';
import type { LineRow } from '@/lib/diff/rows';
import type { LineActions } from './code-line';

const LONG_PRESS_MS = 400;

type OnComment = (lines: DiffLine[]) => boolean;

function createSelection() {
  const store = createStore<{ first?: DiffLine; lines: DiffLine[] }>(() => ({ lines: [] }));
  const clear = () => store.setState({ first: undefined, lines: [] });
  let onComment: OnComment | undefined;
  let touched: LineRow | undefined;
  let wasHeld = false;

  function submit(lines = store.getState().lines) {
    if (onComment?.(lines)) clear();
  }
  const actions: LineActions = {
    touch: (row) => void (touched = row),
    comment: ({ line }) => submit(store.getState().lines.includes(line) ? undefined : [line]),
    select({ line, section, index }) {
      if (wasHeld) return void (wasHeld = false);
      const { first, lines } = store.getState();
      const from = first ? section.indexOf(first) : -1;
      if (first === line && lines.length === 1) clear();
      else if (from < 0) store.setState({ first: line, lines: [line] });
      else store.setState({ lines: section.slice(Math.min(from, index), Math.max(from, index) + 1) });
    },
  };
  const finger = {
    /** Runs before a line hears of a touch, so that holding a card does not comment on the line touched last. */
    land() {
      touched = undefined;
      wasHeld = false;
      return false;
    },
    hold() {
      if (!touched) return;
      wasHeld = true;
      void impactAsync().catch(() => undefined);
      actions.comment(touched);
    },
    /** A browser would follow the hold with a click, on the backdrop of the composer that it has just opened. */
    lift(event: GestureResponderEvent) {
      if (wasHeld && event.cancelable) event.preventDefault();
      wasHeld = false;
    },
  };

  return {
    store,
    actions,
    submit,
    clear,
    listen: (listener?: OnComment) => void (onComment = listener),
    finger,
    /** One gesture serves the whole list. Lines only say which of them is under the finger. */
    longPress: Gesture.LongPress()
      .minDuration(LONG_PRESS_MS)
      .runOnJS(true)
      // Babel would make a worklet of a callback written here, with frozen copies of the variables above.
      .onStart(finger.hold),
  };
}

/** A tap selects a line and another makes a range. `onComment` returns whether it took the lines. */
export function useSelection(onComment?: OnComment) {
  const [selection] = useState(createSelection);
  useLayoutEffect(() => selection.listen(onComment), [selection, onComment]);
  return { ...selection, lines: useStore(selection.store).lines };
}
