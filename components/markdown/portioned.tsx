import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Button } from '@/components/ui/button';
import { countShown } from '@/lib/markdown/portions';
import type { Block, BlockOf, BlockType } from '@/lib/markdown/tree';
import { useScope } from './scope';
import { useTaps } from './use-taps';

export interface BlockProps<Type extends BlockType> {
  node: BlockOf<Type>;
  /** One for each of the node's children. */
  children: ReactNode[];
}

interface Props {
  node: Block;
  children: ReactNode[];
}

const styles = StyleSheet.create({ blocks: { gap: 8 } });

export function ShowMore({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <Button tone="link" isSmall className="self-start" label={t('markdown.showMore')} onPress={onPress} />
  );
}

/** The children to mount now, and the button for the rest when there are too many. */
export function usePortion({ node, children }: Props): [shown: ReactNode[], more: ReactNode] {
  const [taps, showMore] = useTaps(`${useScope().id}/more${node.key}`);
  const count = useMemo(() => countShown(node.children, taps), [node, taps]);
  const more = count < children.length && <ShowMore onPress={showMore} />;
  return [children.slice(0, count), more];
}

/** A node's children, by default one below the other. */
export function Blocks({ node, children, style, ...props }: Props & ViewProps) {
  const [shown, more] = usePortion({ node, children });
  return (
    <View style={[styles.blocks, style]} {...props}>
      {shown}
      {more}
    </View>
  );
}
