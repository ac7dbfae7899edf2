import { StyleSheet } from 'react-native';

export const FONTS = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
  italic: 'IBMPlexSans_400Regular_Italic',
  mono: 'JetBrainsMono_400Regular',
} as const;

export const faces = StyleSheet.create({
  regular: { fontFamily: FONTS.regular },
  medium: { fontFamily: FONTS.medium },
  semibold: { fontFamily: FONTS.semibold },
  italic: { fontFamily: FONTS.italic },
  mono: { fontFamily: FONTS.mono },
});

export const sizes = StyleSheet.create({
  title: { fontSize: 28, lineHeight: 34 },
  heading: { fontSize: 18, lineHeight: 24 },
  row: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 21 },
  detail: { fontSize: 13, lineHeight: 18 },
  caption: { fontSize: 12, lineHeight: 16 },
  code: { fontSize: 12, lineHeight: 18 },
});

/** How far text in a bar of fixed parts follows the system's size. Content follows it all the way. */
export const BAR_TEXT_SCALE = 1.3;

/** 8,192 pixels at 3×, the widest texture that a phone is sure to draw. A longer line wraps there. */
export const MAX_TEXT_WIDTH = 2700;
