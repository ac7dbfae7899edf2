import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { z } from 'zod';
import { Refusal } from '../shared/app';
import { jsonText } from '../shared/config';
import { type JobRef, logPath, STEPS_HEADER } from '../shared/log-route';

// Shorter than the app's 20 seconds, so that the phone learns which part is down.
const ANSWER_LIMIT_MS = 15_000;

const helperRefusal = jsonText.pipe(z.object({ code: z.string(), message: z.string() }));

const helperDown = (cause: unknown) =>
  new Refusal(502, 'helper_down', 'The log proxy cannot use its helper on the git server.', { cause });

export function createHelperClient(url: string, secret: string) {
  async function ask(path: string) {
    // Only the wait for an answer is limited: a long log on a slow network may take longer.
    const waiting = new AbortController();
    const timer = setTimeout(() => waiting.abort(), ANSWER_LIMIT_MS);
    try {
      const reply = await fetch(url + path, {
        headers: { Authorization: `Bearer ${secret}` },
        redirect: 'error',
        signal: waiting.signal,
      });
      if (!reply.ok) throw await refusalIn(reply);
      return reply;
    } catch (error) {
      throw error instanceof Refusal ? error : helperDown(error);
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    async check() {
      const reply = await ask('/v1/ready');
      await reply.body?.cancel();
      if (reply.status !== 204) throw notAHelper(reply);
    },

    async openLog(job: JobRef) {
      const reply = await ask(logPath(job));
      const steps = reply.headers.get(STEPS_HEADER);
      if (steps && reply.body) return { steps, body: reply.body };
      await reply.body?.cancel();
      throw notAHelper(reply);
    },
  };
}

async function refusalIn(reply: Response) {
  const { data } = helperRefusal.safeParse(await reply.text());
  // Passed on, a 401 would tell the phone that its own key is wrong.
  if (reply.status === 401) return helperDown('the helper refused LOG_HELPER_SECRET');
  if (!data || data.code === 'no_such_route') return notAHelper(reply);
  return new Refusal(reply.status as ContentfulStatusCode, data.code, data.message);
}

function notAHelper(reply: Response) {
  return helperDown(`LOG_HELPER_URL answered ${reply.status}, and not as a log helper does`);
}
