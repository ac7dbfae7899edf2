import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children' | 'className'> {
  /** What is drawn, when it is shorter than the spoken label. */
  text?: string;
  isActive?: boolean;
  icon?: LucideIcon;
  endIcon?: LucideIcon;
}

export function Chip({ text, isActive, icon, endIcon, ...props }: Props) {
  const color = isActive ? 'accent' : 'ink';
  const box = isActive ? 'border-accent-soft bg-accent-soft' : 'border-line bg-surface';
  return (
    <Touchable {...props} className="min-h-11 justify-center">
      <View className={`min-h-8 flex-row items-center gap-1.5 rounded-full border px-3 ${box}`}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text
          size="detail"
          face="medium"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          className="shrink"
        >
          {text ?? props.label}
        </Text>
        {endIcon && <Icon icon={endIcon} color={color} size={16} />}
      </View>
    </Touchable>
  );
}
