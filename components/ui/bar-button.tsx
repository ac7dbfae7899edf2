import type { LucideIcon } from 'lucide-react-native';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

export const CAPTION = { fontSize: 11, lineHeight: 13 };
/** The icon with the space above and below it. */
export const ICON_HEIGHT = 30;

interface Props extends Omit<TouchableProps, 'children' | 'className'> {
  icon: LucideIcon;
  isActive?: boolean;
}

/** An icon above a caption, for a bar at the bottom of the screen. */
export function BarButton({ icon, isActive, placement = 'flex-1', ...props }: Props) {
  const color = isActive ? 'accent' : 'muted';
  return (
    <Touchable {...props} placement={placement} className="min-h-12 min-w-11 items-center gap-1 px-0.5 pt-1">
      <Icon icon={icon} color={color} size={22} />
      <Text
        size="caption"
        color={color}
        style={CAPTION}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="max-w-full text-center"
      >
        {props.label}
      </Text>
    </Touchable>
  );
}
