import type { HostKind } from '../model/host';
import type { HostDriver } from './client';
import { giteaDriver } from './gitea/client';
import { githubDriver } from './github/client';

export const drivers: Record<HostKind, HostDriver> = { github: githubDriver, gitea: giteaDriver };
