import { useEffect, useState } from 'react';

const SLOW_MS = 1500;

export function useIsSlow(isLoading: boolean): boolean {
  const [isSlow, setSlow] = useState(false);
  useEffect(() => {
    if (!isLoading) return undefined;
    const timer = setTimeout(setSlow, SLOW_MS, true);
    return () => clearTimeout(timer);
  }, [isLoading]);
  if (isSlow && !isLoading) setSlow(false);
  return isSlow;
}
