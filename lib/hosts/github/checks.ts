import * as z from 'zod';
import type { Annotation, Check, CheckList } from '../../model/check';
import type { RepoRef } from '../../model/host';
import type { ClientParts } from '../client';
import { readList } from '../paging';
import { commitPath, encodeSegment, repoPath } from '../paths';
import { ifOffered } from '../read';
import { resolveWebUrl } from '../web-url';
import { listingOf, numberOrNull, text, textOrNull, timeOrNull } from '../wire';
import { isActionsJob, listCheckRuns, type CheckRun } from './check-runs';
import { FULL_PAGE } from './wire';

const CONCLUSIONS = new Map<string, Check['conclusion']>([
  ['success', 'success'],
  ['neutral', 'skipped'],
  ['skipped', 'skipped'],
  ['cancelled', 'cancelled'],
  ['stale', 'cancelled'],
]);

const statusSchema = z.object({
  context: z.string(),
  state: text,
  description: text,
  target_url: textOrNull,
  created_at: timeOrNull,
});
// The reply's own `state` ignores check runs, and is `pending` when there is no status at all.
const statusesSchema = z.object({ statuses: listingOf(statusSchema) }).transform(({ statuses }) => statuses);

const annotationsSchema = listingOf(
  z.object({
    path: text,
    start_line: numberOrNull,
    annotation_level: z.enum(['failure', 'warning', 'notice']).catch('notice'),
    message: z.string(),
  }),
);

function checkOfRun(run: CheckRun, baseUrl: string): Check {
  const status = run.status === 'completed' || run.status === 'in_progress' ? run.status : 'queued';
  const milliseconds = Date.parse(run.completed_at ?? '') - Date.parse(run.started_at ?? '');
  return {
    id: run.id,
    name: run.name,
    status,
    // GitHub lets only the conclusions listed above pass.
    conclusion: status === 'completed' ? (CONCLUSIONS.get(run.conclusion) ?? 'failure') : null,
    summary: run.output?.summary || run.output?.title || '',
    jobRef: isActionsJob(run) ? run.id : null,
    webUrl: resolveWebUrl(run.details_url ?? run.html_url, baseUrl)?.href ?? null,
    annotationCount: run.output?.annotations_count ?? 0,
    startedAt: run.started_at,
    seconds: status === 'completed' && milliseconds >= 0 ? milliseconds / 1000 : null,
  };
}

function checkOfStatus(status: z.infer<typeof statusSchema>, baseUrl: string): Check {
  const hasEnded = ['success', 'failure', 'error'].includes(status.state);
  return {
    id: `status:${status.context}`,
    name: status.context,
    status: hasEnded ? 'completed' : 'in_progress',
    conclusion: hasEnded ? (CONCLUSIONS.get(status.state) ?? 'failure') : null,
    summary: status.description,
    jobRef: null,
    webUrl: resolveWebUrl(status.target_url, baseUrl)?.href ?? null,
    annotationCount: 0,
    startedAt: status.created_at,
    seconds: null,
  };
}

export async function listChecks(parts: ClientParts, repo: RepoRef, commit: string): Promise<CheckList> {
  const { baseUrl } = parts.host;
  const [{ runs, othersHidden }, statuses] = await Promise.all([
    listCheckRuns(parts, repo, commit),
    ifOffered(
      readList(parts, { url: `${commitPath(repo, commit)}/status`, query: FULL_PAGE }, statusesSchema),
    ),
  ]);
  return {
    checks: [
      ...runs.map((run) => checkOfRun(run, baseUrl)),
      ...(statuses ?? []).map((row) => checkOfStatus(row, baseUrl)),
    ],
    othersHidden: othersHidden || statuses === null,
  };
}

export async function listAnnotations(
  parts: ClientParts,
  repo: RepoRef,
  check: Check,
): Promise<Annotation[]> {
  if (check.annotationCount === 0) return [];
  const url = `${repoPath(repo)}/check-runs/${encodeSegment(check.id)}/annotations`;
  const rows = await readList(parts, { url, query: FULL_PAGE }, annotationsSchema, {
    expectedRows: check.annotationCount,
  });
  return rows.map((row) => ({
    path: row.path,
    line: row.start_line,
    level: row.annotation_level,
    message: row.message,
  }));
}
