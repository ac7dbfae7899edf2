import { startTransition, useCallback, useEffect, useState } from 'react';

const STEP = 50;
const STEP_MS = 40;
/** With the default of two rows a pass, it takes many layout passes to fill a screen. */
const FIRST_BATCH = { initialDrawBatchSize: 12 };

/** Props with which a FlashList mounts only the rows in view, and then those around them in short tasks. */
export function useGradualList(fullDistance = 250) {
  const [drawDistance, setDrawDistance] = useState(0);
  const [isLoaded, setLoaded] = useState(false);

  useEffect(() => {
    if (!isLoaded || drawDistance >= fullDistance) return undefined;
    const timer = setTimeout(() => startTransition(() => setDrawDistance(drawDistance + STEP)), STEP_MS);
    return () => clearTimeout(timer);
  }, [isLoaded, drawDistance, fullDistance]);

  const onLoad = useCallback(() => startTransition(() => setLoaded(true)), []);
  return { drawDistance, onLoad, overrideProps: FIRST_BATCH };
}
