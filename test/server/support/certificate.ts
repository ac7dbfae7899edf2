import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { isIP } from 'node:net';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

export interface Certificate {
  key: string;
  cert: string;
  /** For `NODE_EXTRA_CA_CERTS`. Removed when this process exits. */
  certFile: string;
}

/** A self-signed certificate that is good for a day. Needs `openssl` on PATH. */
export function makeCertificate(names = ['localhost', '127.0.0.1']): Certificate {
  const directory = mkdtempSync(join(tmpdir(), 'pullfinch-certificate-'));
  process.once('exit', () => rmSync(directory, { recursive: true, force: true }));
  const keyFile = join(directory, 'key.pem');
  const certFile = join(directory, 'cert.pem');
  const altNames = names.map((name) => `${isIP(name) ? 'IP' : 'DNS'}:${name}`).join(',');
  execFileSync(
    'openssl',
    [
      ...'req -x509 -nodes -days 1 -newkey ec -pkeyopt ec_paramgen_curve:P-256'.split(' '),
      ...['-subj', `/CN=${basename(directory)}`, '-addext', `subjectAltName=${altNames}`],
      ...['-keyout', keyFile, '-out', certFile],
    ],
    { stdio: 'pipe' },
  );
  return { key: readFileSync(keyFile, 'utf8'), cert: readFileSync(certFile, 'utf8'), certFile };
}
