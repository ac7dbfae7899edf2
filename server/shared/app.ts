import { Hono } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { z } from 'zod';
import { describeIssues } from './config';
import { log, reasonOf } from './log';

/** Thrown from a handler to answer `{code, message}`. The caller sees the message; only the log sees the cause. */
export class Refusal extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown) {
  const result = schema.safeParse(input);
  if (!result.success) throw new Refusal(400, 'bad_request', describeIssues(result.error, 'body'));
  return result.data;
}

/** An app with `/health` and JSON errors. `checkHealth` rejects while the service cannot do its job. */
export function createApp(checkHealth: () => Promise<unknown>) {
  const app = new Hono();

  app.get('/health', async (c) => {
    await checkHealth().catch((cause: unknown) => {
      throw new Refusal(503, 'unhealthy', 'The service is not ready; its log says why.', { cause });
    });
    return c.json({ status: 'ok' });
  });

  app.notFound((c) => c.json({ code: 'no_such_route', message: 'This service has no such route.' }, 404));

  app.onError((error, c) => {
    const { status, code, message, cause } =
      error instanceof Refusal
        ? error
        : new Refusal(500, 'internal', 'The service failed; its log says why.', { cause: error });
    if (cause) log.error('A request failed', { path: c.req.path, status, reason: reasonOf(cause) });
    return c.json({ code, message }, status);
  });

  return app;
}
