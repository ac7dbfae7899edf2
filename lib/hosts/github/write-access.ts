import * as z from 'zod';
import type { RepoRef } from '../../model/host';
import { GHOST, type Person } from '../../model/person';
import type { ClientParts } from '../client';
import { encodeSegment, repoPath } from '../paths';
import { ifOffered, readJson } from '../read';
import { text } from '../wire';

const MEMBER_ASSOCIATIONS = ['OWNER', 'MEMBER', 'COLLABORATOR'];
const READ_ONLY_PERMISSIONS = ['read', 'none'];

const permissionSchema = z.object({ permission: text });

interface ReviewAuthor {
  user: Person;
  author_association: string;
}

/**
 * `author_association` can report a private organization member as CONTRIBUTOR or NONE, so it only selects
 * whom to look up. An app is never a collaborator, although its approval can count.
 */
function needsPermissionLookup({ user, author_association }: ReviewAuthor): boolean {
  return !MEMBER_ASSOCIATIONS.includes(author_association) && !user.isBot && user.login !== GHOST.login;
}

/** False if the permission is unknown: GitHub shows it only to callers with write access. */
async function isReadOnlyUser(parts: ClientParts, repo: RepoRef, login: string): Promise<boolean> {
  const url = `${repoPath(repo)}/collaborators/${encodeSegment(login)}/permission`;
  const response = await ifOffered(readJson(parts, { url }, permissionSchema));
  return response !== null && READ_ONLY_PERMISSIONS.includes(response.permission);
}

/** Returns the logins of those `authors` that GitHub confirms have no write access to `repo`. */
export async function findReadOnlyLogins(
  parts: ClientParts,
  repo: RepoRef,
  authors: ReviewAuthor[],
): Promise<string[]> {
  if (!parts.host.hasToken) return [];
  const logins = [...new Set(authors.filter(needsPermissionLookup).map(({ user }) => user.login))];
  const readOnlyFlags = await Promise.all(logins.map((login) => isReadOnlyUser(parts, repo, login)));
  return logins.filter((_, index) => readOnlyFlags[index]);
}
