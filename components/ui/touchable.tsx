import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { showToast } from './toast';

export interface TouchableProps extends Omit<PressableProps, 'children'> {
  label: string;
  /** Disables the control. A tap then shows the reason, and a screen reader says it. */
  disabledReason?: string | null;
  /** Classes that place the control among its siblings. Needed only with `disabledReason`. */
  placement?: string;
  children?: ReactNode;
}

/** The base of everything that can be tapped: a role, a label and a pressed state. */
export function Touchable({
  label,
  disabledReason,
  placement = '',
  className = '',
  ...props
}: TouchableProps) {
  if (!disabledReason) {
    const state = props.disabled ? 'opacity-40' : '';
    return (
      <Pressable
        role="button"
        aria-label={label}
        className={`active:opacity-60 ${state} ${placement} ${className}`}
        {...props}
      />
    );
  }
  return (
    <View className={placement}>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityHint={disabledReason}
        className={`grow opacity-40 ${className}`}
        {...props}
        disabled
      />
      <Pressable
        accessible={false}
        importantForAccessibility="no"
        tabIndex={-1}
        className="absolute inset-0"
        onPress={() => showToast(disabledReason)}
      />
    </View>
  );
}
