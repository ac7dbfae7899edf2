import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nameOf } from '@/components/checks/describe-check';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { TitleBar } from '@/components/ui/title-bar';
import { foldAt, type LogDocument } from '@/lib/logs/document';
import { openingLine } from '@/lib/logs/rows';
import { hasFailed, type Check } from '@/lib/model/check';
import { CauseCard } from './cause-card';
import { LineStepper } from './line-stepper';
import { LogList } from './log-list';
import { LogOptionsSheet } from './log-options-sheet';
import { LogSearchBar } from './log-search-bar';
import { LogToolbar } from './log-toolbar';
import { StepRow } from './step-row';
import { PLACES, useLogPlace } from './use-log-place';

const BARS_HEIGHT = 165;
const CARD_HEIGHT = 130;

export function LogViewer({ log, check, subtitle }: { log: LogDocument; check: Check; subtitle: string }) {
  const { t } = useTranslation();
  const place = useLogPlace(log);
  const [wraps, setWraps] = useState(true);
  const [showsTime, setShowsTime] = useState(false);
  const [showsOptions, setShowsOptions] = useState(false);
  /** Null while the search is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const [topStep, setTopStep] = useState(() => foldAt(log.steps, openingLine(log)));
  const causeLine = hasFailed(check) ? log.causeLine : null;

  return (
    <>
      {query === null ? (
        <>
          <TitleBar title={nameOf(check)} subtitle={subtitle}>
            <IconButton icon={Search} label={t('log.search')} onPress={() => setQuery('')} />
            <IconButton icon={Ellipsis} label={t('log.options')} onPress={() => setShowsOptions(true)} />
          </TitleBar>
          {causeLine !== null && (
            <CauseCard log={log} line={causeLine} onPress={() => place.goToLine(causeLine, PLACES.high)} />
          )}
          <View className="min-h-11 flex-row items-center bg-sunken pr-1.5">
            {topStep && place.open.has(topStep) ? (
              <StepRow isOpen step={topStep} onPress={place.closeFold} className="flex-1" />
            ) : (
              <Text size="detail" color="muted" numberOfLines={1} className="flex-1 px-4">
                {t('log.lines', { count: log.lineStarts.length })}
              </Text>
            )}
            {log.errorLines.length > 0 && (
              <LineStepper
                kind="errors"
                lines={log.errorLines}
                selected={place.selected}
                onStep={(line) => place.goToLine(line, PLACES.low)}
              />
            )}
          </View>
        </>
      ) : (
        <LogSearchBar log={log} place={place} onSearched={setQuery} onClose={() => setQuery(null)} />
      )}
      <LogList
        {...{ log, place, wraps, showsTime }}
        query={query ?? ''}
        takenHeight={BARS_HEIGHT + (causeLine === null ? 0 : CARD_HEIGHT)}
        onTopStep={setTopStep}
      />
      <LogToolbar log={log} place={place} wraps={wraps} onWraps={setWraps} />
      {showsOptions && (
        <LogOptionsSheet
          place={place}
          webUrl={check.webUrl}
          showsTime={showsTime}
          onShowsTime={setShowsTime}
          onClose={() => setShowsOptions(false)}
        />
      )}
    </>
  );
}
