import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { startTransition, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { SearchBox } from '@/components/ui/search-box';
import { Text } from '@/components/ui/text';
import type { LogDocument } from '@/lib/logs/document';
import { countLeading } from '@/lib/logs/scan';
import { LineStepper } from './line-stepper';
import { PLACES, type LogPlace } from './use-log-place';
import { useLogSearch } from './use-log-search';

interface Props {
  log: LogDocument;
  place: LogPlace;
  /** Gets each query once its matches are known. */
  onSearched(query: string): void;
  onClose(): void;
}

export function LogSearchBar({ log, place, onSearched, onClose }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const goTo = (line: number) => place.goToLine(line, PLACES.middle);
  const matches = useLogSearch(log, query, (lines) => {
    // Marking the matches draws every row again, which must not hold up the count or the next key.
    startTransition(() => onSearched(query));
    const nearest = lines[countLeading(lines, (line) => line < (place.selected ?? 0)) % lines.length];
    if (nearest !== undefined) goTo(nearest);
  });
  const idle = query ? t('log.noMatches') : t('log.lines', { count: log.lineStarts.length });
  return (
    <>
      <View className="min-h-14 flex-row items-center gap-1 pl-1.5 pr-3">
        <IconButton icon={ChevronLeft} color="accent" label={t('log.closeSearch')} onPress={onClose} />
        <SearchBox
          autoFocus
          label={t('log.search')}
          value={query}
          onChangeText={setQuery}
          className="flex-1"
        />
      </View>
      <View className="min-h-11 flex-row items-center justify-end bg-sunken pr-1.5">
        {matches?.length ? (
          <LineStepper kind="matches" lines={matches} selected={place.selected} onStep={goTo} />
        ) : (
          <Text aria-live="polite" size="detail" color="muted" className="pr-3">
            {matches ? idle : t('log.searching')}
          </Text>
        )}
      </View>
    </>
  );
}
