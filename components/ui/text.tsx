import { memo } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import type { ColorName } from '@/lib/theme/colors';
import { faces, sizes } from '@/lib/theme/type';
import { inksOf, useColors } from '@/lib/theme/use-colors';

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

export const Text = memo(function Text({
  size = 'body',
  face = USUAL_FACE[size],
  color = 'ink',
  style,
  ...props
}: Props) {
  const look = [styles.text, sizes[size], faces[face], inksOf(useColors())[color], style];
  // NativeWind wraps every element in a component of its own, with classes or without, unless told not to.
  return <NativeText style={look} {...props} {...(!props.className && { cssInterop: false })} />;
});
