import * as z from 'zod';

export const personSchema = z.object({
  login: z.string(),
  avatarUrl: z.string().nullable(),
  isBot: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;

/** Stands for a deleted account, which hosts send as null. */
export const GHOST: Person = { login: 'ghost', avatarUrl: null, isBot: false };

export const isSameLogin = (a: string, b: string | null): boolean => a.toLowerCase() === b?.toLowerCase();
