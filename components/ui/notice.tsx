import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Button } from './button';
import { Icon } from './icon';
import { TONES, type Tone } from './tag';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';
import { useIsCramped } from './use-is-cramped';

export interface NextStep {
  label: string;
  onPress(): void;
}

interface Props {
  tone: Exclude<Tone, 'merged'>;
  icon?: LucideIcon;
  title: string;
  detail?: string;
  action?: NextStep | null;
  /** Spans the screen, as a strip above a list. */
  isBanner?: boolean;
}

/** A tinted message that stays until its cause is gone. */
export function Notice({ tone, icon, title, detail, action, isBanner }: Props) {
  const { box, color } = TONES[tone];
  const isCramped = useIsCramped();
  useAnnouncement(tone === 'accent' ? null : title);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row flex-wrap items-center justify-end pr-2 ${isBanner ? 'pl-4' : 'rounded-card py-1 pl-3.5'} ${box}`}
    >
      <View className="min-w-48 flex-1 flex-row items-center gap-3 py-2 pr-1">
        {icon && !isCramped && <Icon icon={icon} color={color} size={isBanner ? 18 : 22} />}
        <View className="flex-1">
          <Text size={isBanner ? 'detail' : 'body'} face="semibold" color={color}>
            {title}
          </Text>
          {detail ? (
            <Text selectable size="detail" color="muted">
              {detail}
            </Text>
          ) : null}
        </View>
      </View>
      {action && <Button tone="link" isSmall {...action} />}
    </View>
  );
}
