import type { Host } from '../model/host';

const withoutScheme = (address: string) => address.replace(/^https?:\/\/|\/$/gi, '').toLowerCase();

/**
 * The saved host that a link's `name[:port][/sub-path]` belongs to. A saved address outranks a public one,
 * which is only a server's own claim, and a host with a token outranks one without.
 */
export function findHost(hosts: Host[], linkHost: string): Host | undefined {
  const matches = (address: string | null) =>
    address !== null && withoutScheme(address) === withoutScheme(linkHost);
  const saved = hosts.filter(({ baseUrl }) => matches(baseUrl));
  const found = saved.length > 0 ? saved : hosts.filter(({ publicUrl }) => matches(publicUrl));
  return found.find(({ hasToken }) => hasToken) ?? found[0];
}
