import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { CAPTION, ICON_HEIGHT } from '@/components/ui/bar-button';
import { estimateWidth } from '@/lib/theme/text-width';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';
import { LABEL } from './action-button';

const TARGET = 44;
const GUTTERS = 24;
const GAPS = 10;
/** The room around a caption and around a label. */
const ROOMY = { caption: 9, label: 18 };
const TIGHT = { caption: 6, label: 12 };

const total = (widths: Record<string, number>) => Object.values(widths).reduce((sum, width) => sum + width);

export type BarLayout = ReturnType<typeof useBarLayout>;

/**
 * Shares the action bar's width by what each slot may ever have to say, so nothing moves after a write.
 * As room runs out, captions first wrap between words, and then the two main buttons take a line of their own.
 */
export function useBarLayout() {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, BAR_TEXT_SCALE);
  const room = width - GUTTERS;

  function measure(padding: typeof ROOMY) {
    const widest = (texts: string[], fontSize: number, around: number) =>
      Math.max(TARGET, ...texts.map((text) => estimateWidth(text, fontSize * scale) + around));
    const caption = (text: string) =>
      widest(padding === TIGHT ? text.split(' ') : [text], CAPTION.fontSize, padding.caption);
    const label = (...texts: string[]) => widest(texts, LABEL.fontSize, padding.label);
    const small = {
      comment: caption(t('pull.comment')),
      changes: caption(t('pull.requestChanges')),
      close: caption(t('pull.close.action')),
    };
    const main = {
      approve: label(
        t('pull.approve'),
        t('common.verdict.approved'),
        t('pull.state.merged'),
        t('pull.state.closed'),
      ),
      merge: label(t('merge.action'), t('pull.next')),
    };
    return { shares: { ...small, ...main }, small: total(small), main: total(main) + GAPS };
  }

  const [roomy, tight] = [measure(ROOMY), measure(TIGHT)];
  const isOneLine = tight.small + tight.main <= room;
  const wraps = roomy.small + (isOneLine ? roomy.main : 0) > room;
  const { shares, small, main } = wraps ? tight : roomy;
  const group = (flex: number) => (isOneLine ? { flex } : { width: '100%' as const });
  const captionLines = shares.changes + ROOMY.caption < roomy.shares.changes ? 2 : 1;
  return {
    shares,
    small: { ...group(small), minHeight: ICON_HEIGHT + Math.ceil(captionLines * CAPTION.lineHeight * scale) },
    main: group(main),
  };
}
