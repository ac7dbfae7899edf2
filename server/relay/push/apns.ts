import { SignJWT } from 'jose';
import { z } from 'zod';
import { jsonText } from '../../shared/config';
import type { RelayConfig } from '../settings';
import { sharedCredential } from './credential';
import { createHttp2Client } from './http2-client';
import { isTemporary, type Push, PUSH_LIFETIME_SECONDS, type SendPush } from './provider';

const errorBody = jsonText.pipe(z.object({ reason: z.string() }));

/** Undefined when the relay has no APNs key. */
export function createApns(config: RelayConfig): SendPush | undefined {
  const { APNS_KEY: key, APNS_KEY_ID: kid, APNS_TEAM_ID: iss } = config;
  if (!key) return undefined;
  const post = createHttp2Client(config.APNS_URL);
  const withJwt = sharedCredential(() =>
    new SignJWT({ iss }).setProtectedHeader({ alg: 'ES256', kid }).setIssuedAt().sign(key),
  );

  async function request(jwt: string, token: string, push: Push) {
    const { status, body } = await post(
      `/3/device/${token}`,
      {
        authorization: `bearer ${jwt}`,
        'apns-topic': config.APNS_BUNDLE_ID,
        'apns-push-type': 'alert',
        'apns-priority': 10,
        'apns-collapse-id': push.id,
        'apns-expiration': Math.floor(Date.now() / 1000) + PUSH_LIFETIME_SECONDS,
      },
      JSON.stringify({
        aps: { alert: { title: push.title, body: push.text }, sound: 'default' },
        // The only key that expo-notifications hands to the app.
        body: push.data,
      }),
    );
    return { status, reason: errorBody.safeParse(body).data?.reason ?? `HTTP ${status}` };
  }

  const isExpired = (reply: { reason: string }) => reply.reason === 'ExpiredProviderToken';

  return async (token, push) => {
    const reply = await withJwt((jwt) => request(jwt, token, push), isExpired);
    const { status, reason } = reply;
    if (status === 200) return { kind: 'sent' };
    if (isTemporary(status) || isExpired(reply)) throw new Error(`APNs answered ${reason}`);
    // BadDeviceToken is not proof of death: a good token gets it from the wrong APNS_URL.
    return { kind: status === 410 ? 'deadToken' : 'refused', reason };
  };
}
