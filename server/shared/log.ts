type Fields = Record<string, string | number | boolean>;

const writer =
  (level: string) =>
  (message: string, fields: Fields = {}) =>
    console.log(JSON.stringify({ time: new Date().toISOString(), level, message, ...fields }));

/** One JSON line an entry. Fields are scalars, so a request or an error cannot bring its secrets along. */
export const log = { info: writer('info'), warn: writer('warn'), error: writer('error') };

/** An error's message and those of its causes, without the values that drivers attach to it. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const cause: unknown = error instanceof AggregateError ? error.errors[0] : error.cause;
  return [error.message, cause && reasonOf(cause)].filter(Boolean).join(': ');
}
