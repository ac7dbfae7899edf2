import { HostError } from '../http/failure';
import type { Services } from '../services';
import { hostById, hosts } from '../storage/hosts';
import { createConnection, type Connection } from './connection';
import { healthStore } from './health';

export type Connections = ReturnType<typeof createConnections>;

/** One connection for each host, made on first use and made anew when the host's record changes. */
export function createConnections(services: Services) {
  // An outdated connection finishes its calls, so it is kept until its host is closed.
  const made = new Map<string, Connection[]>();

  function close(hostId: string) {
    for (const connection of made.get(hostId) ?? []) connection.close();
    made.delete(hostId);
    healthStore.setState({ [hostId]: undefined });
  }

  return {
    of(hostId: string): Connection {
      const host = hostById(hostId);
      if (!host) throw new HostError({ kind: 'cancelled' });
      const earlier = made.get(hostId) ?? [];
      const [latest] = earlier;
      if (latest && (latest.host === host || !hosts.get(hostId))) return latest;
      const connection = createConnection(host, services);
      made.set(hostId, [connection, ...earlier]);
      return connection;
    },
    close,
    closeAll: () => [...made.keys()].forEach(close),
  };
}
