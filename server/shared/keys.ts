import { createHash } from 'node:crypto';
import { createMiddleware } from 'hono/factory';
import { z } from 'zod';
import { Refusal } from './app';
import { bearerSecret, jsonText } from './config';
import type { Repository } from './patterns';

type RepositoryMatcher = (repository: Repository) => boolean;

/** Stands for a key in comparisons and in the database, so neither timing nor a backup gives the key away. */
export const digestOf = (key: string) => createHash('sha256').update(key).digest('hex');

export function namedKey(pattern: z.ZodType<RepositoryMatcher>) {
  return z.strictObject({
    name: z.string().trim().min(1),
    key: bearerSecret,
    repositories: z.array(pattern).min(1, 'must list at least one repository pattern'),
  });
}

/** A variable that holds a JSON list of named keys. */
export function keyList<Key extends { name: string; key: string }>(entry: z.ZodType<Key>) {
  const differIn = (field: 'name' | 'key') => (keys: Key[]) =>
    new Set(keys.map((key) => key[field])).size === keys.length;
  return jsonText.pipe(
    z
      .array(entry)
      .min(1, 'must hold at least one key')
      .refine(differIn('name'), 'has two keys with the same name')
      .refine(differIn('key'), 'has the same key under two names'),
  );
}

export function covers(key: { repositories: RepositoryMatcher[] }, repository: Repository) {
  return key.repositories.some((matches) => matches(repository));
}

/** Lets a request through only with one of these keys as its bearer token, and hands it on as `c.var.key`. */
export function requireKey<Key extends { key: string }>(keys: Key[]) {
  const byDigest = new Map(keys.map((entry) => [digestOf(entry.key), entry]));
  return createMiddleware<{ Variables: { key: Key } }>(async (c, next) => {
    const offered = /^Bearer +(\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
    const key = offered && byDigest.get(digestOf(offered));
    if (!key) {
      c.header('WWW-Authenticate', 'Bearer');
      throw new Refusal(401, 'bad_key', 'The key is missing, or this service does not know it.');
    }
    c.set('key', key);
    await next();
  });
}
