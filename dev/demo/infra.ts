import type { Forge } from '../fakes/model/forge';
import { pass } from './checks';
import { rewind } from './clock';
import { edits } from './edits';
import { jestFailure, jobLog } from './logs';

const ZONES = `
import { readZone } from './files';
-import { forward } from './legacy';
+import { Resolver } from './resolver';

-const UPSTREAM = '192.0.2.53';
+const resolver = new Resolver({ cacheSeconds: 300 });
+resolver.load(readZone('home.example'));

export async function lookup(name: string, type: RecordType) {
-  const answers = await forward(UPSTREAM, name, type);
+  const answers = await resolver.query(name, type);
  return answers[0]?.value;
}
`;

const ZONE_FILE = `
origin: home.example.
-ttl: 3600
+ttl: 300
records:
  git: { type: A, value: 192.0.2.10 }
  nas: { type: A, value: 192.0.2.11 }
  mail: { type: A, value: 192.0.2.12 }
-  '@': { type: MX, value: mail.home.example. }
+  resolver: { type: A, value: 192.0.2.54 }
`;

const DOCKERFILE = `
-FROM node:20-slim
+FROM node:22-slim
WORKDIR /srv/dns
COPY . .
+EXPOSE 53/udp
CMD ["node", "dist/main.js"]
`;

const LEGACY = `import { ask } from './wire';

export const forward = (server: string, name: string, type: RecordType) =>
  ask(server, { name, type, recursive: true });
`;

const VERIFY = `#!/usr/bin/env bash
# Restores a sample of the newest snapshot and compares it with the live files.
set -euo pipefail

target=$(mktemp -d)
trap 'rm -r "$target"' EXIT

restic check --read-data-subset=5%
restic restore latest --include /srv/photos/index --target "$target"

if ! diff -rq /srv/photos/index "$target/srv/photos/index"; then
  echo "The snapshot differs from the live files" >&2
  exit 1
fi
`;

const TIMER = '[Timer]\nOnCalendar=Sun 04:00\nPersistent=true\n\n[Install]\nWantedBy=timers.target\n';

export function addDns(forge: Forge): void {
  rewind(forge, 5.6, 'hours');
  const { before, files } = edits({
    'src/zones.ts': ZONES,
    'zones/home.example.yaml': ZONE_FILE,
    Dockerfile: DOCKERFILE,
  });
  const pull = forge.repo('infra/dns', { private: true }).pull({
    number: 37,
    title: 'Move internal zones to the new resolver',
    author: 'tern',
    branch: 'new-resolver',
    body: 'Internal names no longer go through the router, so they keep working while it restarts.\n\n> [!NOTE]\n> The TTL is down to five minutes until the move is done.',
    before: { ...before, 'src/legacy.ts': LEGACY },
    files: { ...files, 'src/legacy.ts': null },
  });
  pass(pull, { lint: 21, typecheck: 34, 'zone syntax': 4 });
  pull.check('unit', { workflow: 'test', state: 'failure', seconds: 102, log: jestFailure });
  rewind(forge, 5.2, 'hours');
  pull.comment('tern', 'One test fails and I cannot see why from here. Any idea?');
  rewind(forge, 3, 'minutes');
  const building = ['#1 [internal] load build definition from Dockerfile', '#1 DONE 0.1s'];
  pull.check('image', { workflow: 'build', state: 'running', log: jobLog('docker build .', building) });
}

export function addBackups(forge: Forge): void {
  rewind(forge, 4.2, 'days');
  forge.repo('infra/backups', { private: true }).pull({
    number: 12,
    title: 'Verify snapshots weekly',
    author: 'tern',
    branch: 'verify-snapshots',
    draft: true,
    body: 'A backup that was never restored is only a hope. Still to do: send a message when it fails.',
    files: { 'bin/verify.sh': { content: VERIFY, mode: '100755' }, 'systemd/verify.timer': TIMER },
  });
}
