import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { startTransition, useEffect, useState, type Ref } from 'react';

const STEP = 50;
const STEP_MS = 50;
/** With the default of two rows a pass, it takes many layout passes to fill a screen. */
const FIRST_BATCH = { initialDrawBatchSize: 40 };

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** A FlashList that mounts only the rows in view, and then those around them in short tasks. */
export function GradualList<Item>({ drawDistance = 250, ...props }: Props<Item>) {
  const [distance, setDistance] = useState(0);
  const grows = distance < drawDistance && Boolean(props.data?.length);

  useEffect(() => {
    if (!grows) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setDistance(distance + STEP)), STEP_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [grows, distance]);

  return <FlashList {...props} drawDistance={distance} overrideProps={FIRST_BATCH} />;
}
