import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';
import { useIsCramped } from './use-is-cramped';

interface RowProps extends Omit<TouchableProps, 'children' | 'className'> {
  detail?: string;
  /** Replaces `label` in the accessible name, which always ends with `detail`. */
  accessibleLabel?: string;
  icon?: LucideIcon;
  end?: ReactNode;
}

/** A line in a menu or a settings card. */
export function Row({ label, accessibleLabel = label, detail, icon, end, ...props }: RowProps) {
  const isCramped = useIsCramped();
  return (
    <Touchable
      label={detail ? `${accessibleLabel}, ${detail}` : accessibleLabel}
      {...props}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2.5"
    >
      {icon && !isCramped && <Icon icon={icon} color="muted" />}
      <View className="flex-1">
        <Text face="medium">{label}</Text>
        {detail ? (
          <Text size="detail" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {end}
    </Touchable>
  );
}

export function ChoiceRow({ isChosen, ...props }: RowProps & { isChosen: boolean }) {
  return (
    <Row
      role="radio"
      aria-checked={isChosen}
      end={isChosen && <Icon icon={Check} color="accent" />}
      {...props}
    />
  );
}

/** The whole row is the switch, which makes one large target and one stop for a screen reader. */
export function SwitchRow({
  value,
  onChange,
  ...props
}: RowProps & { value: boolean; onChange(value: boolean): void }) {
  const track = (
    <View
      className={`h-7 w-12 justify-center rounded-full border-2 ${value ? 'items-end border-accent bg-accent' : 'items-start border-muted bg-sunken'}`}
    >
      <View className={`rounded-full ${value ? 'h-6 w-6 bg-surface' : 'ml-1 h-4 w-4 bg-muted'}`} />
    </View>
  );
  return <Row role="switch" aria-checked={value} onPress={() => onChange(!value)} end={track} {...props} />;
}
