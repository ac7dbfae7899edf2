import type { TFunction } from 'i18next';
import { memo } from 'react';
import { Pressable, Text, View } from 'react-native';
import type { DiffLine } from '@/lib/diff/patch';
import type { LineRow } from '@/lib/diff/rows';
import { pieceOf, plainSpans } from '@/lib/diff/spans';
import type { CodeStyles } from './code-styles';
import { CodeText, SpanText } from './code-text';

const SPOKEN = { '+': 'diff.line.added', '-': 'diff.line.removed', ' ': 'diff.line.unchanged' } as const;

export interface LineActions {
  touch(row: LineRow): void;
  select(row: LineRow): void;
  comment(row: LineRow): void;
}

/** All that lines have in common comes in one object, so that a line needs no hook or context. */
export interface LineKit {
  t: TFunction;
  styles: CodeStyles;
  digits: number;
  /** A new or a removed file has numbers on one side only. */
  numbers: ('oldNumber' | 'newNumber')[];
  /** Absent where lines take no comments. */
  actions?: LineActions;
}

export const gutterOf = (line: Partial<DiffLine>, digits: number, numbers: LineKit['numbers']): string =>
  `${numbers.map((side) => `${line[side] ?? ''}`.padStart(digits)).join(' ')} ${line.sign ?? ' '}`
    // Phones do not measure ordinary spaces at the end of a text.
    .replaceAll(' ', '\u00A0');

interface Props {
  row: LineRow;
  kit: LineKit;
  isMarked: boolean;
  /** Set for one half of a side-by-side row. */
  half?: 'oldNumber' | 'newNumber';
}

export const CodeLine = memo(function CodeLine({ row, kit, isMarked, half }: Props) {
  const { t, styles, actions } = kit;
  const { line } = row;
  const number = half ? line[half] : (line.newNumber ?? line.oldNumber);
  const box = {
    accessible: true,
    role: 'group',
    'aria-label': t(SPOKEN[line.sign], { number, text: pieceOf(line.text, 0).trim() }),
    cssInterop: false,
  } as const;
  const styleOf = (isLit: boolean) => [styles.row[isLit ? 'selected' : line.sign], half && styles.half];
  const content = (
    <>
      <Text cssInterop={false} style={styles.gutter}>
        {gutterOf(line, kit.digits, half ? [half] : kit.numbers)}
      </Text>
      <CodeText line={line} index={row.index} painter={row.painter} styles={styles} />
    </>
  );
  if (!actions)
    return (
      <View {...box} style={styleOf(isMarked)}>
        {content}
      </View>
    );
  return (
    <Pressable
      {...box}
      style={({ pressed }) => styleOf(pressed || isMarked)}
      // Without a delay, each scroll would begin by lighting up a line.
      unstable_pressDelay={120}
      accessibilityState={{ selected: isMarked }}
      accessibilityActions={[
        { name: 'comment', label: t('diff.line.comment') },
        { name: 'select', label: t('diff.line.select') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'select' ? actions.select(row) : actions.comment(row)
      }
      onPressIn={() => actions.touch(row)}
      onPress={() => actions.select(row)}
    >
      {content}
    </Pressable>
  );
});

/** Continues a line: with a later piece of its text, or with the remark that no newline ends it. */
export function LineTail({ line, piece, kit }: { line: DiffLine; piece?: number; kit: LineKit }) {
  const { t, styles } = kit;
  const spans = piece
    ? plainSpans(line.text, piece)
    : [{ text: t('diff.line.noNewline'), color: 'muted' as const }];
  return (
    <View style={styles.row[line.sign]}>
      <Text aria-hidden style={styles.gutter}>
        {gutterOf({}, kit.digits, kit.numbers)}
      </Text>
      <SpanText spans={spans} sign={line.sign} styles={styles} />
    </View>
  );
}
