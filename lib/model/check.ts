import * as z from 'zod';

export const checkSchema = z.object({
  id: z.string(),
  name: z.string(),
  status: z.enum(['queued', 'in_progress', 'completed']),
  conclusion: z.enum(['success', 'failure', 'cancelled', 'skipped']).nullable(),
  summary: z.string(),
  /**
   * What the host's `LogSource` finds the job by: a job id on GitHub, the status link on the Gitea family.
   * Null for an outside CI.
   */
  jobRef: z.string().nullable(),
  webUrl: z.string().nullable(),
  annotationCount: z.number(),
  startedAt: z.string().nullable(),
  /** How long a finished check ran. */
  seconds: z.number().nullable(),
});
export type Check = z.infer<typeof checkSchema>;

export const checkListSchema = z.object({
  checks: z.array(checkSchema),
  /** The token may read only the host's own CI, so other apps' checks are missing. */
  othersHidden: z.boolean(),
});
export type CheckList = z.infer<typeof checkListSchema>;

export const annotationSchema = z.object({
  path: z.string(),
  line: z.number().nullable(),
  level: z.enum(['failure', 'warning', 'notice']),
  message: z.string(),
});
export type Annotation = z.infer<typeof annotationSchema>;

export type CiState = 'success' | 'failure' | 'pending' | 'none';

/** Hosts do not count a cancelled check as passing, so neither do we. */
export const hasFailed = ({ conclusion }: Check): boolean =>
  conclusion === 'failure' || conclusion === 'cancelled';

export const isRunning = ({ status }: Check): boolean => status !== 'completed';

export function ciStateOf(checks: Check[]): CiState {
  if (checks.some(hasFailed)) return 'failure';
  if (checks.some(isRunning)) return 'pending';
  return checks.length > 0 ? 'success' : 'none';
}
