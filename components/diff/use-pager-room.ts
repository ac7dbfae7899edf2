import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { estimateWidth } from '@/lib/theme/text-width';
import { BAR_TEXT_SCALE, sizes } from '@/lib/theme/type';
import { useCodeWidth } from './use-code-width';

/** The bar's gutters, its two arrows, and what two chips need besides their text. */
const FIXED_WIDTH = 24 + 2 * 44 + 2 * 48;

/** Tells whether more text, with its padding, fits in the pager bar without clipping what is there. */
export function usePagerRoom(total: number): (text: string, padding: number) => boolean {
  const { t } = useTranslation();
  const { width } = useCodeWidth();
  const scale = Math.min(useWindowDimensions().fontScale, BAR_TEXT_SCALE);
  const own = t('diff.viewed') + t('diff.pager.position', { position: total, total });
  return (text, padding) =>
    FIXED_WIDTH + padding + estimateWidth(own + text, sizes.detail.fontSize * scale) <= width;
}
