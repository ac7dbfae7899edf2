import { startTransition, useEffect, useMemo, useState } from 'react';
import type { CodeLine, Painter } from '@/lib/diff/paint';
import { plainSpans, type Span } from '@/lib/diff/spans';

const SLICE_MS = 6;

/** One for each mounted line that is still plain. A job returns whether it is done. */
const jobs = new Set<() => boolean>();
const painted = new WeakMap<CodeLine, { painter: Painter; spans: Span[] }>();
let isScheduled = false;

function runSlice(): void {
  isScheduled = false;
  const end = performance.now() + SLICE_MS;
  for (const job of jobs) {
    while (jobs.has(job) && performance.now() < end) if (job()) jobs.delete(job);
  }
  schedule();
}

function schedule(): void {
  if (isScheduled || jobs.size === 0) return;
  isScheduled = true;
  // The timer puts the work after the frame, so that the text is on screen first.
  requestAnimationFrame(() => setTimeout(runSlice));
}

/** A line's text at once, and its colours and changed words when there has been time for them. */
export function useSpans(line: CodeLine, index: number, painter: Painter): Span[] {
  const [latest, setLatest] = useState<{ line: CodeLine; spans: Span[] }>();
  const first = useMemo(() => painted.get(line) ?? { painter: null, spans: plainSpans(line.text) }, [line]);

  useEffect(() => {
    if (first.painter === painter) return undefined;
    const job = () => {
      const spans = painter(index);
      if (!spans) return false;
      painted.set(line, { painter, spans });
      startTransition(() => setLatest({ line, spans }));
      return true;
    };
    jobs.add(job);
    schedule();
    return () => void jobs.delete(job);
  }, [line, index, painter, first]);

  return latest?.line === line ? latest.spans : first.spans;
}
