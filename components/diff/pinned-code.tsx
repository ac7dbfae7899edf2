import { useMemo } from 'react';
import type { Pin } from '@/lib/diff/follow';
import { CodeExcerpt } from './code-excerpt';

const MOST_CHARACTERS = 120;
const LEFT_OUT = { sign: ' ', text: '…' } as const;

/** A reminder of what a comment is about: the last lines of its range. */
export function PinnedCode({ pin, most }: { pin: Pin; most: number }) {
  const lines = useMemo(
    () => [
      ...(pin.lines.length > most ? [LEFT_OUT] : []),
      ...pin.lines.slice(-most).map(({ sign, text }) => ({
        sign,
        text: text.length > MOST_CHARACTERS ? `${text.slice(0, MOST_CHARACTERS)}…` : text,
      })),
    ],
    [pin, most],
  );
  return <CodeExcerpt path={pin.range.path} lines={lines} />;
}
