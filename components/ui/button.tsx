import type { LucideIcon } from 'lucide-react-native';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export const BUTTON_TONES = {
  primary: { box: 'bg-accent', color: 'on-accent' },
  secondary: { box: 'border border-line bg-surface', color: 'ink' },
  success: { box: 'bg-success', color: 'on-accent' },
  merge: { box: 'bg-merged', color: 'on-accent' },
  danger: { box: 'bg-danger', color: 'on-accent' },
  caution: { box: 'border border-line bg-surface', color: 'danger' },
  link: { box: '', color: 'accent' },
} as const;

interface Props extends Omit<TouchableProps, 'children' | 'placement'> {
  tone?: keyof typeof BUTTON_TONES;
  icon?: LucideIcon;
  isBusy?: boolean;
  isSmall?: boolean;
  /** It shares a line that cannot wrap, so its text grows only as far as a bar's does. */
  isInBar?: boolean;
}

/** `className` places the button, as in `flex-1` or `self-start`. */
export function Button({
  tone = 'secondary',
  icon,
  isBusy,
  isSmall,
  isInBar,
  className,
  onPress,
  ...props
}: Props) {
  const { box, color } = BUTTON_TONES[tone];
  const size = tone === 'link' ? 'min-h-11 px-2' : isSmall ? 'min-h-11 px-3' : 'min-h-12 px-4';
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      placement={`max-w-full ${className ?? ''}`}
      className={`min-w-11 flex-row items-center justify-center gap-2 rounded-control py-1.5 ${size} ${box}`}
    >
      {isBusy ? <Spinner color={color} /> : icon && <Icon icon={icon} color={color} size={18} />}
      <Text
        size={isSmall ? 'detail' : 'body'}
        face="semibold"
        color={color}
        maxFontSizeMultiplier={isInBar ? BAR_TEXT_SCALE : undefined}
        className="shrink text-center"
      >
        {props.label}
      </Text>
    </Touchable>
  );
}
