import { randomUUID } from 'node:crypto';
import { PASSWORD } from '../logins';
import { ADMIN, type launchServer } from './server';

/** Makes each named thing once, however many callers ask for it. */
export function onceEach<T>(make: (name: string) => Promise<T>): (name: string) => Promise<T> {
  const made = new Map<string, Promise<T>>();
  return (name) => {
    const making = made.get(name) ?? make(name);
    made.set(name, making);
    return making;
  };
}

export type Site = ReturnType<typeof createSite>;

/** The server's API for seeding. Users and organisations come into being when they are first named. */
export function createSite({ baseUrl, adminToken, home }: Awaited<ReturnType<typeof launchServer>>) {
  async function call<T>(authorization: string, method: string, path: string, body?: object): Promise<T> {
    const headers = { authorization, 'content-type': 'application/json' };
    const reply = await fetch(`${baseUrl}/api/v1${path}`, { method, headers, body: JSON.stringify(body) });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${method} ${path} answered ${reply.status}: ${text}`);
    return JSON.parse(text || 'null');
  }

  const admin = <T>(method: string, path: string, body?: object) =>
    call<T>(`token ${adminToken}`, method, path, body);

  const user = onceEach(async (username) => {
    const account = {
      username,
      email: `${username}@example.test`,
      password: PASSWORD,
      must_change_password: false,
    };
    if (username !== ADMIN) await admin('POST', '/admin/users', account);
  });

  async function createToken(login: string, scopes: string[]): Promise<string> {
    await user(login);
    const basic = `Basic ${btoa(`${login}:${PASSWORD}`)}`;
    return (
      await call<{ sha1: string }>(basic, 'POST', `/users/${login}/tokens`, { name: randomUUID(), scopes })
    ).sha1;
  }

  const fullToken = onceEach((login) => createToken(login, ['all']));

  return {
    baseUrl,
    home,
    admin,
    user,
    createToken,
    fullToken,
    organization: onceEach((username) => admin('POST', '/orgs', { username })),
    api: async <T>(login: string, method: string, path: string, body?: object) =>
      call<T>(`token ${await fullToken(login)}`, method, path, body),
  };
}
