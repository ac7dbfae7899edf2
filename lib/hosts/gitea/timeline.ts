import * as z from 'zod';
import type { PullRef } from '../../model/pull';
import type { ClientParts } from '../client';
import { recall, remember } from '../memory';
import { issuePath } from '../paths';
import { readJson } from '../read';
import { flag, id, orNull, text, textOrNull, time } from '../wire';
import { FULL_PAGE, nullableListingOf, person } from './wire';

const SENDS_WHOLE_TIMELINES = 'sends whole timelines';

const named = orNull(z.object({ name: z.string() }));

const entrySchema = z.object({
  id,
  type: z.string(),
  user: person,
  body: text,
  created_at: time,
  review_id: orNull(id),
  assignee: orNull(z.object({ login: z.string() })),
  assignee_team: named,
  removed_assignee: flag,
  label: named,
  new_title: textOrNull,
});
const timelineSchema = nullableListingOf(entrySchema);
export type Entry = z.infer<typeof entrySchema>;

/**
 * Line comments are taken out of a page after it is cut, so neither a short page nor the headers mark the
 * end. Asked for no page, Gitea up to 1.25 sends everything, and later versions send the first page.
 */
export async function readTimeline(parts: ClientParts, ref: PullRef): Promise<Entry[]> {
  const read = async (query: { limit: number; page?: number }) =>
    (await readJson(parts, { url: `${issuePath(ref)}/timeline`, query }, timelineSchema)).rows;
  // A long review can empty one page, so it takes two empty ones to end the list.
  const readTwoPages = async (first: number) =>
    (await Promise.all([first, first + 1].map((page) => read({ ...FULL_PAGE, page })))).flat();

  const entries = await read(FULL_PAGE);
  if (entries.length > FULL_PAGE.limit || recall(parts.memory, SENDS_WHOLE_TIMELINES)) return entries;

  const [limitedToOne, following] = await Promise.all([read({ limit: 1 }), readTwoPages(2)]);
  if (limitedToOne.length > 1) {
    remember(parts.memory, SENDS_WHOLE_TIMELINES, {});
    return entries;
  }

  const entryById = new Map(entries.map((entry) => [entry.id, entry]));
  for (let more = following, page = 4; more.length > 0; more = await readTwoPages(page), page += 2) {
    for (const entry of more) entryById.set(entry.id, entry);
  }
  return [...entryById.values()];
}
