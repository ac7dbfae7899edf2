import type { LucideIcon } from 'lucide-react-native';
import type { ColorName } from '@/lib/theme/colors';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Touchable, type TouchableProps } from './touchable';

interface Props extends Omit<TouchableProps, 'children' | 'className'> {
  icon: LucideIcon;
  color?: ColorName;
  isBusy?: boolean;
}

export function IconButton({ icon, color, isBusy, onPress, ...props }: Props) {
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      className="h-11 w-11 items-center justify-center"
    >
      {isBusy ? <Spinner /> : <Icon icon={icon} color={color} size={22} />}
    </Touchable>
  );
}
