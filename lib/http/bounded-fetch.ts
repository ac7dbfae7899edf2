import { HostError } from './failure';
import type { Fetch } from './types';

export const MAX_REPLY_MEGABYTES = 32;
const MAX_REPLY_BYTES = MAX_REPLY_MEGABYTES * 1024 * 1024;
const TIMEOUT_MS = 20_000;

async function readBody(
  { status, body, headers }: Awaited<ReturnType<Fetch>>,
  signal: AbortSignal,
  onChunk: () => void,
) {
  const declared = Number(headers.get('content-length'));
  if (declared > MAX_REPLY_BYTES) throw new HostError({ kind: 'tooLarge' });
  const chunks: Uint8Array[] = [];
  let size = 0;
  const reader = body?.getReader();
  // When a connection breaks before the first read, `expo/fetch` reports nothing: on iOS the body never
  // ends and no longer heeds the signal, and on Android it ends early.
  signal.addEventListener('abort', () => reader?.cancel().catch(() => {}));
  for (let part = await reader?.read(); part?.value; part = await reader?.read()) {
    size += part.value.length;
    if (size > MAX_REPLY_BYTES) throw new HostError({ kind: 'tooLarge' });
    chunks.push(part.value);
    onChunk();
  }
  const isCut = status === 200 && size < declared && !headers.has('content-encoding');
  if (isCut || signal.aborted) throw new HostError({ kind: 'unreachable' });
  const bytes = new Uint8Array(size);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes.buffer;
}

/**
 * The fetch that axios calls: no redirects, no cookies, and limits on silence and size. Axios's own limits
 * do not serve: its timeout would also end a long download that is making progress, and on a phone it
 * measures a body only after reading all of it.
 */
export const boundedFetch = (fetch: Fetch) => async (url: string, init: RequestInit) => {
  const controller = new AbortController();
  init.signal?.addEventListener('abort', () => controller.abort());
  let timedOut = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  const restartTimer = () => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      timedOut = true;
      controller.abort();
    }, TIMEOUT_MS);
  };

  try {
    restartTimer();
    const response = await fetch(url, {
      ...init,
      signal: controller.signal,
      redirect: 'manual',
      credentials: 'omit',
    });
    const buffer = await readBody(response, controller.signal, restartTimer);
    const { status, statusText, headers } = response;
    return { status, statusText, headers, arrayBuffer: () => buffer };
  } catch (error) {
    controller.abort();
    throw timedOut ? new HostError({ kind: 'unreachable', timedOut }) : error;
  } finally {
    clearTimeout(timer);
  }
};
