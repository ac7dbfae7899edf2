import * as z from 'zod';
import { GHOST, type Person } from '../../model/person';
import { listingOf, numberOrNull, textOrNull, type Listing } from '../wire';

export const FULL_PAGE = { limit: 50 };

const GHOST_ID = -1;
/** The API does not mark bot accounts, so they are known by the names that they usually get. */
const BOT_LOGIN = /^(renovate|dependabot|(gitea|forgejo)-actions)$|[-_.[]bot\]?$/i;

export const person = z
  .object({ id: numberOrNull, login: z.string(), avatar_url: textOrNull })
  .transform(({ id, login, avatar_url }): Person =>
    id === GHOST_ID ? GHOST : { login, avatarUrl: avatar_url, isBot: BOT_LOGIN.test(login) },
  )
  .catch(GHOST);

/** Go writes a list with nothing in it as null. */
export const nullableListingOf = <T>(row: z.ZodType<T>): z.ZodType<Listing<T>> =>
  z.preprocess((rows) => (rows === null ? [] : rows), listingOf(row));
