import { createStore } from 'zustand';
import type { Identity } from '../hosts/client';
import { drivers } from '../hosts/drivers';
import type { HostForm } from '../hosts/host-form';
import { createReplyMemory } from '../hosts/memory';
import { createHttpEdge } from '../http/edge';
import { HostError } from '../http/failure';
import { guestHost } from '../model/guest';
import type { Host } from '../model/host';
import { cache } from '../storage/cache';
import { hosts } from '../storage/hosts';
import { removeRecords } from '../storage/records';
import { readSecret, removeSecrets, saveSecret } from '../storage/secrets';
import type { Runtime } from './runtime';

/** A guest with an id of its own, ready to be saved. */
export const adopt = (guest: Host): Host => ({
  ...guest,
  id: Date.now().toString(36) + Math.random().toString(36).slice(2, 8),
  createdAt: new Date().toISOString(),
});

const hostOf = ({ token, keepsToken, ...settings }: HostForm, saved?: Host): Host => ({
  ...(saved ?? adopt(guestHost(settings.kind, settings.baseUrl))),
  ...settings,
  ...(!keepsToken && { hasToken: token !== '', login: null, publicUrl: null }),
});

async function mustStore(change: Promise<boolean>) {
  if (!(await change)) throw new Error('The device refused the change.');
}

export async function testHost({ services }: Runtime, form: HostForm, saved?: Host): Promise<Identity> {
  const host = hostOf(form, saved);
  const token = form.keepsToken
    ? await readSecret(services.keychain, `token.${host.id}`)
    : form.token || null;
  if (host.hasToken && !token) throw new HostError({ kind: 'tokenLost' });
  const driver = drivers[host.kind];
  const send = createHttpEdge({
    baseUrl: driver.apiBase(host.baseUrl),
    fetch: services.fetch,
    readSecret: async () => token,
  });
  return driver.createClient({ host, send, memory: createReplyMemory() }).identify();
}

export async function saveHost(
  runtime: Runtime,
  form: HostForm,
  saved?: Host,
  identity?: Identity,
): Promise<void> {
  const { keychain } = runtime.services;
  const host = {
    ...hostOf(form, saved),
    ...(identity && { login: identity.login, publicUrl: identity.publicUrl }),
  };
  const tokenKey = `token.${host.id}` as const;
  const hasMoved = saved !== undefined && (saved.baseUrl !== host.baseUrl || saved.kind !== host.kind);

  // In this order no token is ever stored beside another server's address, wherever the app is stopped.
  if (hasMoved || !host.hasToken) await removeSecrets(keychain, [tokenKey]);
  if (hasMoved) await mustStore(hosts.set(host.id, host));
  if (form.token) await saveSecret(keychain, tokenKey, form.token);
  await hosts.set(host.id, host);
  if (!saved || form.keepsToken) return;

  runtime.connections.close(host.id);
  // What another server or another account answered is not this one's to show.
  if (hasMoved || host.login !== saved.login) await cache.remove((id) => id.startsWith(`${host.id}/`));
  void runtime.queryClient.resetQueries({ queryKey: [host.id] });
}

/** The record goes first, so that nothing under way can connect again or store anything more. */
export async function deleteHost(
  { services, connections, queryClient }: Runtime,
  hostId: string,
): Promise<void> {
  const removal = removeRecords((key) => key.split('/')[1] === hostId);
  connections.close(hostId);
  queryClient.removeQueries({ queryKey: [hostId] });
  await removeSecrets(services.keychain, [`token.${hostId}`, `proxy.${hostId}`]);
  await cache.remove((id) => id.startsWith(`${hostId}/`));
  await mustStore(removal);
}

/** How often all data was deleted. A screen that stays mounted starts anew, or it would store its data again. */
export const wipeCount = createStore(() => 0);

export async function deleteAllData({ services, connections, queryClient }: Runtime): Promise<void> {
  const removal = removeRecords(() => true);
  wipeCount.setState((count) => count + 1);
  connections.closeAll();
  queryClient.removeQueries();
  await removeSecrets(services.keychain, 'all');
  await cache.remove(() => true);
  await mustStore(removal);
}
