import { StyleSheet } from 'react-native';
import { palettes, type ColorName, type Colors } from '@/lib/theme/colors';
import { FONTS, sizes } from '@/lib/theme/type';
import { inksOf, useColors } from '@/lib/theme/use-colors';

const CODE = { ...StyleSheet.flatten(sizes.code), fontFamily: FONTS.mono };

/** Every glyph of JetBrains Mono is 0.6 em wide. */
export const COLUMN_WIDTH = CODE.fontSize * 0.6;
export const GUTTER_PADDING = 6;

function stylesOf(colors: Colors) {
  const row = (color: ColorName) => ({ flexDirection: 'row', backgroundColor: colors[color] }) as const;
  return {
    row: StyleSheet.create({
      '+': row('success-soft'),
      '-': row('danger-soft'),
      ' ': row('surface'),
      selected: row('pending-soft'),
      absent: row('canvas'),
    }),
    mark: StyleSheet.create({
      '+': { backgroundColor: colors['success-word'] },
      '-': { backgroundColor: colors['danger-word'] },
      ' ': {},
      invisible: { backgroundColor: colors['pending-soft'] },
    }),
    ink: inksOf(colors),
    ...StyleSheet.create({
      gutter: { ...CODE, color: colors.muted, flexShrink: 0, paddingHorizontal: GUTTER_PADDING },
      // iOS gives a text a bitmap of its frame's size, so the frame is only as wide as the text.
      code: { ...CODE, color: colors.ink, flexShrink: 1, minWidth: 0, writingDirection: 'ltr' },
      half: { width: '50%' },
    }),
  };
}

const LIGHT = stylesOf(palettes.light);
const DARK = stylesOf(palettes.dark);

export type CodeStyles = typeof LIGHT;

/** Plain styles made once, since a screen of code has hundreds of spans. */
export const useCodeStyles = (): CodeStyles => (useColors() === palettes.dark ? DARK : LIGHT);
