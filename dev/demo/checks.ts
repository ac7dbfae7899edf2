import type { FakePull } from '../fakes/model/pull';
import { jobLog } from './logs';

/** Reports passing jobs, each with the seconds that it took. */
export function pass(pull: FakePull, jobs: Record<string, number>): void {
  for (const [name, seconds] of Object.entries(jobs)) {
    pull.check(name, { seconds, log: jobLog(`make ${name.replaceAll(' ', '-')}`, ['No problems found.']) });
  }
}
