import { generateKeyPairSync } from 'node:crypto';
import { createSecureServer, type Http2ServerRequest } from 'node:http2';
import { text } from 'node:stream/consumers';
import type { Certificate } from './certificate';
import { listen } from './listen';
import { createProviderState, type Failure, verifyJwt } from './push-stand-in';

const ACCOUNT = { APNS_KEY_ID: 'KEY0000001', APNS_TEAM_ID: 'TEAM000001', APNS_BUNDLE_ID: 'org.example.app' };

/** Speaks only HTTP/2, and accepts only pushes signed with the key in its `env`. */
export async function startApns({ key, cert }: Certificate) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const state = createProviderState();

  async function receive(
    { method, url, headers }: Http2ServerRequest,
    body: string,
  ): Promise<Failure | void> {
    const token = /^\/3\/device\/([\da-f]+)$/.exec(url)?.[1];
    if (method !== 'POST' || !token) return { status: 404, reason: 'BadPath' };
    state.attempts.push(token);

    const jwt = headers.authorization?.replace(/^bearer /, '') ?? '';
    const signer = verifyJwt(jwt, publicKey);
    if (
      signer?.alg !== 'ES256' ||
      signer.kid !== ACCOUNT.APNS_KEY_ID ||
      signer.iss !== ACCOUNT.APNS_TEAM_ID
    ) {
      return { status: 403, reason: 'InvalidProviderToken' };
    }
    state.credentials.add(jwt);

    const collapseId = String(headers['apns-collapse-id']);
    if (headers['apns-topic'] !== ACCOUNT.APNS_BUNDLE_ID) return { status: 400, reason: 'TopicDisallowed' };
    if (headers['apns-push-type'] !== 'alert') return { status: 400, reason: 'InvalidPushType' };
    if (collapseId.length > 64) return { status: 400, reason: 'BadCollapseId' };
    if (Buffer.byteLength(body) > 4096) return { status: 413, reason: 'PayloadTooLarge' };

    const failure = await state.intercept(token);
    if (failure) return failure;
    const payload = JSON.parse(body);
    const { alert } = payload.aps;
    state.pushes.push({
      token,
      title: alert.title,
      text: alert.body,
      data: payload.body,
      collapseId,
      payload,
    });
  }

  const server = await listen(
    createSecureServer({ key, cert }, async (request, response) => {
      try {
        const failure = await receive(request, await text(request));
        response
          .writeHead(failure?.status ?? 200)
          .end(failure ? JSON.stringify({ reason: failure.reason }) : '');
      } catch {
        response.destroy();
      }
    }),
  );

  const env = {
    ...ACCOUNT,
    APNS_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
    APNS_URL: `https://127.0.0.1:${server.port}`,
  };
  return Object.assign(state, server, { env });
}
