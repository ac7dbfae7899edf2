import { applyPatch, structuredPatch } from 'diff';
import { createHash } from 'node:crypto';

/** Bytes count as a binary file. */
type Content = string | Uint8Array;

/** Edits by path: null deletes. A submodule has mode 160000, and its commit as content. */
export type Files = Record<string, Content | { content: Content; mode: string } | null>;

export interface Entry {
  id: string;
  content: Content;
  mode: string;
}
export type Tree = ReadonlyMap<string, Entry>;

export interface Commit {
  sha: string;
  parents: Commit[];
  tree: Tree;
  author: string | null;
  message: string;
  at: number;
}

export const SUBMODULE_MODE = '160000';

export const sha1 = (...parts: Content[]): string =>
  parts.reduce((hash, part) => hash.update(part), createHash('sha1')).digest('hex');

function entryOf(content: Content, mode = '100644'): Entry {
  if (mode === SUBMODULE_MODE) return { id: `${content}`, content: `Subproject commit ${content}\n`, mode };
  return { id: sha1(`blob ${Buffer.byteLength(content)}\0`, content), content, mode };
}

export function editTree(tree: Tree, files: Files): Tree {
  const edited = new Map(tree);
  for (const [path, file] of Object.entries(files)) {
    if (file === null) edited.delete(path);
    else if (typeof file === 'object' && 'mode' in file) edited.set(path, entryOf(file.content, file.mode));
    else edited.set(path, entryOf(file, tree.get(path)?.mode));
  }
  return edited;
}

const isSameEntry = (a?: Entry, b?: Entry) => a?.id === b?.id && a?.mode === b?.mode;

export const changedPaths = (a: Tree, b: Tree): string[] =>
  [...new Set([...a.keys(), ...b.keys()])].filter((path) => !isSameEntry(a.get(path), b.get(path))).sort();

/** Null for a binary or missing file. */
export const textOf = (entry?: Entry): string | null =>
  typeof entry?.content === 'string' ? entry.content : null;

function historyOf(head: Commit): Set<Commit> {
  const history = new Set([head]);
  for (const commit of history) for (const parent of commit.parents) history.add(parent);
  return history;
}

/** What `git log base..head` lists, oldest first. */
export function commitsBetween(base: Commit, head: Commit): Commit[] {
  const known = historyOf(base);
  return [...historyOf(head)].filter((commit) => !known.has(commit)).sort((a, b) => a.at - b.at);
}

export function mergeBaseOf(a: Commit, b: Commit): Commit {
  const ofA = historyOf(a);
  const shared = [...historyOf(b)].filter((commit) => ofA.has(commit));
  const superseded = new Set(shared.flatMap(({ parents }) => parents));
  return shared.find((commit) => !superseded.has(commit)) ?? a;
}

function mergeTexts(base: string | null, ours: string | null, theirs: string | null): string | false {
  if (base === null || ours === null || theirs === null) return false;
  return applyPatch(ours, structuredPatch('', '', base, theirs, '', '', { context: 1 }));
}

/** A three-way merge. Null means a conflict. */
export function mergeTrees(ours: Commit, theirs: Commit): Tree | null {
  const base = mergeBaseOf(ours, theirs);
  const merged = new Map(ours.tree);
  for (const path of changedPaths(base.tree, theirs.tree)) {
    const [was, our, their] = [base, ours, theirs].map(({ tree }) => tree.get(path));
    if (isSameEntry(was, our) || isSameEntry(our, their)) {
      if (their) merged.set(path, their);
      else merged.delete(path);
      continue;
    }
    const text = mergeTexts(textOf(was), textOf(our), textOf(their));
    if (text === false) return null;
    merged.set(path, entryOf(text, their?.mode));
  }
  return merged;
}
