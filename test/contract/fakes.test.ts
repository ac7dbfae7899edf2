import { describe } from 'vitest';
import { startFakeHost } from '@/dev/fakes/serve';
import { testHostContract } from './suite/contract';

describe('fake GitHub', () => testHostContract(() => startFakeHost('github', { pageCap: 50 })));
describe('fake Gitea', () => testHostContract(() => startFakeHost('gitea')));
describe('fake Forgejo under a sub-path', () =>
  testHostContract(() => startFakeHost('forgejo', { subPath: '/git' })));
