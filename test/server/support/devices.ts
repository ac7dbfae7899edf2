import { randomBytes } from 'node:crypto';

export const iphone = () => ({ platform: 'ios', token: randomBytes(32).toString('hex') });
export const android = () => ({ platform: 'android', token: `app:${randomBytes(90).toString('base64url')}` });

const call = (method: string) => (relayUrl: string, key: string, device: object) =>
  fetch(`${relayUrl}/v1/devices`, {
    method,
    headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'application/json' },
    body: JSON.stringify(device),
  });

export const register = call('PUT');
export const unregister = call('DELETE');
