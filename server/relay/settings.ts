import { createPrivateKey } from 'node:crypto';
import { z } from 'zod';
import { httpUrl, jsonText, listenSettings, secret } from '../shared/config';
import { keyList, namedKey } from '../shared/keys';
import { authorPattern, hostedRepositoryPattern } from '../shared/patterns';

/** A file's text, or that in base64 for dashboards that cannot hold several lines. */
const fileText = z
  .string()
  .transform((text) => (/^[A-Za-z\d+/=\s]+$/.test(text) ? Buffer.from(text, 'base64').toString() : text));

function privateKey(type: 'ec' | 'rsa') {
  return z.string().transform((pem, context) => {
    try {
      const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
      if (key.asymmetricKeyType === type) return key;
      context.addIssue(`must be an ${type.toUpperCase()} key`);
    } catch {
      context.addIssue('is not the text of a private key in PEM form');
    }
    return z.NEVER;
  });
}

const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: privateKey('rsa'),
  token_uri: httpUrl,
});

const relayKey = namedKey(hostedRepositoryPattern).extend({
  ignoreAuthors: z.array(authorPattern).default([]),
});

const APNS_VARIABLES = ['APNS_KEY', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_BUNDLE_ID'] as const;

export const relaySettings = z
  .object({
    ...listenSettings(8080),
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
    WEBHOOK_SECRET: secret,
    RELAY_KEYS: keyList(relayKey),
    PUSH_TITLES: z.enum(['none', 'public', 'all']).default('public'),
    RETENTION_DAYS: z.coerce.number().int().min(2).max(3650).default(30),
    TAKEOVER_SECONDS: z.coerce.number().int().min(1).max(3600).default(60),
    APNS_KEY: fileText.pipe(privateKey('ec')).optional(),
    APNS_KEY_ID: z.string().optional(),
    APNS_TEAM_ID: z.string().optional(),
    APNS_BUNDLE_ID: z.string().optional(),
    APNS_URL: httpUrl.default('https://api.push.apple.com'),
    FCM_SERVICE_ACCOUNT: fileText.pipe(jsonText).pipe(serviceAccount).optional(),
    FCM_URL: httpUrl.default('https://fcm.googleapis.com'),
  })
  .superRefine((config, context) => {
    const missing = APNS_VARIABLES.filter((name) => !config[name]);
    if (missing.length === APNS_VARIABLES.length) return;
    for (const name of missing) {
      context.addIssue({ code: 'custom', path: [name], message: 'is needed with the other APNS_ variables' });
    }
  });

export type RelayConfig = z.output<typeof relaySettings>;
export type RelayKey = z.output<typeof relayKey>;
export type ServiceAccount = z.output<typeof serviceAccount>;
