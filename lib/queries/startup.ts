import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { networkStore } from '../connections/health';
import { hosts } from '../storage/hosts';
import { openStorage } from '../storage/records';
import { removeSecrets } from '../storage/secrets';
import { restoreInvolved } from './involved';
import { watchForRecovery } from './recovery';
import { useRuntime, type Runtime } from './runtime';

async function open(runtime: Runtime) {
  const { isNewInstall } = await openStorage();
  // iOS keeps an app's keychain entries when the app is deleted.
  if (isNewInstall) await removeSecrets(runtime.services.keychain, 'all');
  await Promise.all(hosts.list().map(({ id }) => restoreInvolved(runtime, id)));
}

/** Reads what is saved, and ties reads to the network's and the app's comings and goings. */
export function useStartup() {
  const runtime = useRuntime();
  const [status, setStatus] = useState<'opening' | 'ready' | 'failed'>('opening');

  useEffect(() => {
    if (status !== 'opening') return;
    open(runtime).then(
      () => setStatus('ready'),
      () => setStatus('failed'),
    );
  }, [runtime, status]);

  useEffect(() => runtime.services.network.subscribe((state) => networkStore.setState(state)), [runtime]);
  useEffect(() => watchForRecovery(runtime), [runtime]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return { status, retry: () => setStatus('opening') };
}
