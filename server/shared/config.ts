import { z } from 'zod';

export const secret = z
  .string()
  .min(16, 'must have at least 16 characters; make one with `openssl rand -hex 24`');

/** Travels in an Authorization header, and after the # of an address, without escaping. */
export const bearerSecret = secret.regex(/^[\w.~+/=-]*$/, 'may hold only letters, digits and . _ ~ + / = -');

export const httpUrl = z
  .url({ protocol: /^https?$/, error: unlessMissing('must be an http:// or https:// address') })
  .transform((url) => url.replace(/\/+$/, ''));

export const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the text, which may be a secret.
    context.addIssue('is not valid JSON');
    return z.NEVER;
  }
});

/** A schema's own message, which leaves a missing variable to be reported as missing. */
function unlessMissing(message: string) {
  return (issue: { input?: unknown }) => (issue.input === undefined ? undefined : message);
}

export function listenSettings(defaultPort: number) {
  return {
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(defaultPort),
  };
}

/** Names each wrong field and never its value. */
export function describeIssues(error: z.ZodError, whole: string): string {
  return error.issues.map((issue) => `${issue.path.join('.') || whole}: ${issue.message}`).join('; ');
}

export function readConfig<Schema extends z.ZodType>(schema: Schema, env: NodeJS.ProcessEnv) {
  // Compose and hosting dashboards pass a variable that was left blank as an empty string.
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given), {
    error: (issue) => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (!result.success) throw new Error(describeIssues(result.error, 'environment'));
  return result.data;
}
