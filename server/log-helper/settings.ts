import { z } from 'zod';
import { bearerSecret, listenSettings } from '../shared/config';

export const helperSettings = z.object({
  ...listenSettings(8082),
  LOG_HELPER_SECRET: bearerSecret,
  DATABASE_URL: z
    .string()
    .regex(
      /^(sqlite:.|(postgres|postgresql|mysql|mariadb):\/\/)/,
      'must look like sqlite:/path/to/forgejo.db, postgres://… or mysql://…',
    ),
  LOG_DIRECTORY: z.string(),
});
