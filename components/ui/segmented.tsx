import { useWindowDimensions, View } from 'react-native';
import { palettes } from '@/lib/theme/colors';
import { estimateWidth } from '@/lib/theme/text-width';
import { BAR_TEXT_SCALE, sizes } from '@/lib/theme/type';
import { useColors } from '@/lib/theme/use-colors';
import { TONES } from './tag';
import { Text } from './text';
import { Touchable } from './touchable';

/** A segment's border and padding, with a little to spare. */
const PADDING = 20;
const GUTTERS = 32;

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
  const { width, fontScale } = useWindowDimensions();
  const fontSize = sizes.body.fontSize * Math.min(fontScale, BAR_TEXT_SCALE);
  // A label wraps only between words. When even that is too wide, the segments take more lines.
  const leastWidths = options.map(
    (option) => Math.max(...option.label.split(' ').map((word) => estimateWidth(word, fontSize))) + PADDING,
  );
  const fits = leastWidths.reduce((sum, least) => sum + least, GUTTERS) <= width;
  // In the dark a surface is darker than its track, and would look like a hole.
  const chosen =
    useColors() === palettes.dark ? TONES.accent : ({ box: 'bg-surface', color: 'ink' } as const);
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className={`flex-row rounded-control bg-sunken ${fits ? '' : 'flex-wrap'}`}
    >
      {options.map((option, index) => {
        const isChosen = option.value === value;
        return (
          <View key={option.value} className="shrink grow" style={{ minWidth: leastWidths[index] }}>
            <Touchable
              role={role}
              {...(role === 'tab' ? { 'aria-selected': isChosen } : { 'aria-checked': isChosen })}
              label={option.label}
              disabledReason={option.disabledReason}
              onPress={() => onChange(option.value)}
              placement="grow"
              className={`min-h-11 justify-center rounded-control border-[3px] border-sunken px-1.5 py-1 ${isChosen ? chosen.box : 'bg-sunken'}`}
            >
              <Text
                face={isChosen ? 'semibold' : 'medium'}
                color={isChosen ? chosen.color : 'muted'}
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
                className="text-center"
              >
                {option.label}
              </Text>
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}
