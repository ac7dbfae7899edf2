import { once } from 'node:events';
import { connect } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { expect, test } from 'vitest';
import { listen } from '@/dev/fakes/listener';
import { makeCertificate } from '../../server/support/certificate';

test('stop closes a socket that has not completed its TLS handshake', async () => {
  const certificate = makeCertificate();
  const { url, stop } = await listen(() => new Response(), { tls: certificate });
  const address = { host: '127.0.0.1', port: Number(new URL(url).port) };
  const pendingSocket = connect(address);
  await once(pendingSocket, 'connect');
  // Connections are accepted in order, so this handshake proves that the server holds `pendingSocket`.
  const tlsSocket = connectTls({ ...address, ca: certificate.cert });
  await once(tlsSocket, 'secureConnect');
  tlsSocket.destroy();

  await Promise.all([stop(), once(pendingSocket, 'close')]);
  expect(pendingSocket.destroyed).toBe(true);
});
