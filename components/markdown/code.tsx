import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CodeExcerpt } from '@/components/diff/code-excerpt';
import { useCodeStyles } from '@/components/diff/code-styles';
import { CodeText } from '@/components/diff/code-text';
import { Text } from '@/components/ui/text';
import { createPainter } from '@/lib/diff/paint';
import type { Sign } from '@/lib/diff/patch';
import { piecesShown } from '@/lib/markdown/portions';
import type { BlockOf } from '@/lib/markdown/tree';
import { MAX_TEXT_WIDTH } from '@/lib/theme/type';
import { ShowMore } from './portioned';
import { useScope } from './scope';
import { Sideways } from './sideways';
import { useTaps } from './use-taps';

const signed = (sign: Sign, lines: string[]) => lines.map((text) => ({ sign, text }));

function usePieces(key: string, text: string) {
  const [taps, showMore] = useTaps(`${useScope().id}/more${key}`);
  const { pieces, hasMore } = useMemo(() => piecesShown(text, taps), [text, taps]);
  return { pieces, more: hasMore && <ShowMore onPress={showMore} /> };
}

/** One text view, so that a selection can span its lines. */
function Piece({ text, language }: { text: string; language: string }) {
  const styles = useCodeStyles();
  const lines = useMemo(() => signed(' ', text.split('\n')), [text]);
  const painter = useMemo(() => createPainter(lines, `fence.${language}`), [lines, language]);
  return (
    <Text selectable size="code">
      {lines.map((line, index) => (
        <Fragment key={index}>
          {index > 0 && '\n'}
          <CodeText line={line} index={index} painter={painter} styles={styles} />
        </Fragment>
      ))}
    </Text>
  );
}

export function Code({ node }: { node: BlockOf<'code'> }) {
  const { pieces, more } = usePieces(node.key, node.text);
  return (
    <View className="overflow-hidden rounded-tag bg-canvas">
      <Sideways>
        <View className="px-3 py-2.5" style={{ maxWidth: MAX_TEXT_WIDTH }}>
          {pieces.map((piece, index) => (
            <Piece key={index} text={piece} language={node.language} />
          ))}
        </View>
      </Sideways>
      {more}
    </View>
  );
}

/** A `diff` fence, tinted like the Files tab. */
export function Patch({ node }: { node: BlockOf<'patch'> }) {
  const { path } = useScope();
  const { pieces, more } = usePieces(node.key, node.text);
  const lines = useMemo(
    () =>
      pieces
        .join('\n')
        .split('\n')
        .map((text) => {
          const sign = (['+', '-', ' '] as const).find((each) => text.startsWith(each));
          return { sign: sign ?? ' ', text: sign ? text.slice(1) : text };
        }),
    [pieces],
  );
  return (
    <View className="overflow-hidden rounded-tag border border-line">
      <CodeExcerpt path={path} lines={lines} />
      {more}
    </View>
  );
}

export function Suggestion({ node }: { node: BlockOf<'suggestion'> }) {
  const { t } = useTranslation();
  const { path, suggestionBase } = useScope();
  const { pieces, more } = usePieces(node.key, node.lines.join('\n'));
  const deletes = node.lines.length === 0;
  const lines = useMemo(
    () => [...signed('-', suggestionBase), ...signed('+', deletes ? [] : pieces.join('\n').split('\n'))],
    [suggestionBase, deletes, pieces],
  );
  return (
    <View className="overflow-hidden rounded-tag border border-line">
      <Text size="caption" color="muted" className="bg-canvas px-2.5 py-1.5">
        {t(deletes ? 'markdown.suggestionDeletes' : 'markdown.suggestion')}
      </Text>
      <CodeExcerpt path={path} lines={lines} />
      {more}
    </View>
  );
}
