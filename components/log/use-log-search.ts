import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { LogDocument } from '@/lib/logs/document';
import { createLogSearch } from '@/lib/logs/search';

const SLICE_MS = 12;

/** The lines that hold the query, or null while they are being found. Typing is never held up. */
export function useLogSearch(log: LogDocument, query: string, onFound: (lines: number[]) => void) {
  const search = useMemo(() => createLogSearch(log), [log]);
  const [found, setFound] = useState({ query: '', lines: [] as number[] });
  const report = useEffectEvent(onFound);

  useEffect(() => {
    const stretches = search(query);
    const lines: number[] = [];
    let timer = setTimeout(function work() {
      for (const until = Date.now() + SLICE_MS; Date.now() < until;) {
        const stretch = stretches.next();
        if (stretch.done) {
          setFound({ query, lines });
          return report(lines);
        }
        lines.push(...stretch.value);
      }
      timer = setTimeout(work);
    });
    return () => clearTimeout(timer);
  }, [search, query]);

  return found.query === query ? found.lines : null;
}
