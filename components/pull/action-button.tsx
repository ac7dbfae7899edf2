import { View } from 'react-native';
import { BUTTON_TONES } from '@/components/ui/button';
import { Spinner } from '@/components/ui/spinner';
import { TONES, type Tone } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import type { ColorName } from '@/lib/theme/colors';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';

const SLOT = 'min-h-12 items-center justify-center rounded-control px-1';
export const LABEL = { fontSize: 14, lineHeight: 17 };

function Label({ color, children }: { color: ColorName; children: string }) {
  return (
    <Text
      face="semibold"
      color={color}
      style={LABEL}
      maxFontSizeMultiplier={BAR_TEXT_SCALE}
      className="max-w-full text-center"
    >
      {children}
    </Text>
  );
}

interface Props extends Omit<TouchableProps, 'children'> {
  tone: keyof typeof BUTTON_TONES;
  isBusy?: boolean;
}

/** Fills one of the action bar's two main slots. */
export function ActionButton({ tone, isBusy, onPress, ...props }: Props) {
  const { box, color } = BUTTON_TONES[tone];
  return (
    <Touchable
      {...props}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      className={`${SLOT} ${box}`}
    >
      {isBusy ? <Spinner color={color} /> : <Label color={color}>{props.label}</Label>}
    </Touchable>
  );
}

/** Takes a button's slot once its action is done, so that a second tap lands on nothing. */
export function ActionBadge({ tone, label }: { tone: Tone; label: string }) {
  const { box, color } = TONES[tone];
  return (
    <View accessible role="status" aria-label={label} className={`${SLOT} ${box}`}>
      <Label color={color}>{label}</Label>
    </View>
  );
}
