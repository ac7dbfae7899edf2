import * as z from 'zod';
import { failureOf } from '../http/failure';
import type { HttpReply, Send } from '../http/types';
import type { RepoRef } from '../model/host';
import { logTextOf } from './reply';
import { logStepSchema, missing, type LogResult, type LogStep, type MissingReason } from './source';

const REFUSALS: Record<number, MissingReason> = {
  401: 'proxyKey',
  403: 'proxyRepository',
  404: 'unknownJob',
  409: 'neverRan',
  410: 'expired',
  501: 'proxyStorage',
  502: 'proxyHelper',
};

/** The proxy's troubles are not the host's, so they must not read as "Offline" or "Token not accepted". */
function reasonOf(error: unknown): MissingReason {
  const failure = failureOf(error);
  switch (failure.kind) {
    case 'tooLarge':
    case 'cancelled':
      throw error;
    case 'unreachable':
      return 'proxyUnreachable';
    case 'certificate':
      return 'proxyCertificate';
    case 'unauthorized':
      return 'proxyKey';
    case 'refused':
      // The proxy always gives a message. A refusal without one comes from a web server in front of it.
      return (failure.message && REFUSALS[failure.status]) || 'proxyReply';
    default:
      return 'proxyReply';
  }
}

function stepsOf({ headers }: HttpReply): LogStep[] {
  try {
    return z.array(logStepSchema).parse(JSON.parse(decodeURIComponent(headers['x-log-steps'] ?? '[]')));
  } catch {
    return [];
  }
}

export interface ProxiedJob extends RepoRef {
  commit: string;
  runNumber: number;
  /** The job's 0-based place in its run. */
  position: number;
}

export async function readThroughProxy(send: Send, job: ProxiedJob): Promise<LogResult> {
  const repo = [job.owner, job.repo].map(encodeURIComponent).join('/');
  try {
    const url = `/v1/logs/${repo}/runs/${job.runNumber}/jobs/${job.position}`;
    const reply = await send({ url, query: { sha: job.commit } });
    return { kind: 'log', text: logTextOf(reply), steps: stepsOf(reply) };
  } catch (error) {
    return missing(reasonOf(error));
  }
}

export type ProxyTest = { keyName: string } | { reason: MissingReason };

export async function testProxy(send: Send): Promise<ProxyTest> {
  try {
    const reply = await send({ url: '/v1/key' });
    return { keyName: z.object({ name: z.string() }).parse(reply.json()).name };
  } catch (error) {
    const reason = failureOf(error).kind === 'tooLarge' ? 'proxyReply' : reasonOf(error);
    return { reason: reason.startsWith('proxy') ? reason : 'proxyReply' };
  }
}
