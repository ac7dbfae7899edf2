import { View } from 'react-native';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';
import { Text } from './text';
import { Touchable } from './touchable';

interface Props<Value> {
  label: string;
  /** `tab` switches what is shown below; `radio` picks a value. */
  role?: 'tab' | 'radio';
  options: { value: Value; label: string; disabledReason?: string | null }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string>({
  label,
  role = 'radio',
  options,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row rounded-control bg-sunken"
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={role}
            {...(role === 'tab' ? { 'aria-selected': isChosen } : { 'aria-checked': isChosen })}
            label={option.label}
            disabledReason={option.disabledReason}
            onPress={() => onChange(option.value)}
            placement="shrink grow"
            className={`min-h-11 justify-center rounded-control border-[3px] border-sunken px-2 py-1 ${isChosen ? 'bg-surface' : 'bg-sunken'}`}
          >
            <Text
              face={isChosen ? 'semibold' : 'medium'}
              color={isChosen ? 'ink' : 'muted'}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
              className="text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
