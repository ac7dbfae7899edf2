import * as z from 'zod';
import type { ClientParts } from '../client';
import { readJson } from '../read';

// Both products now have large major numbers, so only the suffix tells them apart.
const versionSchema = z.object({ version: z.string() }).transform(({ version }) => {
  const [release = null, major = 0, minor = 0] = /(\d+)\.(\d+)/.exec(version) ?? [];
  return { isForgejo: version.includes('+gitea-'), release, major: Number(major), minor: Number(minor) };
});

export const readVersion = (parts: ClientParts) => readJson(parts, { url: '/version' }, versionSchema);
