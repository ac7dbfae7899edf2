import { SignJWT } from 'jose';
import { z } from 'zod';
import { jsonText } from '../../shared/config';
import type { RelayConfig, ServiceAccount } from '../settings';
import { sharedCredential } from './credential';
import { isTemporary, type Push, PUSH_LIFETIME_SECONDS, REQUEST_LIMIT_MS, type SendPush } from './provider';

const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
/** The Android channel that the app creates. */
const CHANNEL = 'pull-requests';

const grantBody = jsonText.pipe(z.object({ access_token: z.string(), error: z.string() }).partial());

const errorDetail = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
});
const errorBody = jsonText.pipe(
  z.object({ error: z.object({ status: z.string().optional(), details: z.array(errorDetail).default([]) }) }),
);

/** Undefined when the relay has no service account. */
export function createFcm({ FCM_SERVICE_ACCOUNT: account, FCM_URL }: RelayConfig): SendPush | undefined {
  if (!account) return undefined;
  const url = `${FCM_URL}/v1/projects/${encodeURIComponent(account.project_id)}/messages:send`;
  const withAccessToken = sharedCredential(() => fetchAccessToken(account));
  let pausedUntil = 0;

  async function request(accessToken: string, token: string, push: Push) {
    const reply = await fetch(url, {
      method: 'POST',
      headers: { Authorization: `Bearer ${accessToken}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({ message: messageFor(token, push) }),
      signal: AbortSignal.timeout(REQUEST_LIMIT_MS),
    });
    const waitSeconds = Number(reply.headers.get('Retry-After'));
    if (waitSeconds > 0) pausedUntil = Date.now() + waitSeconds * 1000;
    return { status: reply.status, body: await reply.text() };
  }

  return async (token, push) => {
    if (Date.now() < pausedUntil) throw new Error('FCM asked for a pause');
    const { status, body } = await withAccessToken(
      (accessToken) => request(accessToken, token, push),
      (reply) => reply.status === 401,
    );
    if (status === 200) return { kind: 'sent' };
    const { reason = `HTTP ${status}`, blamesToken } = readError(body);
    if (isTemporary(status) || status === 401) throw new Error(`FCM answered ${reason}`);
    return { kind: reason === 'UNREGISTERED' || blamesToken ? 'deadToken' : 'refused', reason };
  };
}

function messageFor(token: string, { id, title, text, data }: Push) {
  return {
    token,
    notification: { title, body: text },
    android: {
      priority: 'HIGH',
      ttl: `${PUSH_LIFETIME_SECONDS}s`,
      notification: { channel_id: CHANNEL, tag: id },
    },
    // expo-notifications shows `message`, and hands the JSON in `body` to the app.
    data: { title, message: text, channelId: CHANNEL, tag: id, body: JSON.stringify(data) },
  };
}

function readError(body: string) {
  const { status, details = [] } = errorBody.safeParse(body).data?.error ?? {};
  const violations = details.flatMap((detail) => detail.fieldViolations);
  return {
    reason: details.find((detail) => detail.errorCode)?.errorCode ?? status,
    blamesToken: violations.some(({ field }) => field === 'message.token'),
  };
}

async function fetchAccessToken(account: ServiceAccount) {
  const assertion = await new SignJWT({ iss: account.client_email, aud: account.token_uri, scope: SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuedAt()
    .setExpirationTime('30m')
    .sign(account.private_key);
  const reply = await fetch(account.token_uri, {
    method: 'POST',
    body: new URLSearchParams({ grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer', assertion }),
    signal: AbortSignal.timeout(REQUEST_LIMIT_MS),
  });
  const grant = grantBody.safeParse(await reply.text()).data;
  if (grant?.access_token) return grant.access_token;
  throw new Error(`Signing in with FCM_SERVICE_ACCOUNT failed: ${grant?.error ?? `HTTP ${reply.status}`}`);
}
