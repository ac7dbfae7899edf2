import { createContext } from 'react';
import type { HostLoad } from '@/lib/queries/inbox';

/** How the shown hosts stand. It changes with every refresh, so only the few parts that tell of it read it. */
export const ShownLoads = createContext<HostLoad[]>([]);
