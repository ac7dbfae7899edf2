import type * as z from 'zod';

/** Raise it only with a migration in `unwrap` that opens every earlier version. */
const VERSION = 1;

export const wrap = (data: unknown): string => JSON.stringify({ version: VERSION, data });

/** Undefined for a record that is damaged or comes from a later release. */
export function unwrap<T>(text: string, schema: z.ZodType<T>): T | undefined {
  try {
    const { version, data } = JSON.parse(text) as { version: unknown; data: unknown };
    return version === VERSION ? schema.parse(data) : undefined;
  } catch {
    return undefined;
  }
}
