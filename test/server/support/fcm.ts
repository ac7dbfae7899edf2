import { generateKeyPairSync } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { createServer } from 'node:https';
import { text } from 'node:stream/consumers';
import type { Certificate } from './certificate';
import { listen } from './listen';
import { makeSecret } from './process';
import { createProviderState, type Failure, verifyJwt } from './push-stand-in';

const ACCOUNT = { type: 'service_account', project_id: 'example-app', client_email: 'relay@example.test' };

interface Reply {
  status: number;
  body: object;
  retryAfter?: number;
}

/** Google's token exchange and FCM's send call. Grants access only to the service account in its `env`. */
export async function startFcm({ key, cert }: Certificate) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const state = createProviderState();

  function grant(form: URLSearchParams): Reply {
    const claims = verifyJwt(form.get('assertion') ?? '', publicKey);
    const isGood =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      claims?.alg === 'RS256' &&
      claims.iss === ACCOUNT.client_email &&
      claims.aud === `${url}/token` &&
      claims.scope === 'https://www.googleapis.com/auth/firebase.messaging' &&
      claims.exp - claims.iat <= 3600;
    if (!isGood) return { status: 400, body: { error: 'invalid_grant' } };
    const accessToken = makeSecret();
    state.credentials.add(accessToken);
    return { status: 200, body: { access_token: accessToken, expires_in: 3599, token_type: 'Bearer' } };
  }

  async function send(request: IncomingMessage, body: string): Promise<Reply> {
    if (request.url !== `/v1/projects/${ACCOUNT.project_id}/messages:send`) {
      return refuse({ status: 404, reason: 'NOT_FOUND' });
    }
    const payload = JSON.parse(body);
    const { token, data, notification, android } = payload.message;
    state.attempts.push(token);
    if (!state.credentials.has(request.headers.authorization?.replace(/^Bearer /, '') ?? '')) {
      return refuse({ status: 401, reason: 'UNAUTHENTICATED' });
    }
    if (Buffer.byteLength(body) > 4096 || Object.values(data).some((value) => typeof value !== 'string')) {
      return refuse({ status: 400, reason: 'INVALID_ARGUMENT', field: 'message.data' });
    }

    const failure = await state.intercept(token);
    if (failure) return refuse(failure);
    state.pushes.push({
      token,
      title: notification.title,
      text: notification.body,
      data: JSON.parse(data.body),
      collapseId: android.notification.tag,
      payload,
    });
    return { status: 200, body: { name: `projects/${ACCOUNT.project_id}/messages/${state.pushes.length}` } };
  }

  const server = await listen(
    createServer({ key, cert }, async (request, response) => {
      try {
        const body = await text(request);
        const reply = request.url === '/token' ? grant(new URLSearchParams(body)) : await send(request, body);
        if (reply.retryAfter) response.setHeader('Retry-After', reply.retryAfter);
        response
          .writeHead(reply.status, { 'Content-Type': 'application/json' })
          .end(JSON.stringify(reply.body));
      } catch {
        response.destroy();
      }
    }),
  );

  const url = `https://127.0.0.1:${server.port}`;
  const keyFile = JSON.stringify({
    ...ACCOUNT,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
    token_uri: `${url}/token`,
  });
  const env = { FCM_SERVICE_ACCOUNT: Buffer.from(keyFile).toString('base64'), FCM_URL: url };
  return Object.assign(state, server, { env });
}

function refuse({ status, reason, field, retryAfter }: Failure): Reply {
  const details = [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode: reason },
    ...(field
      ? [{ '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations: [{ field }] }]
      : []),
  ];
  return { status, retryAfter, body: { error: { code: status, message: 'The push was refused.', details } } };
}
