import { useMutation } from '@tanstack/react-query';
import { createHttpEdge } from '../http/edge';
import { testProxy } from '../logs/proxy';
import { hosts, updateHost } from '../storage/hosts';
import { readSecret, removeSecrets, saveSecret } from '../storage/secrets';
import { useRuntime } from './runtime';

/** A null key stands for the saved one, which is sent to the saved address only. */
export interface ProxyAddress {
  url: string;
  key: string | null;
}

export function useTestLogProxy(hostId: string) {
  const { fetch, keychain } = useRuntime().services;
  return useMutation({
    mutationFn({ url, key }: ProxyAddress) {
      const isSaved = url === hosts.get(hostId)?.logProxyUrl;
      const readKey = async () => key ?? (isSaved ? readSecret(keychain, `proxy.${hostId}`) : null);
      return testProxy(createHttpEdge({ baseUrl: url, fetch, readSecret: readKey }));
    },
  });
}

/** Null removes the host's proxy. */
export function useSaveLogProxy(hostId: string) {
  const { services, queryClient } = useRuntime();

  async function saveUrl(logProxyUrl: string | null) {
    if (!(await updateHost(hostId, { logProxyUrl }))) throw new Error('The host could not be saved.');
  }

  return useMutation({
    async mutationFn(address: ProxyAddress | null) {
      if (address && address.key === null) return;
      // In this order no key is ever paired with another proxy's address, whichever step fails.
      await removeSecrets(services.keychain, [`proxy.${hostId}`]);
      await saveUrl(address?.url ?? null);
      if (address?.key) await saveSecret(services.keychain, `proxy.${hostId}`, address.key);
    },
    onSuccess: () =>
      void queryClient.invalidateQueries({
        queryKey: [hostId],
        predicate: (query) => query.queryKey.at(-1) === 'log' && query.isStale(),
      }),
  });
}
