import { useMemo } from 'react';
import { Text, View } from 'react-native';
import { createPainter, type CodeLine } from '@/lib/diff/paint';
import { MAX_DRAWN_LENGTH } from '@/lib/diff/spans';
import { useCodeStyles } from './code-styles';
import { CodeText } from './code-text';

interface Props {
  path: string;
  lines: (CodeLine & { number?: number | null })[];
}

/** A few coloured lines of a diff. They are not windowed, and an overlong one ends in an ellipsis. */
export function CodeExcerpt({ path, lines }: Props) {
  const styles = useCodeStyles();
  const painter = useMemo(() => createPainter(lines, path), [lines, path]);
  const digits = lines.reduce((most, { number }) => Math.max(most, `${number ?? ''}`.length), 0);
  return (
    <View>
      {lines.map((line, index) => (
        <View key={index} style={styles.row[line.sign]}>
          <Text style={styles.gutter}>{`${`${line.number ?? ''}`.padStart(digits)} ${line.sign}`}</Text>
          <CodeText line={line} index={index} painter={painter} styles={styles} />
          {line.text.length > MAX_DRAWN_LENGTH && <Text style={styles.gutter}>…</Text>}
        </View>
      ))}
    </View>
  );
}
