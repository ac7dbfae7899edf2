import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';
import { useCodeWidth } from './use-code-width';

const LETTER_WIDTH = 7;
/** The bar's gutters, its two arrows, and what two chips need besides their text. */
const FIXED_WIDTH = 24 + 2 * 44 + 2 * 48;

/** Tells whether more text, with its padding, fits in the pager bar without clipping what is there. */
export function usePagerRoom(total: number): (text: string, padding: number) => boolean {
  const { t } = useTranslation();
  const { width } = useCodeWidth();
  const scale = Math.min(useWindowDimensions().fontScale, BAR_TEXT_SCALE);
  const own = t('diff.viewed') + t('diff.pager.position', { position: total, total });
  const lettersIn = (text: string) => text.replace(/[\u3000-\uFFEF]/g, '..').length;
  return (text, padding) => FIXED_WIDTH + padding + lettersIn(own + text) * LETTER_WIDTH * scale <= width;
}
