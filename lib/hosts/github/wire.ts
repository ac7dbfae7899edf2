import * as z from 'zod';
import { GHOST, type Person } from '../../model/person';
import { text, textOrNull } from '../wire';

export const FULL_PAGE = { per_page: 100 };

export const person = z
  .object({ login: z.string(), avatar_url: textOrNull, type: text })
  .transform((user): Person => ({
    login: user.login,
    avatarUrl: user.avatar_url,
    isBot: user.type === 'Bot',
  }))
  .catch(GHOST);
