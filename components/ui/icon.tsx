import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import type { ColorName } from '@/lib/theme/colors';
import { useColors } from '@/lib/theme/use-colors';

interface Props {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  strokeWidth?: number;
}

const FIXED = { flexShrink: 0 };

/** Decoration only: whatever holds it carries the label. */
export const Icon = memo(function Icon({ icon: Glyph, color = 'ink', size = 20, strokeWidth }: Props) {
  return <Glyph aria-hidden color={useColors()[color]} size={size} strokeWidth={strokeWidth} style={FIXED} />;
});
