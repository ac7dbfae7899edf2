import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '@/lib/theme/colors';
import { faces, sizes } from '@/lib/theme/type';
import { useColors } from '@/lib/theme/use-colors';

const USUAL_FACE = {
  title: 'semibold',
  heading: 'semibold',
  row: 'semibold',
  body: 'regular',
  detail: 'regular',
  caption: 'medium',
  code: 'mono',
} as const;

// A browser would let a long word push a row off the screen, where a phone wraps it.
const styles = StyleSheet.create({ text: { minWidth: 0 } });

interface Props extends TextProps {
  size?: keyof typeof sizes;
  face?: keyof typeof faces;
  color?: ColorName;
}

export function Text({ size = 'body', face = USUAL_FACE[size], color = 'ink', style, ...props }: Props) {
  return (
    <NativeText
      style={[styles.text, sizes[size], faces[face], { color: useColors()[color] }, style]}
      {...props}
    />
  );
}
