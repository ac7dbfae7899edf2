import { ScrollView } from 'react-native';
import { Chip } from './chip';

interface Props {
  label: string;
  options: { value: string; label: string }[];
  value: string;
  onChange(value: string): void;
}

/** One choice among any number, in a row that scrolls sideways. */
export function ChipChoice({ label, options, value, onChange }: Props) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          isActive={option.value === value}
          label={option.label}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
