import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { proxySettings } from '@/server/log-proxy/settings';
import { relaySettings } from '@/server/relay/settings';
import { readConfig } from '@/server/shared/config';
import { covers } from '@/server/shared/keys';
import { type Env, makeSecret } from './support/process';

const key = makeSecret();
const entry = { name: 'phone', key, repositories: ['*'] };
const keysOf = (...entries: object[]) => ({ RELAY_KEYS: JSON.stringify(entries) });

function readRelay(env: Env) {
  const required = { DATABASE_URL: 'postgres://db/relay', WEBHOOK_SECRET: makeSecret(), ...keysOf(entry) };
  return readConfig(relaySettings, { ...required, ...env });
}

describe('settings', () => {
  it.each<[string, Env]>([
    ['WEBHOOK_SECRET: is not set', { WEBHOOK_SECRET: ' ' }],
    ['WEBHOOK_SECRET: must have at least 16 characters', { WEBHOOK_SECRET: 'changeme' }],
    ['DATABASE_URL: must be a postgres:// address', { DATABASE_URL: `mysql://relay:${key}@db/relay` }],
    ['PORT: must be a port number', { PORT: 'http' }],
    ['APNS_URL: must be an http:// or https:// address', { APNS_URL: 'sandbox' }],
    ['APNS_KEY: is not the text of a private key', { APNS_KEY: `/keys/${key}.p8` }],
    ['APNS_KEY: is needed with the other APNS_ variables', { APNS_TEAM_ID: 'TEAM000001' }],
    ['RELAY_KEYS: is not valid JSON', { RELAY_KEYS: key }],
    ['RELAY_KEYS: must hold at least one key', keysOf()],
    ['RELAY_KEYS: has the same key under two names', keysOf(entry, { ...entry, name: 'tablet' })],
    ['RELAY_KEYS: has two keys with the same name', keysOf(entry, { ...entry, key: makeSecret() })],
    ['RELAY_KEYS.0.key: may hold only letters', keysOf({ ...entry, key: `${key} #` })],
    ['RELAY_KEYS.0.repositories: is not set', keysOf({ name: 'phone', key })],
    ['RELAY_KEYS.0.repositories.0: must look like owner/repo', keysOf({ ...entry, repositories: ['acme'] })],
    ['"ignoredAuthors"', keysOf({ ...entry, ignoredAuthors: [] })],
  ])('says %s, and quotes no secret', (message, env) => {
    expect(() => readRelay(env)).toThrow(message);
    expect(() => readRelay(env)).not.toThrow(key.slice(0, 8));
  });

  it('takes a push key as text, with escaped line ends, or in base64', () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const pem = privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
    const wrapped = btoa(pem).replace(/.{76}/g, '$&\n');
    for (const APNS_KEY of [pem, pem.replaceAll('\n', '\\n'), btoa(pem), wrapped]) {
      const config = readRelay({
        APNS_KEY,
        APNS_KEY_ID: 'K',
        APNS_TEAM_ID: 'T',
        APNS_BUNDLE_ID: 'org.example',
      });
      expect(config.APNS_KEY?.equals(privateKey)).toBe(true);
    }
  });

  it('refuses a host in the patterns of the log proxy, which serves only one', () => {
    const LOG_PROXY_KEYS = JSON.stringify([{ ...entry, repositories: ['git.example.org/acme/api'] }]);
    expect(() => readConfig(proxySettings, { LOG_PROXY_KEYS, LOG_HELPER_SECRET: key })).toThrow(
      'must look like',
    );
  });
});

describe('repository patterns', () => {
  const repository = { host: 'https://git.example.org:3000/forge', owner: 'Acme', repo: 'api.js' };

  it.each([
    ['*', true],
    ['acme/*', true],
    ['*/API.js', true],
    ['acme/api*', true],
    ['git.example.org:3000/forge/acme/*', true],
    ['https://git.example.org:3000/forge/acme/api.js', true],
    ['acme/api', false],
    ['acme/a.i.js', false],
    ['cme/*', false],
    ['github.com/acme/*', false],
    ['git.example.org:3000/*/*', false],
  ])('%s covers the repository: %s', (pattern, expected) => {
    const [parsed] = readRelay(keysOf({ ...entry, repositories: [pattern] })).RELAY_KEYS;
    expect(covers(parsed!, repository)).toBe(expected);
  });
});
