import { execSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';

export type Env = Record<string, string | undefined>;
export type ServerProcess = Awaited<ReturnType<typeof startProcess>>;

export const makeSecret = () => randomBytes(24).toString('hex');

const ROOT = join(__dirname, '../../..');

let buildDirectory: string | undefined;

/** Each test worker builds into a folder of its own, so that none reads a file that another is writing. */
function buildServices() {
  const directory = `dist/tests/${process.env.VITEST_POOL_ID ?? 'x'}-${process.env.TEST_PARALLEL_INDEX ?? 'x'}`;
  execSync(`npm run build --workspace server -- --outdir=${directory}`, { cwd: ROOT });
  return `server/${directory}`;
}

/** Builds and starts a service as its npm script does. Rejects with its output when it refuses to start. */
export function startService(name: 'relay' | 'log-proxy' | 'log-helper', env: Env) {
  buildDirectory ??= buildServices();
  return startNode([`${buildDirectory}/${name}/main.js`], env);
}

/** Runs Node with only these variables, on a free loopback port, and waits until it prints that port. */
export async function startNode(args: string[], env: Env) {
  const child = spawn(process.execPath, args, {
    cwd: ROOT,
    env: { PATH: process.env.PATH, PORT: '0', ...env },
  });
  const killOnExit = () => child.kill('SIGKILL');
  process.once('exit', killOnExit);
  const exited = once(child, 'close').then(([code]) => {
    process.off('exit', killOnExit);
    return code as number | null;
  });

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const port = await new Promise<number>((resolve, reject) => {
    child.stdout.on('data', function findPort() {
      const found = /"port":(\d+)}/.exec(output);
      if (!found) return;
      child.stdout.off('data', findPort);
      resolve(Number(found[1]));
    });
    void exited.then((code) => reject(new Error(`${args.at(-1)} exited with ${code}: ${output}`)));
  });

  return {
    port,
    url: `http://127.0.0.1:${port}`,
    pid: child.pid!,
    output: () => output,
    /** Gives the exit code. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
