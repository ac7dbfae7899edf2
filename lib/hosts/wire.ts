import * as z from 'zod';

export const text = z.string().catch('');
export const textOrNull = z.string().min(1).nullable().catch(null);
export const numberOrNull = z.number().nullable().catch(null);
export const count = z.number().catch(0);
export const flag = z.boolean().catch(false);
export const id = z.union([z.number(), z.string()]).transform(String);

/** Gitea writes times in the server's zone. In UTC they sort as text. */
const utcTime = z
  .string()
  .refine((written) => !Number.isNaN(Date.parse(written)))
  .transform((written) => new Date(written).toISOString());
export const timeOrNull = utcTime.nullable().catch(null);
export const time = utcTime.catch(new Date(0).toISOString());

export const orNull = <T>(schema: z.ZodType<T>) => schema.nullable().catch(null);

/** A list inside a reply, which may be null or absent. */
export const arrayOf = <T>(row: z.ZodType<T>) =>
  z
    .array(orNull(row))
    .catch([])
    .transform((rows) => rows.filter((parsed) => parsed !== null));

export interface Listing<T> {
  rows: T[];
  /** How many rows the host sent, understood or not. */
  sentCount: number;
}

/** The list that was asked for. A bad row is skipped alone, but nothing except bad rows is no empty list. */
export const listingOf = <T>(row: z.ZodType<T>): z.ZodType<Listing<T>> =>
  z
    .array(orNull(row))
    .transform((sent) => ({ rows: sent.filter((parsed) => parsed !== null), sentCount: sent.length }))
    .refine(({ rows, sentCount }) => rows.length > 0 || sentCount === 0);
