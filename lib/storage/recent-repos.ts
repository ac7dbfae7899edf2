import * as z from 'zod';
import { repoName, repoRefSchema } from '../model/host';
import { createCollection } from './collection';

const KEPT = 8;

const visitSchema = repoRefSchema.extend({ hostId: z.string(), visitedAt: z.number() });
type Visit = z.infer<typeof visitSchema>;
export type HostedRepo = Omit<Visit, 'visitedAt'>;

const visits = createCollection('recent', visitSchema);

export const hostedRepoKey = (repo: HostedRepo): string => `${repo.hostId}/${repoName(repo).toLowerCase()}`;

const latestFirst = (list: Visit[]) => [...list].sort((a, b) => b.visitedAt - a.visitedAt);

export const useRecentRepos = (): HostedRepo[] => latestFirst(visits.useList());

export function rememberRepo(repo: HostedRepo): void {
  void visits.set(hostedRepoKey(repo), { ...repo, visitedAt: Date.now() });
  for (const old of latestFirst(visits.list()).slice(KEPT)) void visits.remove(hostedRepoKey(old));
}
