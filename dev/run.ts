import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';
import { DEMO_HOSTS } from './demo/hosts';
import { createControl } from './fakes/control';
import { listen } from './fakes/listener';
import { startFakeHost } from './fakes/serve';

const readFlags = () =>
  parseArgs({
    options: {
      empty: { type: 'boolean', default: false },
      lan: { type: 'string' },
      port: { type: 'string', default: '8400' },
    },
  }).values;

const startDemoHosts = (firstPort: number, address?: string) =>
  Promise.all(
    DEMO_HOSTS.map(async ({ kind, saved, fill }, index) => {
      const fake = await startFakeHost(kind, { address, port: firstPort + index });
      fill(fake);
      // The app lists hosts in the order in which they were added.
      return { fake, seed: fake.seed({ ...saved, createdAt: new Date(index).toISOString() }) };
    }),
  );

function startExpo(options: string[], env: Record<string, string | undefined>): void {
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), 'start', '--web', ...options], {
    cwd: __dirname,
    stdio: 'inherit',
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...(!process.stdout.isTTY && { BROWSER: 'none' }),
      ...process.env,
      ...env,
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) process.on(signal, () => expo.kill(signal));
  process.on('exit', () => expo.kill());
  expo.on('exit', (code) => process.exit(code ?? 0));
}

async function main() {
  const { empty, lan, ...flags } = readFlags();
  const port = Number(flags.port);
  const hosts = await startDemoHosts(port + 1, lan);
  const fakes = new Map(hosts.map(({ fake, seed }) => [seed.host.id, fake]));
  const control = await listen(createControl(fakes).fetch, { port: port + hosts.length + 1 });

  console.log(`Pullfinch  http://${lan ?? 'localhost'}:${port}`);
  for (const { fake, seed } of hosts) {
    console.log(`${seed.host.displayName.padEnd(9)}  ${fake.baseUrl}  token ${fake.token}`);
  }
  console.log(`Faults     ${control.url}  (see dev/README.md)\n`);

  startExpo([lan ? '--lan' : '--localhost', '--port', `${port}`], {
    EXPO_PUBLIC_DEV_SEED: JSON.stringify({ hosts: empty ? [] : hosts.map(({ seed }) => seed) }),
    REACT_NATIVE_PACKAGER_HOSTNAME: lan,
  });
}

main().catch((error: NodeJS.ErrnoException) => {
  console.error(error.code ? error.message : error);
  if (error.code === 'EADDRINUSE') console.error('Choose other ports with: npm run dev -- --port 8500');
  process.exit(1);
});
