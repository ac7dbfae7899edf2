import { type KeyObject, verify } from 'node:crypto';

interface ReceivedPush {
  token: string;
  title: string;
  text: string;
  /** What expo-notifications hands to the app as `content.data`. */
  data: { host: string; owner: string; repo: string; number: number };
  collapseId: string;
  payload: unknown;
}

export interface Failure {
  status: number;
  reason: string;
  retryAfter?: number;
  /** The part of an FCM message that is blamed. */
  field?: string;
}

/** What a test sees and steers of either provider. */
export function createProviderState() {
  return {
    /** Those that were accepted. */
    pushes: [] as ReceivedPush[],
    /** The device token of every request, accepted or not. */
    attempts: [] as string[],
    /** Every credential that passed verification. */
    credentials: new Set<string>(),
    /** Decides the fate of a well-formed push; a promise holds its answer back. */
    intercept: (_token: string): Failure | undefined | Promise<Failure | undefined> => undefined,
  };
}

/** Checks a JWT with Node's own crypto, so that the library that signs it is not also its judge. */
export function verifyJwt(jwt: string, key: KeyObject) {
  const [header = '', claims = '', signature = ''] = jwt.split('.');
  const signed = Buffer.from(`${header}.${claims}`);
  const decode = (part: string) => JSON.parse(Buffer.from(part, 'base64url').toString());
  const holds = verify(
    'sha256',
    signed,
    { key, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  if (!holds) return null;
  const age = Date.now() / 1000 - decode(claims).iat;
  return age > -5 && age < 3600 ? { ...decode(header), ...decode(claims) } : null;
}
