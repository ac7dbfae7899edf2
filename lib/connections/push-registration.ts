import PQueue from 'p-queue';
import { failureOf, HostError } from '../http/failure';
import { problemOf } from '../push/problem';
import type { DeviceToken } from '../push/relay';
import type { Services } from '../services';
import { NO_PUSH, pushSetting, type PushSettings } from '../storage/push';
import { readSecret, removeSecrets, saveSecret } from '../storage/secrets';

/** How long a relay that is being left may hold the user up. The call itself carries on after that. */
const FAREWELL_MS = 3000;
const NO_ERROR = { lastError: null, relayMessage: '' };

/** One call at a time, so that the relay ends up with what was asked for last. */
const calls = new PQueue({ concurrency: 1 });

/** An answer that comes after its relay was replaced, or after all data was deleted, stores nothing. */
async function record(relayUrl: string, changes: Partial<PushSettings>) {
  const current = pushSetting.get();
  if (current.relayUrl === relayUrl) await pushSetting.set({ ...current, ...changes });
}

const readKey = ({ keychain }: Services) => readSecret(keychain, 'relay').catch(() => null);

async function register(
  { notifications, pushRelay }: Services,
  relayUrl: string,
  key: string,
  known?: DeviceToken,
) {
  const device = known ?? (await notifications.getDeviceToken().catch(() => null));
  const current = pushSetting.get();
  if (!current.enabled || current.relayUrl !== relayUrl) return;
  if (!device) return record(relayUrl, { ...NO_ERROR, lastError: 'noDeviceToken' });

  if (current.deviceToken && current.deviceToken.token !== device.token) {
    // If this fails, the relay drops the old token once Apple or Google reports it dead.
    await pushRelay.unregister(relayUrl, current.deviceToken, key).catch(() => {});
  }
  // Stored first, because the relay may take the token even when its answer is lost.
  await record(relayUrl, { deviceToken: device });
  if (pushSetting.get().relayUrl !== relayUrl) return;
  await pushRelay.register(relayUrl, device, key);
  await record(relayUrl, { ...NO_ERROR, registeredAt: new Date().toISOString() });
}

async function unregister({ pushRelay }: Services, settings: PushSettings, key: string | null) {
  if (!settings.deviceToken) return;
  try {
    if (!key) throw new HostError({ kind: 'tokenLost' });
    await pushRelay.unregister(settings.relayUrl, settings.deviceToken, key);
  } catch (error) {
    // A relay that no longer knows the key, or that never took the device, sends it nothing anyway.
    if (settings.registeredAt && problemOf(error) !== 'badKey') throw error;
  }
}

/** Brings the relay in line with the settings and stores the outcome there. It never rejects. */
export function syncRegistration(services: Services, newDevice?: DeviceToken): Promise<void> {
  return calls.add(async () => {
    const settings = pushSetting.get();
    const { enabled, relayUrl, deviceToken } = settings;
    // The system also reports the token each time that the app asks for it.
    const isEcho = newDevice !== undefined && newDevice.token === deviceToken?.token;
    if (isEcho || (!enabled && !deviceToken)) return;
    try {
      const key = await readKey(services);
      if (!enabled) {
        await unregister(services, settings, key);
        return await record(relayUrl, { ...NO_ERROR, deviceToken: null, registeredAt: null });
      }
      if (!key) throw new HostError({ kind: 'tokenLost' });
      await register(services, relayUrl, key, newDevice);
    } catch (error) {
      const failure = failureOf(error);
      const relayMessage = failure.kind === 'refused' ? failure.message : '';
      await record(relayUrl, { lastError: problemOf(error), relayMessage });
    }
  });
}

/** Resolves to false, with push left off, when the system does not allow notifications. */
export async function switchPush(services: Services, enabled: boolean): Promise<boolean> {
  const { relayUrl } = pushSetting.get();
  if (enabled && !(await services.notifications.requestPermission())) return false;
  await record(relayUrl, { ...NO_ERROR, enabled });
  await syncRegistration(services);
  return true;
}

/** Forgets the relay and its key, and resolves to whether the relay is known to have let go of the phone. */
export async function leaveRelay(services: Services): Promise<boolean> {
  const settings = pushSetting.get();
  if (!settings.relayUrl) return true;
  const [key] = await Promise.all([readKey(services), pushSetting.set(NO_PUSH)]);
  const farewell = new Promise<boolean>((resolve) => {
    const timer = setTimeout(resolve, FAREWELL_MS, false);
    calls
      .add(() => unregister(services, settings, key))
      .then(
        () => resolve(true),
        () => resolve(false),
      )
      .finally(() => clearTimeout(timer));
  });
  await removeSecrets(services.keychain, ['relay']);
  return (await farewell) || !settings.registeredAt;
}

/** In this order no key is ever paired with another relay's address, whichever step fails. */
export async function replaceRelay(services: Services, relayUrl: string, key: string) {
  const old = pushSetting.get();
  const isSame = old.relayUrl === relayUrl;
  const hasLeftOld = isSame || (await leaveRelay(services));
  await saveSecret(services.keychain, 'relay', key);
  if (!isSame) await pushSetting.set({ ...NO_PUSH, enabled: old.enabled, relayUrl });
  return { hasLeftOld };
}
