import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { startTransition, useEffect, useState, type Ref } from 'react';

const STEP = 50;
const STEP_MS = 50;
/** With the default of two rows a pass, it takes many layout passes to fill a screen. */
const FIRST_BATCH = { initialDrawBatchSize: 40 };

type Props<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
  /** Mounts nothing out of view until the list is scrolled. */
  waitsForScroll?: boolean;
};

/**
 * A FlashList that mounts only the rows in view, and then those around them in short tasks.
 * Never change `data` in a transition or through a deferred value: FlashList takes new data in while it
 * renders, and throws when React sets that render aside. Mounting a new list in one is safe.
 */
export function GradualList<Item>({ drawDistance = 250, waitsForScroll, onScroll, ...props }: Props<Item>) {
  // Rows that are measured late above the reader's place would move it, so only a list at its top grows.
  const [distance, setDistance] = useState(props.initialScrollIndex ? drawDistance : 0);
  const grows = !waitsForScroll && distance < drawDistance && Boolean(props.data?.length);

  useEffect(() => {
    if (!grows) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(
        () => startTransition(() => setDistance((before) => Math.min(before + STEP, drawDistance))),
        STEP_MS,
      );
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [grows, distance, drawDistance]);

  return (
    <FlashList
      {...props}
      drawDistance={distance}
      overrideProps={FIRST_BATCH}
      onScroll={(event) => {
        setDistance(drawDistance);
        onScroll?.(event);
      }}
    />
  );
}
