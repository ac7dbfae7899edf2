import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { leaveRelay, replaceRelay, switchPush, syncRegistration } from '../connections/push-registration';
import { pushSetting } from '../storage/push';
import { keys } from './keys';
import { useRuntime } from './runtime';

export function usePush() {
  const { services } = useRuntime();
  const settings = pushSetting.useValue();
  // Read again on each return to the app, since it is changed in the system's settings.
  const permission = useQuery({
    queryKey: keys.notificationPermission,
    queryFn: () => services.notifications.isPermitted(),
  });
  const change = useMutation({
    mutationFn: (enabled: boolean) => switchPush(services, enabled),
    onSettled: () => permission.refetch(),
  });
  const sync = useMutation({ mutationFn: () => syncRegistration(services) });
  const isWanted = settings.enabled || change.data === false;

  return {
    settings,
    isBusy: change.isPending || sync.isPending,
    isBlocked: isWanted && permission.data === false && !change.isPending,
    setEnabled: (enabled: boolean) => change.mutate(enabled),
    retry: () => sync.mutate(),
  };
}

export function useSaveRelay() {
  const { services } = useRuntime();
  return useMutation({
    mutationFn: ({ url, key }: { url: string; key: string }) => replaceRelay(services, url, key),
  });
}

/** For deleting all data: an unreachable relay delays it by a few seconds at most, and gives false. */
export function useTurnOffPush(): () => Promise<boolean> {
  const { services } = useRuntime();
  return () => leaveRelay(services);
}

/** Registers at each launch and with each new device token, and after a failure when a network appears. */
export function useKeepRegistered(): void {
  const { services } = useRuntime();
  useEffect(() => {
    void syncRegistration(services);
    const subscriptions = [
      services.notifications.onDeviceToken((device) => void syncRegistration(services, device)),
      services.network.subscribe(({ isConnected }) => {
        if (isConnected && pushSetting.get().lastError) void syncRegistration(services);
      }),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [services]);
}
