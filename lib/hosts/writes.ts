import * as z from 'zod';
import type { PullRef } from '../model/pull';
import type { ClientParts } from './client';
import { issuePath, pullPath } from './paths';
import { parseReply } from './read';
import { id } from './wire';

const createdSchema = z.object({ id });

/** A sign-in portal answers 200 too, so only the new record in the reply shows that the text arrived. */
export async function create({ send }: ClientParts, url: string, body: object): Promise<void> {
  parseReply(await send({ method: 'POST', url, body }), createdSchema);
}

export const comment = (parts: ClientParts, ref: PullRef, body: string): Promise<void> =>
  create(parts, `${issuePath(ref)}/comments`, { body });

export async function setState({ send }: ClientParts, ref: PullRef, state: 'open' | 'closed'): Promise<void> {
  parseReply(
    await send({ method: 'PATCH', url: pullPath(ref), body: { state } }),
    z.object({ state: z.literal(state) }),
  );
}
