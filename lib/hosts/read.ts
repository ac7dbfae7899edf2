import type * as z from 'zod';
import { failureOf, HostError, isRefusal } from '../http/failure';
import type { HttpReply, HttpRequest } from '../http/types';
import type { ClientParts } from './client';
import { recall, remember } from './memory';

interface Parsed<T> {
  value: T;
  headers: HttpReply['headers'];
  /** The host answered 304, so the value and the headers are those of an earlier reply. */
  isRecalled: boolean;
}

export function parseReply<T>(reply: HttpReply, schema: z.ZodType<T>): T {
  const parsed = schema.safeParse(reply.json());
  if (!parsed.success) throw new HostError({ kind: 'badReply' });
  return parsed.data;
}

// Two schemas keep different parts of one reply, so each has its own place in memory.
const schemaIds = new WeakMap<object, number>();
let schemaCount = 0;

function keyOf({ url, query, headers }: HttpRequest, schema: object): string {
  if (!schemaIds.has(schema)) schemaIds.set(schema, schemaCount++);
  return JSON.stringify([schemaIds.get(schema), url, query, headers]);
}

/** A conditional read. The schema must be a constant, or no earlier reply is ever found. */
export async function readParsed<T>(
  { send, memory }: ClientParts,
  request: HttpRequest,
  schema: z.ZodType<T>,
): Promise<Parsed<T>> {
  const key = keyOf(request, schema);
  const known = recall<Parsed<T>>(memory, key);
  const etag = known?.headers.etag;
  const reply = await send(
    etag ? { ...request, headers: { ...request.headers, 'If-None-Match': etag } } : request,
  );
  if (known && reply.status === 304) return { ...known, isRecalled: true };

  const parsed = { value: parseReply(reply, schema), headers: reply.headers, isRecalled: false };
  if (reply.headers.etag) remember(memory, key, parsed);
  return parsed;
}

export const readJson = async <T>(
  parts: ClientParts,
  request: HttpRequest,
  schema: z.ZodType<T>,
): Promise<T> => (await readParsed(parts, request, schema)).value;

/** Null when the host lacks the route or keeps it from this token. Any other failure stands. */
export async function ifOffered<T>(reading: Promise<T>): Promise<T | null> {
  try {
    return await reading;
  } catch (error) {
    if (isRefusal(error, 401, 403, 404) || failureOf(error).kind === 'missingScope') return null;
    throw error;
  }
}

/** Reads again after each pause until the value has settled. Gives the last value, settled or not. */
export async function readUntil<T>(
  read: () => Promise<T>,
  hasSettled: (value: T) => boolean,
  pausesMs: number[],
): Promise<T> {
  let value = await read();
  for (const pause of pausesMs) {
    if (hasSettled(value)) break;
    await new Promise((resume) => setTimeout(resume, pause));
    value = await read();
  }
  return value;
}

/** For work that a host does in the background after a push. */
export const PUSH_PAUSES_MS = [300, 700, 1000, 2000, 3000, 4000, 4000];
