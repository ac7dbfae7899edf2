import { Text } from 'react-native';
import type { CodeLine, Painter } from '@/lib/diff/paint';
import type { Sign } from '@/lib/diff/patch';
import type { Span } from '@/lib/diff/spans';
import type { CodeStyles } from './code-styles';
import { useSpans } from './use-spans';

export function SpanText({ spans, sign, styles }: { spans: Span[]; sign: Sign; styles: CodeStyles }) {
  return (
    <Text cssInterop={false} style={styles.code} textBreakStrategy="simple">
      {spans.map(({ text, color, mark }, at) =>
        color || mark ? (
          <Text
            key={at}
            cssInterop={false}
            style={[color && styles.ink[color], mark && styles.mark[mark === 'changed' ? sign : mark]]}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

interface Props {
  line: CodeLine;
  /** The line's position among those that the painter was made for. */
  index: number;
  painter: Painter;
  styles: CodeStyles;
}

export function CodeText({ line, index, painter, styles }: Props) {
  return <SpanText spans={useSpans(line, index, painter)} sign={line.sign} styles={styles} />;
}
