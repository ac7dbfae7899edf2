import {
  createContext,
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ComponentProps,
} from 'react';
import { Platform, TextInput } from 'react-native';
import { faces, sizes } from '@/lib/theme/type';
import { useColors } from '@/lib/theme/use-colors';

export type InputProps = ComponentProps<typeof TextInput> & { label: string; ref?: React.Ref<TextInput> };

/** For addresses, names and searches, which a keyboard must leave as typed. */
export const VERBATIM = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  autoComplete: 'off',
} as const;

/** How long a new window on Android takes to be given the keyboard, with some to spare. */
const WINDOW_FOCUS_MS = 100;

/** False inside a sheet until the system has shown it. */
export const IsWindowShown = createContext(true);

/** Android opens no keyboard for a box that takes the focus before its window has. */
function useLateFocus(isWanted: boolean) {
  const box = useRef<TextInput>(null);
  const isDue = useContext(IsWindowShown) && isWanted;
  useEffect(() => {
    if (!isDue) return undefined;
    const timer = setTimeout(() => box.current?.focus(), WINDOW_FOCUS_MS);
    return () => clearTimeout(timer);
  }, [isDue]);
  return box;
}

/** A bare text box in the app's type. `Field` adds the frame, the visible label and the error. */
export function Input({ label, style, autoFocus = false, ref, ...props }: InputProps) {
  const focusesLate = autoFocus && Platform.OS === 'android';
  const box = useLateFocus(focusesLate);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => box.current, [box]);
  const colors = useColors();
  // A line height pushes the text of a one-line box off centre on iOS.
  const size = props.multiline ? sizes.body : { fontSize: sizes.body.fontSize };
  return (
    <TextInput
      ref={box}
      aria-label={label}
      autoFocus={autoFocus && !focusesLate}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={[size, faces.regular, { color: colors.ink, outlineWidth: 0, outlineStyle: 'solid' }, style]}
      {...props}
    />
  );
}
