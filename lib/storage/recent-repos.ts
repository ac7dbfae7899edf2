import * as z from 'zod';
import { repoName, repoRefSchema } from '../model/host';
import { createRecentCollection } from './recent-collection';

const hostedRepoSchema = repoRefSchema.extend({ hostId: z.string() });
export type HostedRepo = z.infer<typeof hostedRepoSchema>;

const recent = createRecentCollection('recent', hostedRepoSchema, 8);

export const hostedRepoKey = (repo: HostedRepo): string => `${repo.hostId}/${repoName(repo).toLowerCase()}`;

export const useRecentRepos = recent.useList;

export const rememberRepo = (repo: HostedRepo): void => recent.set(hostedRepoKey(repo), repo);
