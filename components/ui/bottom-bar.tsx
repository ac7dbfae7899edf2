import { View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** A row of controls under the thumb, clear of the home indicator. */
export function BottomBar({ className = '', ...props }: ViewProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      className="border-t border-line bg-surface px-3 pt-2"
      style={{ paddingBottom: Math.max(bottom, 8) }}
    >
      <View className={`w-full max-w-prose flex-row self-center ${className}`} {...props} />
    </View>
  );
}
