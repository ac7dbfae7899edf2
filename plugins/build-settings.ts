import * as z from 'zod';

const FINGERPRINT = /^([\dA-F]{2}:){31}[\dA-F]{2}$/;

const settingsSchema = z.object({
  APP_ID: z
    .string()
    .regex(
      /^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i,
      'must look like org.example.pullfinch: letters, digits and dots',
    )
    .default('app.pullfinch'),
  APP_DOMAIN: z
    .string()
    .toLowerCase()
    .overwrite((domain) => domain.replace(/^https:\/\/|\/$/g, ''))
    .regex(z.regexes.domain, 'must be a domain such as links.example.org, with no port or path')
    .optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be ten capital letters or digits')
    .optional(),
  ANDROID_CERT_SHA256: z
    .string()
    .transform((list) => list.toUpperCase().split(/[\s,]+/))
    .pipe(z.array(z.string().regex(FINGERPRINT, 'must be 32 hexadecimal pairs joined by colons')))
    .optional(),
  APNS_ENVIRONMENT: z.enum(['development', 'production']).default('development'),
  GOOGLE_SERVICES_JSON: z.string().optional(),
  EAS_PROJECT_ID: z.string().optional(),
});
export type BuildSettings = z.infer<typeof settingsSchema>;

/** What differs from one builder of the app to the next. An empty variable counts as unset. */
export function readBuildSettings(env: Record<string, string | undefined>): BuildSettings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${String(path[0])} ${message}`).join('\n'));
  return data;
}
