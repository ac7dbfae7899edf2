import { Hono } from 'hono';
import * as z from 'zod';
import type { RunningFakeHost } from './serve';

const number = z.coerce.number().int().positive();

const scopeSchema = z.object({ match: z.string().optional(), times: number.optional() });

const orderSchema = z
  .discriminatedUnion('kind', [
    z.object({ kind: z.literal('ok') }),
    z.object({ kind: z.literal('offline') }),
    z.object({ kind: z.literal('rateLimit'), quota: z.enum(['core', 'search']).optional() }),
    z.object({
      kind: z.literal('mergeRefusal'),
      message: z.string().default('Merging is frozen for the release.'),
    }),
    z.object({ kind: z.literal('slow'), ms: number.default(5000) }),
    z.object({ kind: z.literal('status'), status: number.min(400).max(599).default(500) }),
    z.object({
      kind: z.enum([
        'unauthorized',
        'missingScope',
        'sso',
        'hang',
        'dropAfterWrite',
        'notJson',
        'cutOff',
        'oversized',
      ]),
    }),
  ])
  .and(scopeSchema);

/** `POST /HOST/FAULT` makes a running fake fail in that way alone, and `POST /HOST/ok` mends it. */
export const createControl = (fakes: Map<string, RunningFakeHost>) =>
  new Hono().post('/:host/:kind', async (c) => {
    const { host, kind } = c.req.param();
    const fake = fakes.get(host);
    if (!fake) return c.text(`The hosts are ${[...fakes.keys()].join(', ')}.\n`, 404);
    const { data: order, error } = orderSchema.safeParse({ ...c.req.query(), kind });
    if (error) return c.text(`${z.prettifyError(error)}\n`, 400);

    fake.clearFaults();
    await (order.kind === 'offline' ? fake.refuseConnections() : fake.acceptConnections());
    if (order.kind !== 'ok' && order.kind !== 'offline') fake.fail(order, order);
    return c.text(`${host}: ${kind}\n`);
  });
