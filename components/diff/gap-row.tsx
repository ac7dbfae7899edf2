import type { TFunction } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down-from-line';
import ArrowUp from 'lucide-react-native/icons/arrow-up-from-line';
import Unfold from 'lucide-react-native/icons/chevrons-up-down';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Extent, Gap } from '@/lib/diff/context';

const STEP = 20;
const MOST_AT_ONCE = 40;

interface Way {
  label: string;
  extent: Extent;
  icon?: LucideIcon;
}

function waysToOpen(t: TFunction, { from, to, isLast }: Gap): [Required<Way>, ...Way[]] {
  const size = to - from;
  const count = size > MOST_AT_ONCE ? STEP : size;
  const extent = [from, to] as const;
  const up = { icon: ArrowUp, label: t('diff.gap.above', { count }), extent: [to - count, to] as const };
  const down = {
    icon: ArrowDown,
    label: size === Infinity ? t('diff.gap.unknown') : t('diff.gap.below', { count }),
    extent: [from, from + count] as const,
  };
  const ifLarge = (...ways: Way[]) => (count < size ? ways : []);
  if (isLast) return [down, ...ifLarge({ label: t('diff.gap.toEnd'), extent })];
  if (from === 1) return [up, ...ifLarge({ label: t('diff.gap.toTop'), extent })];
  return [{ icon: Unfold, label: t('diff.gap.between', { count: size }), extent }, ...ifLarge(down, up)];
}

interface Props {
  gap: Gap;
  isBusy: boolean;
  onReveal(extent: Extent): void;
}

export const GapRow = memo(function GapRow({ gap, isBusy, onReveal }: Props) {
  const { t } = useTranslation();
  const [main, ...others] = waysToOpen(t, gap);
  return (
    <View className="flex-row items-center bg-accent-soft pr-2">
      <Touchable
        label={gap.heading ? `${main.label}, ${gap.heading}` : main.label}
        aria-busy={isBusy}
        onPress={() => onReveal(main.extent)}
        className="min-h-11 flex-1 flex-row items-center gap-2 py-1 pl-4"
      >
        {isBusy ? <Spinner color="accent" /> : <Icon icon={main.icon} color="accent" size={18} />}
        <View className="flex-1">
          <Text size="detail" face="medium" color="accent">
            {main.label}
          </Text>
          {gap.heading ? (
            <Text size="code" color="muted" numberOfLines={1}>
              {gap.heading}
            </Text>
          ) : null}
        </View>
      </Touchable>
      {others.map(({ label, icon, extent }) =>
        icon ? (
          <IconButton key={label} icon={icon} color="accent" label={label} onPress={() => onReveal(extent)} />
        ) : (
          <Button key={label} tone="link" isSmall isInBar label={label} onPress={() => onReveal(extent)} />
        ),
      )}
    </View>
  );
});
