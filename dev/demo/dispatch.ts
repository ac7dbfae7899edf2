import type { Forge } from '../fakes/model/forge';
import type { FakeRepo } from '../fakes/model/repo';
import { ME } from '../logins';
import { pass } from './checks';
import { rewind } from './clock';
import { edits } from './edits';

const RETRY_PATH = 'src/delivery/retry.ts';

const retrySource = (waiting: string) => `
import { setTimeout as sleep } from "node:timers/promises";
import { metrics } from "../metrics";
import { sign } from "./signature";
import type { Job } from "./job";

const TIMEOUT_MS = 10_000;
const base = 500;

function* range(count: number) {
  for (let index = 0; index < count; index++) yield index;
}

function headersFor(job: Job) {
  return {
    "content-type": "application/json",
    "x-harbor-delivery": job.id,
    "x-harbor-signature": sign(job.secret, job.payload),
  };
}

/** Resolves to true when the endpoint took the event. */
async function send(job: Job): Promise<boolean> {
  try {
    const reply = await fetch(job.url, {
      method: "POST",
      headers: headersFor(job),
      body: job.payload,
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    metrics.count("delivery.reply", { status: reply.status });
    return reply.ok;
  } catch (error) {
    metrics.count("delivery.error", { reason: String(error) });
    return false;
  }
}

/** Delivers one event. */
export async function deliver(job: Job) {
  // The first try goes out at once.
-  const tries = 1;
+  const tries = job.maxTries ?? 5;
  for (const attempt of range(tries)) {
    if (await send(job)) return "sent";
-    const wait = base;
+    const wait = base * 2 ** attempt;
${waiting}
  }
  return "failed";
}

export async function deliverAll(jobs: Job[]) {
  const outcomes = await Promise.all(jobs.map(deliver));
  return outcomes.filter((outcome) => outcome === "sent").length;
}
`;

const ENDPOINT = `
export interface Endpoint {
  id: string;
  url: string;
  secret: string;
+  /** How often an event is offered before we give up. */
+  maxTries?: number;
}
`;

const RETRY_TEST = `import { expect, it, vi } from "vitest";
import { deliver } from "../src/delivery/retry";
import { flakyEndpoint, jobFor } from "./endpoints";

vi.useFakeTimers({ shouldAdvanceTime: true });

it("doubles the pause after each failure", async () => {
  const endpoint = flakyEndpoint({ failures: 3 });
  expect(await deliver(jobFor(endpoint))).toBe("sent");
  expect(endpoint.pauses).toEqual([500, 1000, 2000]);
});

it("gives up after the last try", async () => {
  const endpoint = flakyEndpoint({ failures: Infinity });
  expect(await deliver(jobFor(endpoint, { maxTries: 2 }))).toBe("failed");
  expect(endpoint.calls).toBe(2);
});
`;

const MANIFEST = `
{
  "name": "@harbor/dispatch",
  "private": true,
  "type": "module",
  "dependencies": {
    "@harbor/metrics": "3.2.0",
-    "quay-queue": "4.1.2",
+    "quay-queue": "4.3.0",
    "zod": "4.1.5"
  }
}
`;

const BOT_DESCRIPTION = `Bumps [quay-queue](https://quay-queue.example) from 4.1.2 to 4.3.0.

| Package | From | To | Change |
| :-- | --: | --: | :-: |
| \`quay-queue\` | 4.1.2 | 4.3.0 | minor |

> [!WARNING]
> 4.3.0 drops support for Node 18.

<details>
<summary>Release notes</summary>
<p><em>Taken from <a href="https://quay-queue.example/releases">the project's releases</a>.</em></p>
<blockquote>
<h2>v4.3.0</h2>
<ul>
<li>:sparkles: <code>drain()</code> takes an <code>AbortSignal</code></li>
<li>:bug: A job that throws no longer keeps its lease</li>
</ul>
</blockquote>
<details>
<summary>Earlier releases</summary>

### v4.2.0

\`\`\`ts
const queue = createQueue({ lease: "30s", concurrency: 8 });
\`\`\`

</details>
</details>
<br />

- [x] The lock file is up to date
- [ ] <!-- rebase-check -->Tick this box to rebase

<!-- update-id: quay-queue-4.3.0 -->`;

function addBackoff(repo: FakeRepo): void {
  rewind(repo.forge, 170, 'minutes');
  const pull = repo.pull({
    number: 482,
    title: 'Retry webhook delivery with exponential backoff',
    branch: 'retry-backoff',
    body: 'Deliveries gave up after one failure. They now retry five times, or `maxTries` where an endpoint sets it.\n\n- [x] Tests for the schedule',
    reviewers: [ME, 'tern'],
    ...edits(
      { [RETRY_PATH]: retrySource('    await sleep(wait);'), 'src/endpoint.ts': ENDPOINT },
      { 'test/retry.test.ts': RETRY_TEST },
    ),
  });
  rewind(repo.forge, 110, 'minutes');
  const ceiling = pull.lineComment('tern', {
    path: RETRY_PATH,
    line: 44,
    body: 'Should this have a ceiling?',
  });
  pull.review(ME, 'approved', 'The schedule looks right to me. It goes well with #479.');
  rewind(repo.forge, 41, 'minutes');
  const capped = retrySource('    const ms = Math.min(wait, 60_000);\n    await sleep(ms);');
  pull.push(edits({ [RETRY_PATH]: capped }).files, 'Cap the pause at a minute');
  pull.reply(ceiling, 'wren', 'Good point. It stops at a minute now.');
  rewind(repo.forge, 25, 'minutes');
  const suggestion = 'Worth a name:\n\n```suggestion\n    const ms = Math.min(wait, MAX_PAUSE_MS);\n```';
  pull.review('tern', 'approved', 'The cap reads well :+1:', [
    { path: RETRY_PATH, line: 45, body: suggestion },
  ]);
  pull.request(ME);
  pass(pull, { build: 74, lint: 19, typecheck: 31, test: 96 });
  pull.status('coverage', { summary: '94.2% (+0.3%)', url: 'https://coverage.example/harbor/dispatch/482' });
}

function addDependencyBump(repo: FakeRepo): void {
  rewind(repo.forge, 5, 'days');
  const pull = repo.pull({
    number: 479,
    title: 'Bump quay-queue from 4.1.2 to 4.3.0',
    author: 'dependabot[bot]',
    branch: 'dependabot/npm_and_yarn/quay-queue-4.3.0',
    body: BOT_DESCRIPTION,
    reviewers: ['harbor/core'],
    ...edits({ 'package.json': MANIFEST }),
  });
  pull.label('dependencies');
  pass(pull, { build: 71, lint: 18, test: 92 });
}

export function addDispatch(forge: Forge): void {
  const repo = forge.repo('harbor/dispatch', { private: true, access: 'write' });
  addDependencyBump(repo);
  addBackoff(repo);
}
