import { describe, expect, test, vi } from 'vitest';
import { isItemVisible, jumpToIndex } from '@/components/ui/list-scrolling';

const VIEWPORT_HEIGHT = 500;

/** A FlashList stub with a single item. `state` is mutable, so a test can move the item or the viewport. */
function createListStub(overrides = {}) {
  const state = { itemY: 2000, itemHeight: 100, scrollOffset: 0, headerHeight: 0, ...overrides };
  const list = {
    getLayout: () => ({ y: state.itemY, height: state.itemHeight }),
    getAbsoluteLastScrollOffset: () => state.scrollOffset,
    getFirstItemOffset: () => state.headerHeight,
    getWindowSize: () => ({ height: VIEWPORT_HEIGHT }),
    scrollToIndex: vi.fn(async () => {
      state.scrollOffset = state.headerHeight + state.itemY;
    }),
  };
  return { list, state };
}

describe('isItemVisible', () => {
  test.each([
    ['inside the viewport', true, { itemY: 400 }],
    ['partly below the viewport', false, { itemY: 450 }],
    ['pushed below the viewport by the list header', false, { itemY: 400, headerHeight: 200 }],
    ['taller than the viewport and filling it', true, { itemY: 0, itemHeight: 900, scrollOffset: 100 }],
  ])('for an item %s returns %s', (_, expected, state) => {
    expect(isItemVisible(createListStub(state).list, 0)).toBe(expected);
  });
});

describe('jumpToIndex', () => {
  test('scrolls once, with animation explicitly disabled', async () => {
    const { list } = createListStub();
    await jumpToIndex({ current: list }, 7, 0.8);
    expect(list.scrollToIndex.mock.calls).toEqual([[{ index: 7, viewPosition: 0.8, animated: false }]]);
  });

  test('retries when measuring moves the item out of the viewport', async () => {
    const { list, state } = createListStub();
    list.scrollToIndex.mockImplementationOnce(() =>
      Object.assign(state, { scrollOffset: 2000, itemY: 3000 }),
    );
    await jumpToIndex({ current: list }, 7);
    expect(state.scrollOffset).toBe(3000);
  });

  test('does not retry when the user scrolled away', async () => {
    const { list, state } = createListStub();
    list.scrollToIndex.mockImplementationOnce(() => Object.assign(state, { scrollOffset: 300 }));
    await jumpToIndex({ current: list }, 7);
    expect(state.scrollOffset).toBe(300);
  });
});
