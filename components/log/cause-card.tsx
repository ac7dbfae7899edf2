import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { LogDocument } from '@/lib/logs/document';
import { excerptOf } from '@/lib/logs/excerpt';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';

/** Below these window heights the card wraps less, then shows fewer lines, to leave room for the log. */
const ROOMY_HEIGHT = 700;
const LANDSCAPE_HEIGHT = 500;

export function CauseLines({ log }: { log: LogDocument }) {
  const lines = useMemo(() => excerptOf(log), [log]);
  const { height } = useWindowDimensions();
  const wraps = height >= ROOMY_HEIGHT ? [3, 2] : [2];
  return lines.slice(0, height < LANDSCAPE_HEIGHT ? 2 : undefined).map((line, index) => (
    <Text
      key={index}
      size="code"
      color={index === 0 ? 'danger' : 'ink'}
      numberOfLines={wraps[index] ?? 1}
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
    >
      {line.replace(/^ +/, (indent) => '\u00A0'.repeat(indent.length))}
    </Text>
  ));
}

export function CauseCard({ log, line, onPress }: { log: LogDocument; line: number; onPress(): void }) {
  const { t } = useTranslation();
  const goToLine = t('log.goToLine', { line: line + 1 });
  const excerpt = useMemo(() => excerptOf(log).join('. '), [log]);
  return (
    <Touchable
      label={[t('log.likelyCause'), goToLine, excerpt].join('. ')}
      onPress={onPress}
      className="mx-3 mb-2.5 rounded-card border border-line bg-surface px-3 py-2.5"
    >
      <View className="mb-1.5 flex-row flex-wrap justify-between gap-x-3">
        <Text size="detail" face="semibold" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {t('log.likelyCause')}
        </Text>
        <Text size="detail" face="semibold" color="accent" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {goToLine}
        </Text>
      </View>
      <CauseLines log={log} />
    </Touchable>
  );
}
