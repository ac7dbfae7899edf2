import type { FlashListRef } from '@shopify/flash-list';
import type { RefObject } from 'react';

const MAX_ATTEMPT_COUNT = 3;
const ROUNDING_TOLERANCE = 1;

/** True if the item at `index` is fully inside the viewport, or is taller than the viewport and fills it. */
export function isItemVisible<Item>(list: FlashListRef<Item>, index: number): boolean {
  const layout = list.getLayout(index);
  if (!layout) return false;
  const viewportTop = list.getAbsoluteLastScrollOffset() - list.getFirstItemOffset();
  const viewportHeight = list.getWindowSize().height;
  const visibleTop = Math.max(layout.y, viewportTop);
  const visibleBottom = Math.min(layout.y + layout.height, viewportTop + viewportHeight);
  return visibleBottom - visibleTop >= Math.min(layout.height, viewportHeight) - ROUNDING_TOLERANCE;
}

/**
 * Scrolls the item at `index` to `viewPosition` (0 is the top of the viewport, 1 the bottom).
 * FlashList estimates the heights of unmeasured items, so this retries if measuring them moves the item
 * out of the viewport.
 */
export async function jumpToIndex<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  index: number,
  viewPosition = 0,
): Promise<void> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const estimatedY = listRef.current?.getLayout(index)?.y;
    // `animated` must be explicit: FlashList defaults it to false, but its ScrollView defaults it to true.
    await listRef.current?.scrollToIndex({ index, viewPosition, animated: false });

    const list = listRef.current;
    if (!list) return;
    const hasItemMoved = list.getLayout(index)?.y !== estimatedY;
    if (!hasItemMoved || isItemVisible(list, index)) return;
  }
}
