import { describe } from 'vitest';
import { testAccess } from './access';
import { testChecks } from './checks';
import { testConversation } from './conversation';
import { testFiles } from './files';
import { testMerging } from './merging';
import { testQueues } from './queues';
import { setStage, type StartServer } from './stage';

/** What every host does through its `HostClient`. Where a fake and the real Gitea differ, the fake is wrong. */
export function testHostContract(start: StartServer): void {
  const stage = setStage(start);
  describe('queues', () => testQueues(stage));
  describe('access', () => testAccess(stage));
  describe('conversation', () => testConversation(stage));
  describe('files', () => testFiles(stage));
  describe('checks', () => testChecks(stage));
  describe('merging', () => testMerging(stage));
}
