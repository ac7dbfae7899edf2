import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Input, type InputProps } from './input';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface Props extends InputProps {
  hint?: string;
  error?: string | null;
  /** A link at the end of the label's line. */
  action?: ReactNode;
  /** An icon or button inside the box. */
  end?: ReactNode;
}

export function FieldLabel({ children }: { children: string }) {
  return (
    <Text size="detail" face="medium" color="muted" className="shrink">
      {children}
    </Text>
  );
}

export function Field({ hint, error, action, end, onBlur, ...props }: Props) {
  const [isFocused, setFocused] = useState(false);
  useAnnouncement(error);
  const border = error ? 'border-danger' : isFocused ? 'border-accent' : 'border-line';
  return (
    <View className="gap-1.5">
      <View className={`flex-row items-center justify-between ${action ? 'z-10 -my-3 -mr-2 flex-wrap' : ''}`}>
        <View className={`max-w-full ${action ? 'py-3' : ''}`}>
          <FieldLabel>{props.label}</FieldLabel>
        </View>
        {action}
      </View>
      <View className={`flex-row items-center rounded-control border bg-surface ${border}`}>
        <Input
          {...props}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-3.5 py-3 ${props.multiline ? 'max-h-40 min-h-24' : 'min-h-12'}`}
        />
        {end}
      </View>
      {error ? (
        <Text role="alert" size="detail" color="danger">
          {error}
        </Text>
      ) : null}
      {hint ? (
        <Text size="detail" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
