import type { HonoRequest } from 'hono';
import { z } from 'zod';
import { parseInput } from './app';

/** The phone asks the proxy, and the proxy asks the helper, by the same route. */
export const LOG_ROUTE = '/v1/logs/:owner/:repo/runs/:runNumber/jobs/:position';
export const STEPS_HEADER = 'X-Log-Steps';

const name = z.string().regex(/^(?!\.\.?$)[\w.-]{1,255}$/, 'is not a valid name');
const count = z
  .string()
  .regex(/^\d{1,9}$/, 'must be a whole number')
  .transform(Number);

const jobRef = z.object({
  owner: name,
  repo: name,
  runNumber: count,
  position: count,
  sha: z
    .string()
    .toLowerCase()
    .regex(/^([\da-f]{40}|[\da-f]{64})$/, 'must be a full commit id')
    .optional(),
});

export type JobRef = z.output<typeof jobRef>;

export function readJobRef(request: HonoRequest<typeof LOG_ROUTE>): JobRef {
  return parseInput(jobRef, { ...request.param(), sha: request.query('sha') });
}

export function logPath({ owner, repo, runNumber, position, sha }: JobRef) {
  return `/v1/logs/${owner}/${repo}/runs/${runNumber}/jobs/${position}${sha ? `?sha=${sha}` : ''}`;
}

export function logResponse(text: ReadableStream, encodedSteps: string) {
  return new Response(text, {
    headers: {
      'Content-Type': 'text/plain; charset=utf-8',
      'X-Content-Type-Options': 'nosniff',
      'Cache-Control': 'no-store',
      [STEPS_HEADER]: encodedSteps,
    },
  });
}
