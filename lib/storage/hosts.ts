import { useMemo } from 'react';
import { guestHostOf } from '../model/guest';
import { hostSchema, type Host } from '../model/host';
import { createCollection } from './collection';

export const hosts = createCollection('hosts', hostSchema);

/** A saved host or a guest. */
export const hostById = (id: string): Host | undefined => hosts.get(id) ?? guestHostOf(id);

export function useHost(id: string): Host | undefined {
  const saved = hosts.useItem(id);
  return useMemo(() => saved ?? guestHostOf(id), [saved, id]);
}

/** The saved hosts, oldest first. */
export function useHosts(): Host[] {
  const saved = hosts.useList();
  return useMemo(() => [...saved].sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt)), [saved]);
}

/** Does nothing to a host that has been deleted meanwhile. */
export async function updateHost(id: string, changes: Partial<Host>): Promise<boolean> {
  const host = hosts.get(id);
  return host !== undefined && hosts.set(id, { ...host, ...changes });
}
