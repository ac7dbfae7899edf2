import { memo, useId, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AstRenderer } from 'react-native-markdown-display';
import { Text } from '@/components/ui/text';
import { MAX_LEVELS } from '@/lib/markdown/elements';
import { MAX_KILOBYTES, parseMarkdown } from '@/lib/markdown/parse';
import { piecesShown } from '@/lib/markdown/portions';
import { pullKey, type PullRef } from '@/lib/model/pull';
import { useHost } from '@/lib/storage/hosts';
import { ShowMore } from './portioned';
import { rules } from './rules';
import { ScopeContext } from './scope';
import { useFollowLink } from './use-follow-link';
import { useTaps } from './use-taps';

// The library's own component builds a parser and a style sheet for each text, so its renderer is used bare.
const renderer = new AstRenderer(rules, {});
const NO_LINES: string[] = [];

interface Props {
  source: string;
  pull: PullRef;
  /** Unique within the pull request. With it, what the reader unfolded stays so in a recycling list. */
  id?: string;
  /** The lines that a suggestion replaces. */
  suggestionBase?: string[];
  /** The file that a suggestion is for, which decides its colours. */
  path?: string;
}

function PlainText({ id, source, limit }: { id: string; source: string; limit: 'size' | 'depth' }) {
  const { t } = useTranslation();
  const [taps, showMore] = useTaps(id);
  const { pieces, hasMore } = useMemo(() => piecesShown(source, taps), [source, taps]);
  return (
    <View>
      <Text size="detail" face="italic" color="muted" className="pb-2">
        {t(`markdown.limit.${limit}`, { kilobytes: MAX_KILOBYTES, levels: MAX_LEVELS })}
      </Text>
      {pieces.map((piece, index) => (
        <Text key={index} selectable>
          {piece}
        </Text>
      ))}
      {hasMore && <ShowMore onPress={showMore} />}
    </View>
  );
}

export const Markdown = memo(function Markdown({
  source,
  pull,
  id,
  suggestionBase = NO_LINES,
  path = '',
}: Props) {
  const host = useHost(pull.hostId);
  const instanceId = useId();
  const openLink = useFollowLink(pull.hostId);
  const scope = useMemo(
    () => ({ id: `${pullKey(pull)}/${id ?? instanceId}`, pull, path, suggestionBase, openLink }),
    [pull, id, instanceId, path, suggestionBase, openLink],
  );
  const { owner, repo, number } = pull;
  const body = useMemo(
    () => host && parseMarkdown(source, { kind: host.kind, baseUrl: host.baseUrl, owner, repo, number }),
    [source, host, owner, repo, number],
  );
  const drawn = useMemo(() => body && renderer.renderNode(body, []), [body]);

  if (body?.limit) return <PlainText id={scope.id} source={source} limit={body.limit} />;
  return <ScopeContext value={scope}>{drawn}</ScopeContext>;
});
