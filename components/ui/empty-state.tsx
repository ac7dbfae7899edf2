import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';

interface Props {
  icon: LucideIcon;
  title: string;
  detail?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, detail, children }: Props) {
  return (
    <ScrollView
      // On iOS it would otherwise take the drag that pulls the list around it to refresh.
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center px-6 py-10"
    >
      <View className="w-full max-w-sm items-center gap-2">
        <View className="mb-2 h-14 w-14 items-center justify-center rounded-card bg-accent-soft">
          <Icon icon={icon} color="accent" size={26} />
        </View>
        <Text role="heading" size="heading" className="max-w-full text-center">
          {title}
        </Text>
        {detail ? (
          <Text selectable color="muted" className="max-w-full text-center">
            {detail}
          </Text>
        ) : null}
        {children ? <View className="mt-3 min-w-48 max-w-full gap-2">{children}</View> : null}
      </View>
    </ScrollView>
  );
}

export function LoadingState() {
  return (
    <View className="grow items-center justify-center py-10">
      <Spinner />
    </View>
  );
}
