import { memo } from 'react';
import { View } from 'react-native';
import { Text } from './text';

export const TONES = {
  neutral: { box: 'bg-sunken', color: 'muted' },
  accent: { box: 'bg-accent-soft', color: 'accent' },
  success: { box: 'bg-success-soft', color: 'success' },
  danger: { box: 'bg-danger-soft', color: 'danger' },
  pending: { box: 'bg-pending-soft', color: 'pending' },
  merged: { box: 'bg-merged-soft', color: 'merged' },
} as const;
export type Tone = keyof typeof TONES;

export const VERDICT_TONES = {
  approved: 'success',
  changes_requested: 'danger',
  commented: 'neutral',
  dismissed: 'neutral',
} as const;

interface Props {
  label: string;
  tone?: Tone;
  numberOfLines?: number;
  className?: string;
}

export const Tag = memo(function Tag({ label, tone = 'neutral', numberOfLines, className = '' }: Props) {
  const { box, color } = TONES[tone];
  return (
    <View className={`shrink rounded-tag px-2 py-0.5 ${box} ${className}`}>
      <Text size="caption" color={color} numberOfLines={numberOfLines}>
        {label}
      </Text>
    </View>
  );
});
