import { Text as NativeText, StyleSheet, type TextStyle } from 'react-native';
import { Text } from '@/components/ui/text';
import type { BlockOf, Mark, Span } from '@/lib/markdown/tree';
import type { Colors } from '@/lib/theme/colors';
import { faces, sizes } from '@/lib/theme/type';
import { useColors } from '@/lib/theme/use-colors';
import { useScope } from './scope';

const styles = StyleSheet.create({
  left: { flexShrink: 1 },
  center: { flexShrink: 1, textAlign: 'center' },
  right: { flexShrink: 1, textAlign: 'right' },
  heading: { paddingTop: 4 },
});

const HEADING_SIZES = ['body', 'heading', 'heading', 'row', 'body', 'body', 'detail'] as const;

function faceOf(has: (mark: Mark) => boolean): TextStyle | false {
  if (has('code')) return faces.mono;
  if (has('bold') || has('mention')) return faces.semibold;
  return has('italic') && faces.italic;
}

function styleOf({ marks, link }: Span, colors: Colors): (TextStyle | false | undefined)[] {
  const has = (mark: Mark) => marks.includes(mark);
  return [
    faceOf(has),
    (has('code') || has('small')) && { fontSize: sizes.detail.fontSize },
    has('code') && { backgroundColor: colors.sunken },
    has('highlight') && { backgroundColor: colors['pending-soft'] },
    link && { color: colors.accent },
    (has('underline') || (link && !has('mention'))) && { textDecorationLine: 'underline' },
    has('strike') && { textDecorationLine: 'line-through' },
  ];
}

/** Goes inside a `Text`, whose size and colour it takes. */
export function Spans({ spans }: { spans: Span[] }) {
  const colors = useColors();
  const { openLink } = useScope();
  return spans.map((span, index) => {
    const { text, marks, link } = span;
    if (!link && marks.length === 0) return text;
    return (
      <NativeText
        key={index}
        style={styleOf(span, colors)}
        role={link && 'link'}
        onPress={link && (() => openLink(link))}
      >
        {text}
      </NativeText>
    );
  });
}

export function Paragraph({ node: { spans, heading, align, isQuoted } }: { node: BlockOf<'paragraph'> }) {
  return (
    <Text
      selectable
      role={heading > 0 ? 'heading' : undefined}
      size={HEADING_SIZES[heading]}
      face={heading > 0 ? 'semibold' : 'regular'}
      color={isQuoted ? 'muted' : 'ink'}
      style={[styles[align], heading > 0 && styles.heading]}
    >
      <Spans spans={spans} />
    </Text>
  );
}
