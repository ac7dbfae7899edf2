import { execFile } from 'node:child_process';
import { mkdtemp } from 'node:fs/promises';
import { devNull } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { Site } from './site';

type Content = string | Uint8Array;
/** Null deletes a file. */
export type Files = Record<string, Content | null | { content: Content; mode: string }>;

interface Commit {
  branch: string;
  /** Left out for a repository's first commit. */
  parent?: string;
  author: string;
  files: Files;
}

const dataOf = (content: Content) => [`data ${Buffer.byteLength(content)}\n`, content, '\n'];

function importStreamOf({ branch, parent, author, files }: Commit): Buffer {
  const changes = Object.entries(files).flatMap(([path, file]) => {
    if (file === null) return [`D ${JSON.stringify(path)}\n`];
    const isPlain = typeof file === 'string' || file instanceof Uint8Array;
    const { content, mode } = isPlain ? { content: file, mode: '100644' } : file;
    return [`M ${mode} inline ${JSON.stringify(path)}\n`, ...dataOf(content)];
  });
  const stream = [
    `commit refs/heads/${branch}\nmark :1\ncommitter ${author} <${author}@example.test> now\n`,
    ...dataOf(`Work on ${branch}`),
    parent ? `from ${parent}\n` : '',
    ...changes,
    '\nget-mark :1\n',
  ];
  return Buffer.concat(stream.map((part) => Buffer.from(part)));
}

export type Clone = Awaited<ReturnType<typeof createClone>>;

/** A bare local repository whose commits reach the server by `git push`, as a person's would. */
export async function createClone(site: Site, fullName: () => string) {
  const cwd = await mkdtemp(join(site.home, 'clone-'));
  const env = { ...process.env, GIT_DIR: cwd, GIT_CONFIG_GLOBAL: devNull, no_proxy: '127.0.0.1' };

  async function git(args: string[], input?: Buffer): Promise<string> {
    const running = promisify(execFile)('git', args, { cwd, env });
    running.child.stdin?.end(input);
    return (await running).stdout.trim();
  }

  const remoteFor = async (login: string) =>
    `${site.baseUrl.replace('://', `://${login}:${await site.fullToken(login)}@`)}/${fullName()}.git`;

  await git(['init', '--bare', '--quiet']);
  return {
    git,
    commit: (commit: Commit) =>
      git(['fast-import', '--quiet', '--force', '--date-format=now'], importStreamOf(commit)),
    push: async (login: string, branches: string[]) =>
      git(['push', '--force', await remoteFor(login), ...branches]),
    fetch: async (login: string) =>
      git(['fetch', '--prune', await remoteFor(login), '+refs/heads/*:refs/heads/*']),
  };
}
