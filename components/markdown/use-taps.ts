import { create } from 'zustand';

const useCounts = create<Record<string, number>>(() => ({}));

/**
 * How often a control that unfolds something has been tapped. The count is kept outside the component,
 * which a list recycles for another comment as soon as it scrolls away.
 */
export function useTaps(id: string): [number, () => void] {
  const taps = useCounts((counts) => counts[id] ?? 0);
  return [taps, () => useCounts.setState({ [id]: taps + 1 })];
}
