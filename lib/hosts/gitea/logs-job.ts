import * as z from 'zod';
import type { Send } from '../../http/types';

const PAGE_SIZE = 50;

/**
 * The numbers in a status link. On Forgejo, and on Gitea up to 1.25, they are the run's number in its
 * repository and the job's 0-based place in the run. Later Gitea puts ids into a link of the same shape.
 */
export interface JobLink {
  run: number;
  job: number;
}

export function parseJobLink(url: string): JobLink | null {
  const [, run, job] = /\/actions\/runs\/(\d+)\/jobs\/(\d+)(?:[/?#]|$)/.exec(url) ?? [];
  return run && job ? { run: Number(run), job: Number(job) } : null;
}

const rowSchema = z.object({
  id: z.int(),
  html_url: z.string().catch(''),
  name: z.string().catch(''),
  index_in_repo: z.int().optional(),
  head_sha: z.string().optional(),
  commit_sha: z.string().optional(),
});
type Row = z.infer<typeof rowSchema>;

const rowsSchema = z.array(rowSchema);
const pageSchema = z.object({
  workflow_runs: rowsSchema.nullish(),
  jobs: rowsSchema.nullish(),
  total_count: z.number().catch(0),
});

async function listRows(
  send: Send,
  url: string,
  query: Record<string, string | number> = {},
): Promise<Row[]> {
  const rows: Row[] = [];
  for (let page = 1; ; page++) {
    const body = (await send({ url, query: { ...query, page, limit: PAGE_SIZE } })).json();
    // Forgejo lists all of a run's jobs at once, as a bare array.
    if (Array.isArray(body)) return rowsSchema.parse(body);
    const { workflow_runs, jobs, total_count } = pageSchema.parse(body);
    const added = workflow_runs ?? jobs ?? [];
    if (rows.push(...added) >= total_count || added.length === 0) return rows;
  }
}

interface Wanted {
  link: JobLink;
  commit: string;
  checkName: string;
}

/** The id of the job behind a status link, or null. No number in the link is ever taken for an id. */
export async function findJobId(send: Send, actionsPath: string, { link, commit, checkName }: Wanted) {
  const runs = await listRows(send, `${actionsPath}/runs`, { head_sha: commit });
  const run = runs.find(
    (row) =>
      (row.head_sha ?? row.commit_sha) === commit &&
      (row.index_in_repo === link.run || row.html_url.endsWith(`/actions/runs/${link.run}`)),
  );
  if (!run) return null;

  const jobs = await listRows(send, `${actionsPath}/runs/${run.id}/jobs`);
  if (jobs.some(({ html_url }) => parseJobLink(html_url))) {
    return jobs.find(({ html_url }) => parseJobLink(html_url)?.job === link.job)?.id ?? null;
  }
  // Forgejo's rows have no link, so the job is taken by its place, and its name must agree.
  const placed = jobs.sort((a, b) => a.id - b.id)[link.job];
  return placed && checkName.includes(placed.name) ? placed.id : null;
}
