import { HostError } from '../http/failure';
import type { HttpReply } from '../http/types';

/** A sign-in page in the way answers 200 too, and is no log. */
export function logTextOf(reply: HttpReply): string {
  if (reply.headers['content-type']?.includes('html')) throw new HostError({ kind: 'badReply' });
  return reply.text();
}
