import * as z from 'zod';
import type { RepoRef } from '../../model/host';
import type { ClientParts } from '../client';
import { repoPath } from '../paths';
import { readJson } from '../read';
import { count, text } from '../wire';

const PAGE_SIZE = 50;
const MAX_PAGES = 10;

/**
 * The numbers in a status link. On Forgejo, and on Gitea up to 1.25, they are the run's number in its
 * repository and the job's 0-based place in the run. Later Gitea puts ids into a link of the same shape.
 */
export interface JobLink {
  /** Where the job ran. It may be the repository's former name, or another repository. */
  repo: RepoRef;
  run: number;
  job: number;
}

const JOB_LINK = /\/([\w.-]+)\/([\w.-]+)\/actions\/runs\/(\d+)\/jobs\/(\d+)(?:[/?#]|$)/;

export function parseJobLink(url: string | null): JobLink | null {
  const [, owner, repo, run, job] = JOB_LINK.exec(url ?? '') ?? [];
  return owner && repo ? { repo: { owner, repo }, run: Number(run), job: Number(job) } : null;
}

const rowSchema = z.object({
  id: z.int(),
  html_url: text,
  name: text,
  index_in_repo: z.int().optional(),
  head_sha: z.string().optional(),
  commit_sha: z.string().optional(),
});
type Row = z.infer<typeof rowSchema>;

// No row may be skipped, since Forgejo's jobs are found by their place. It lists them all as a bare array.
const rowsSchema = z.array(rowSchema);
const pageSchema = z.union([
  rowsSchema.transform((rows) => ({ rows, total: rows.length })),
  z
    .object({ workflow_runs: rowsSchema.nullish(), jobs: rowsSchema.nullish(), total_count: count })
    .transform((page) => ({ rows: page.workflow_runs ?? page.jobs ?? [], total: page.total_count })),
]);

/** These lists give their length in the body, and send no paging headers. */
async function listRows(parts: ClientParts, url: string, query: Record<string, string> = {}): Promise<Row[]> {
  const all: Row[] = [];
  for (let page = 1; page <= MAX_PAGES; page++) {
    const { rows, total } = await readJson(
      parts,
      { url, query: { ...query, page, limit: PAGE_SIZE } },
      pageSchema,
    );
    if (all.push(...rows) >= total || rows.length === 0) break;
  }
  return all;
}

/** The id of the job behind a status link, or null. No number in the link is ever taken for an id. */
export async function findJobId(parts: ClientParts, link: JobLink, commit: string, checkName: string) {
  const actionsPath = `${repoPath(link.repo)}/actions`;
  const runs = await listRows(parts, `${actionsPath}/runs`, { head_sha: commit });
  const run = runs.find(
    (row) =>
      (row.head_sha ?? row.commit_sha) === commit &&
      (row.index_in_repo === link.run || row.html_url.endsWith(`/actions/runs/${link.run}`)),
  );
  if (!run) return null;

  const jobs = await listRows(parts, `${actionsPath}/runs/${run.id}/jobs`);
  if (jobs.some(({ html_url }) => parseJobLink(html_url))) {
    return jobs.find(({ html_url }) => parseJobLink(html_url)?.job === link.job)?.id ?? null;
  }
  // Forgejo's rows have no link, so the job is taken by its place, and its name must agree.
  const placed = jobs.sort((a, b) => a.id - b.id)[link.job];
  return placed && checkName.includes(placed.name) ? placed.id : null;
}
