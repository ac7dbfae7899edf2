import * as z from 'zod';

export const HOST_KINDS = ['github', 'gitea'] as const;
export type HostKind = (typeof HOST_KINDS)[number];

export const MERGE_METHODS = ['merge', 'squash', 'rebase'] as const;
export type MergeMethod = (typeof MERGE_METHODS)[number];

export const repoRefSchema = z.object({ owner: z.string().min(1), repo: z.string().min(1) });
export type RepoRef = z.infer<typeof repoRefSchema>;

export const hostSchema = z.object({
  id: z.string(),
  kind: z.enum(HOST_KINDS),
  /** The site's root, with port and sub-path and no trailing slash. */
  baseUrl: z.string(),
  /** The address that the server writes into its links, when it differs. For matching only. */
  publicUrl: z.string().nullable(),
  displayName: z.string(),
  login: z.string().nullable(),
  hasToken: z.boolean(),
  defaultMergeMethod: z.enum(MERGE_METHODS),
  logProxyUrl: z.string().nullable(),
  /** Repositories followed from Browse. They fill Open while the host has no token. */
  followed: z.array(repoRefSchema),
  createdAt: z.string(),
});
export type Host = z.infer<typeof hostSchema>;

export const repoName = ({ owner, repo }: RepoRef): string => `${owner}/${repo}`;

export const isSameRepo = (a: RepoRef, b: RepoRef): boolean =>
  repoName(a).toLowerCase() === repoName(b).toLowerCase();
