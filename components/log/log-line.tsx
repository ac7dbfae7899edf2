import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, Text } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { groupTitledBy, rawLineOf, type Fold, type LogDocument } from '@/lib/logs/document';
import { markMatches, sliceRuns, styleLine, textOf } from '@/lib/logs/styled-line';
import { faces, sizes } from '@/lib/theme/type';
import { inksOf, useColors } from '@/lib/theme/use-colors';
import { DRAWN_CHARACTERS, ROW_PADDING, TARGET_HEIGHT } from './log-metrics';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: ROW_PADDING,
    paddingHorizontal: ROW_PADDING,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
  },
  groupTitle: { minHeight: TARGET_HEIGHT, alignItems: 'center' },
  gutter: { textAlign: 'right', flexShrink: 0 },
  // iOS keeps a bitmap as large as a text's frame, so the frame must not stretch across an unwrapped log.
  text: { flexShrink: 1, minWidth: 0 },
});

function RestButton({ count, onPress }: { count: number; onPress(): void }) {
  const label = useTranslation().t('log.restOfLine', { count });
  return <Button tone="link" isSmall label={label} onPress={onPress} className="ml-10 self-start" />;
}

interface Props {
  log: LogDocument;
  line: number;
  gutter: number;
  showsTime: boolean;
  query: string;
  isError: boolean;
  isSelected: boolean;
  /** Undefined unless the line is a group's title. */
  isOpen: boolean | undefined;
  onSelect(line: number): void;
  onToggle(group: Fold): void;
  onShowWhole(line: number): void;
}

export const LogLine = memo(function LogLine({ log, line, isError, isSelected, isOpen, ...props }: Props) {
  const colors = useColors();
  const inks = inksOf(colors);
  const { time, color, runs } = useMemo(() => styleLine(rawLineOf(log, line)), [log, line]);
  const hiddenCount = textOf(runs).length - DRAWN_CHARACTERS;
  const drawn = markMatches(hiddenCount > 0 ? sliceRuns(runs, 0, DRAWN_CHARACTERS) : runs, props.query);
  const group = groupTitledBy(log, line);
  const tone = isError ? 'danger' : 'accent';
  const ground = [
    (isError || isSelected) && { backgroundColor: colors[`${tone}-soft`] },
    isSelected && { borderLeftColor: colors[tone] },
  ];
  const match = { color: colors['on-accent'], backgroundColor: colors.pending };

  return (
    <>
      <Pressable
        cssInterop={false}
        role={group && 'button'}
        aria-expanded={isOpen}
        aria-current={isSelected || undefined}
        onPress={() => {
          props.onSelect(line);
          if (group) props.onToggle(group);
        }}
        style={[styles.row, group && styles.groupTitle, ground]}
      >
        <Text
          cssInterop={false}
          style={[sizes.code, faces.mono, styles.gutter, inks.muted, { minWidth: props.gutter }]}
        >
          {props.showsTime ? `${line + 1} ${time ?? '--:--:--'}` : line + 1}
        </Text>
        {group && <Icon icon={isOpen ? ChevronDown : ChevronRight} color="muted" size={14} />}
        <Text
          cssInterop={false}
          style={[sizes.code, faces.mono, styles.text, inks[isError ? 'danger' : color]]}
        >
          {drawn.map((run, index) =>
            run.isMatch || run.color ? (
              <Text key={index} cssInterop={false} style={run.isMatch ? match : inks[run.color ?? color]}>
                {run.text}
              </Text>
            ) : (
              run.text
            ),
          )}
        </Text>
      </Pressable>
      {hiddenCount > 0 && <RestButton count={hiddenCount} onPress={() => props.onShowWhole(line)} />}
    </>
  );
});
