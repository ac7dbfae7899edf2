import * as z from 'zod';
import { HostError, type Failure } from './failure';
import { quotaOf } from './quota';
import type { HttpReply } from './types';

const DEFAULT_PAUSE_MS = 60_000;

// Node gives a code, Android an exception's name, and iOS only a description in the phone's language.
const CERTIFICATE =
  /certifica|_CERT|CERT_|CertPath|SSLHandshake|SSLPeerUnverified|zertifikat|证书|\b(SSL|TLS) error/i;

const errorBodySchema = z.object({
  message: z.string().catch(''),
  errors: z.array(z.union([z.string(), z.object({ message: z.string() })]).catch('')).catch([]),
});

function messageOf(reply: HttpReply): string {
  try {
    const { message, errors } = errorBodySchema.parse(reply.json());
    const details = errors.map((entry) => (typeof entry === 'string' ? entry : entry.message));
    return [...new Set([message, ...details])].filter(Boolean).join('\n');
  } catch {
    // A proxy's HTML page or a storage service's XML is no message for people.
    return '';
  }
}

function rateLimitOf({ status, headers }: HttpReply, message: string): Failure | null {
  if (status !== 403 && status !== 429) return null;
  const retryAfter = headers['retry-after'] ?? '';
  const retryAt = /^\d+$/.test(retryAfter) ? Date.now() + Number(retryAfter) * 1000 : Date.parse(retryAfter);
  const quota = quotaOf(headers);
  const spent = quota?.remaining === 0 ? quota : null;
  if (!spent && !retryAt && status !== 429 && !/rate limit/i.test(message)) return null;
  const resetAt = Math.max(retryAt || 0, spent?.resetAt ?? 0);
  return {
    kind: 'rateLimited',
    quota: spent?.name ?? null,
    resetAt: resetAt > Date.now() ? resetAt : Date.now() + DEFAULT_PAUSE_MS,
  };
}

const listOf = (text: string | undefined) => text?.split(/[,;\s]+/).filter(Boolean) ?? [];

function missingScopesOf({ status, headers }: HttpReply, message: string): string[] | null {
  if (status !== 403) return null;
  if (message.includes('required scope')) return listOf(/\[(.*?)\]/.exec(message)?.[1]);
  if (message.startsWith('Resource not accessible by'))
    return listOf(headers['x-accepted-github-permissions']);
  const accepted = listOf(headers['x-accepted-oauth-scopes']);
  const held = listOf(headers['x-oauth-scopes']);
  return accepted.length > 0 && !accepted.some((scope) => held.includes(scope)) ? accepted : null;
}

/** A 403 has many meanings, so headers are read first and then the message. */
export function failureOfReply(reply: HttpReply, secret: string | null): Failure {
  if (reply.status === 401 && secret) return { kind: 'unauthorized' };
  // Some servers quote the credentials that they were sent.
  const message = secret ? messageOf(reply).replaceAll(secret, '…') : messageOf(reply);
  const rateLimit = rateLimitOf(reply, message);
  if (rateLimit) return rateLimit;
  const signOn = reply.headers['x-github-sso'];
  if (signOn?.startsWith('required'))
    return { kind: 'singleSignOn', url: /url=(\S+)/.exec(signOn)?.[1] ?? null };
  const scopes = missingScopesOf(reply, message);
  return scopes ? { kind: 'missingScope', scopes } : { kind: 'refused', status: reply.status, message };
}

/** An axios error holds the request's headers, so nothing of it but its kind leaves this function. */
export function failureOfThrown(thrown: unknown, elsewhere: boolean): Failure {
  const where = elsewhere && { elsewhere };
  type Thrown = { message?: string; code?: string; cause?: Thrown } | undefined;
  for (let error = thrown as Thrown; error; error = error.cause) {
    if (error instanceof HostError)
      return { ...error.failure, ...(error.failure.kind === 'unreachable' && where) };
    if (CERTIFICATE.test(`${error.code} ${error.message}`)) return { kind: 'certificate', ...where };
  }
  return { kind: 'unreachable', ...where };
}
