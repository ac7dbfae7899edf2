import { HostError, type Failure } from '@/lib/http/failure';
import type { DeviceToken, PushRelay } from '@/lib/push/relay';

interface RelayCall {
  action: keyof PushRelay;
  relayUrl: string;
  device: DeviceToken;
  key: string;
}

export function createRecordingRelay() {
  const calls: RelayCall[] = [];
  let failure: Failure | null = null;
  const record =
    (action: keyof PushRelay): PushRelay['register'] =>
    async (relayUrl, device, key) => {
      calls.push({ action, relayUrl, device, key });
      if (failure) throw new HostError(failure);
    };
  return {
    register: record('register'),
    unregister: record('unregister'),
    calls,
    /** Every call fails like this until it is set to null. */
    failWith: (next: Failure | null) => void (failure = next),
  };
}
