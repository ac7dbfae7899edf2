import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { countLeading } from '@/lib/logs/scan';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';

const WORDS = {
  errors: { place: 'log.errorPlace', previous: 'log.previousError', next: 'log.nextError' },
  matches: { place: 'log.matchPlace', previous: 'log.previousMatch', next: 'log.nextMatch' },
} as const;

interface Props {
  kind: keyof typeof WORDS;
  /** In order, and at least one. */
  lines: number[];
  selected: number | null;
  onStep(line: number): void;
}

/** Steps from the selected line to the nearest of these, and round from the last to the first. */
export function LineStepper({ kind, lines, selected, onStep }: Props) {
  const { t } = useTranslation();
  const words = WORDS[kind];
  const before = countLeading(lines, (line) => line < (selected ?? 0));
  const upTo = lines[before] === selected ? before + 1 : before;
  const stepTo = (index: number) => onStep(lines.at(index % lines.length) ?? 0);
  return (
    <View className="flex-row items-center">
      <Text aria-live="polite" size="detail" color="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {t(words.place, { place: Math.max(upTo, 1), total: lines.length })}
      </Text>
      {kind === 'matches' || lines.length > 1 ? (
        <>
          <IconButton icon={ChevronUp} label={t(words.previous)} onPress={() => stepTo(before - 1)} />
          <IconButton icon={ChevronDown} label={t(words.next)} onPress={() => stepTo(upTo)} />
        </>
      ) : (
        <View className="w-3" />
      )}
    </View>
  );
}
