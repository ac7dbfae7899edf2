import * as z from 'zod';
import type { Check, CheckList } from '../../model/check';
import type { Host, RepoRef } from '../../model/host';
import type { ClientParts } from '../client';
import { readList } from '../paging';
import { commitPath } from '../paths';
import { resolveWebUrl } from '../web-url';
import { id, text, textOrNull, timeOrNull } from '../wire';
import { parseJobLink } from './logs-job';
import { ownUrl } from './own-url';
import { FULL_PAGE, nullableListingOf } from './wire';

const CONCLUSIONS = new Map<string, Check['conclusion']>([
  ['success', 'success'],
  ['warning', 'success'],
  ['skipped', 'skipped'],
  ['failure', 'failure'],
  ['error', 'failure'],
]);

/** Actions reports these as `failure`, `success` and `pending`, and tells them apart only in words. */
const JOB_OUTCOMES = new Map<string, Pick<Check, 'status' | 'conclusion'>>([
  ['Has been cancelled', { status: 'completed', conclusion: 'cancelled' }],
  ['Has been skipped', { status: 'completed', conclusion: 'skipped' }],
  ['Waiting to run', { status: 'queued', conclusion: null }],
  ['Blocked by required conditions', { status: 'queued', conclusion: null }],
]);

const DURATION = /^(?:Successful in|Failing after) (?:(\d+)h)?(?:(\d+)m)?(\d+)(?:\.\d+)?s$/;

const statusSchema = z.object({
  id,
  context: z.string(),
  status: text,
  description: text,
  target_url: textOrNull,
  created_at: timeOrNull,
});
// The reply's own `state` sums up its page only.
const statusesSchema = z
  .object({ statuses: nullableListingOf(statusSchema) })
  .transform(({ statuses }) => statuses);

function secondsOf(description: string): number | null {
  const [found, hours = 0, minutes = 0, seconds] = DURATION.exec(description) ?? [];
  return found ? Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds) : null;
}

function checkOf(row: z.infer<typeof statusSchema>, host: Host): Check {
  const ownLink = ownUrl(host, row.target_url);
  const isJob = parseJobLink(ownLink) !== null;
  // The server stores any word as a status. One that we do not know has neither passed nor failed.
  const conclusion = CONCLUSIONS.get(row.status) ?? null;
  return {
    id: row.id,
    name: row.context,
    status: conclusion ? 'completed' : 'in_progress',
    conclusion,
    ...(isJob && JOB_OUTCOMES.get(row.description)),
    // "Failing after 1m42s" only repeats the state and the duration.
    summary: DURATION.test(row.description) ? '' : row.description,
    jobRef: isJob ? row.target_url : null,
    webUrl: ownLink ?? resolveWebUrl(row.target_url, host.baseUrl)?.href ?? null,
    annotationCount: 0,
    startedAt: row.created_at,
    seconds: secondsOf(row.description),
  };
}

export async function listChecks(parts: ClientParts, repo: RepoRef, commit: string): Promise<CheckList> {
  const rows = await readList(
    parts,
    { url: `${commitPath(repo, commit)}/status`, query: FULL_PAGE },
    statusesSchema,
  );
  return { checks: rows.map((row) => checkOf(row, parts.host)), othersHidden: false };
}
