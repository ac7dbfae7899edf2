import type { ComponentProps } from 'react';
import { TextInput } from 'react-native';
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

/** A bare text box in the app's type. `Field` adds the frame, the visible label and the error. */
export function Input({ label, style, ...props }: InputProps) {
  const colors = useColors();
  // A line height pushes the text of a one-line box off centre on iOS.
  const size = props.multiline ? sizes.body : { fontSize: sizes.body.fontSize };
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      style={[size, faces.regular, { color: colors.ink, outlineWidth: 0, outlineStyle: 'solid' }, style]}
      {...props}
    />
  );
}
