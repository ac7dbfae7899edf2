import { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { createConnections, type Connections } from '../connections/connections';
import type { Services } from '../services';

export interface Runtime {
  services: Services;
  connections: Connections;
  queryClient: QueryClient;
}

export const createRuntime = (services: Services): Runtime => ({
  services,
  connections: createConnections(services),
  queryClient: new QueryClient({
    // Offline is a state of each host, which its connection knows. Nothing is paused or queued for later.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  }),
});

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) throw new Error('The app must be mounted through start().');
  return runtime;
}
