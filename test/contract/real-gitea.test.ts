import { describe } from 'vitest';
import { hasGitea } from '@/dev/gitea/server';
import { startGitea } from '@/dev/gitea/start';
import { testHostContract } from './suite/contract';

describe.skipIf(!hasGitea)('real Gitea (needs gitea on PATH)', () => testHostContract(startGitea));
