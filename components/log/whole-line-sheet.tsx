import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { rawLineOf, type LogDocument } from '@/lib/logs/document';
import { styleLine, textOf } from '@/lib/logs/styled-line';
import { DRAWN_CHARACTERS } from './log-metrics';

const PIECE = new RegExp(`[^]{1,${DRAWN_CHARACTERS}}`, 'gu');

/** A line can be megabytes long, so it is drawn in pieces, as a list. */
export function WholeLineSheet({ log, line, onClose }: { log: LogDocument; line: number; onClose(): void }) {
  const { t } = useTranslation();
  const pieces = useMemo(() => textOf(styleLine(rawLineOf(log, line)).runs).match(PIECE), [log, line]);
  return (
    <Sheet layout="list" title={t('log.line', { line: line + 1 })} onClose={onClose}>
      <FlashList
        data={pieces}
        tabIndex={0}
        renderItem={({ item }) => (
          <Text selectable size="code" className="px-4">
            {item}
          </Text>
        )}
      />
    </Sheet>
  );
}
