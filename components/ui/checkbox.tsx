import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Checkbox({ label, value, onChange }: Props) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      label={label}
      onPress={() => onChange(!value)}
      className="min-h-11 flex-row items-center gap-2.5"
    >
      <Icon icon={value ? SquareCheck : Square} color={value ? 'accent' : 'muted'} size={22} />
      <Text className="flex-1">{label}</Text>
    </Touchable>
  );
}
