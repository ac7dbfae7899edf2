import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useColors } from '@/lib/theme/use-colors';

/** A list's `refreshControl`. It spins only for a refresh that the user asked for. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const { muted, accent, surface } = useColors();
  const [isRefreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  };
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      tintColor={muted}
      colors={[accent]}
      progressBackgroundColor={surface}
    />
  );
}
