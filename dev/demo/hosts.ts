import type { Host } from '../../lib/model/host';
import type { FakeKind, Forge } from '../fakes/model/forge';
import { ME } from '../logins';
import { addBacklog } from './backlog';
import { addConsole } from './console';
import { addDispatch } from './dispatch';
import { addBackups, addDns } from './infra';
import { addLedger } from './ledger';
import { addReader } from './reader';
import { addTariffs } from './tariffs';

interface DemoHost {
  kind: FakeKind;
  saved: Pick<Host, 'id' | 'displayName' | 'defaultMergeMethod'>;
  fill(forge: Forge): void;
}

export const DEMO_HOSTS: DemoHost[] = [
  {
    kind: 'github',
    saved: { id: 'github', displayName: 'GitHub', defaultMergeMethod: 'squash' },
    fill(forge) {
      forge.team('harbor/core', [ME, 'tern', 'wren']);
      addBacklog(forge, 'harbor/tide-tables');
      addBacklog(forge, 'harbor/gateway');
      addTariffs(forge);
      addConsole(forge);
      addLedger(forge);
      addDispatch(forge);
    },
  },
  {
    kind: 'forgejo',
    saved: { id: 'codeberg', displayName: 'Codeberg', defaultMergeMethod: 'merge' },
    fill(forge) {
      addBacklog(forge, 'tidepool/catalog');
      addReader(forge);
    },
  },
  {
    kind: 'gitea',
    saved: { id: 'homelab', displayName: 'Homelab', defaultMergeMethod: 'squash' },
    fill(forge) {
      addBacklog(forge, 'infra/monitoring');
      addBackups(forge);
      addDns(forge);
    },
  },
];
