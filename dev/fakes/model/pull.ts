import type { MergeMethod } from '../../../lib/model/host';
import { ME } from '../../logins';
import type { Job, JobSpec, Status, StatusSpec } from './checks';
import { Discussion } from './discussion';
import { editTree, mergeTrees, type Commit, type Files, type Tree } from './git';
import type { Login } from './records';
import type { FakeRepo } from './repo';

export interface PullSpec {
  number?: number;
  title?: string;
  body?: string;
  author?: Login;
  /** Logins, or teams as `org/team`. By default the test login is asked, unless it is the author. */
  reviewers?: string[];
  draft?: boolean;
  branch?: string;
  fork?: boolean;
  /** Committed to the main branch first, which leaves earlier pull requests behind. */
  before?: Files;
  files?: Files;
}

interface Merge {
  method: MergeMethod;
  title?: string;
  message?: string;
}

export class FakePull extends Discussion {
  readonly id: number;
  readonly number: number;
  readonly createdAt: number;
  readonly branch: string;
  readonly fork: boolean;
  title: string;
  body: string;
  draft: boolean;
  state: 'open' | 'closed' | 'merged' = 'open';
  closedAt: number | null = null;
  merged: Merge | null = null;
  branchDeleted = false;
  /** The host has not yet worked out whether it can be merged. */
  isChecking = false;
  /** GitHub only: it is part of a stack, which the merge endpoint refuses. */
  isStacked = false;
  readonly omittedPatches = new Map<string, { counts: boolean }>();

  constructor(repo: FakeRepo, spec: PullSpec) {
    const { title = 'Retry webhook delivery', author = 'wren', files = {} } = spec;
    super(repo, author, repo.head, repo.store([repo.head], editTree(repo.head.tree, files), author, title));
    const { id, at } = this.stamp(author);
    this.id = id;
    this.createdAt = at;
    this.number = spec.number ?? repo.pulls.reduce((last, { number }) => Math.max(last, number), 0) + 1;
    this.title = title;
    this.body = spec.body ?? '';
    this.draft = spec.draft ?? false;
    this.branch = spec.branch ?? `change-${this.number}`;
    this.fork = spec.fork ?? false;
    this.record(author, { type: 'pushed', commits: [this.head] });
    for (const reviewer of spec.reviewers ?? (author === ME ? [] : [ME])) this.request(reviewer);
  }

  get ref() {
    return { owner: this.repo.owner, repo: this.repo.name, number: this.number };
  }

  get webUrl(): string {
    return `${this.repo.webUrl}/${this.repo.forge.kind === 'github' ? 'pull' : 'pulls'}/${this.number}`;
  }

  get isBehind(): boolean {
    return this.mergeBase !== this.repo.head;
  }

  get hasConflict(): boolean {
    return this.isBehind && mergeTrees(this.repo.head, this.head) === null;
  }

  /** The jobs and statuses on the head. */
  get checks(): (Job | Status)[] {
    return this.repo.resultsOn(this.headSha);
  }

  mentions(login: string): boolean {
    return [this, ...this.comments].some(({ body }) => body.includes(`@${login}`));
  }

  private advance(parents: Commit[], tree: Tree, author: Login, message: string): string {
    this.base = this.repo.head;
    this.head = this.repo.store(parents, tree, author, message);
    this.record(author, { type: 'pushed', commits: [this.head] });
    return this.headSha;
  }

  private mergedTree(): Tree {
    const tree = mergeTrees(this.repo.head, this.head);
    if (!tree) throw new Error(`${this.webUrl} has a conflict`);
    return tree;
  }

  /** Returns the new head's SHA, as `forcePush` and `updateBranch` do. */
  push(files: Files, message = 'Address the review'): string {
    return this.advance([this.head], editTree(this.head.tree, files), this.author, message);
  }

  /** Replaces the branch with one commit that holds its changes and these. */
  forcePush(files: Files = {}): string {
    const from = this.head;
    this.head = this.repo.store([this.mergeBase], editTree(from.tree, files), this.author, this.title);
    this.record(this.author, { type: 'forcePushed', from, to: this.head });
    return this.headSha;
  }

  /** Merges the main branch in. */
  updateBranch(by = this.author): string {
    const message = `Merge branch 'main' into ${this.branch}`;
    return this.advance([this.head, this.repo.head], this.mergedTree(), by, message);
  }

  retitle(title: string): void {
    this.record(this.author, { type: 'renamed', from: this.title, to: title });
    this.title = title;
  }

  label(label: string): void {
    this.record(this.author, { type: 'labeled', label });
  }

  private enter(state: FakePull['state'], by: Login): void {
    if (state === this.state) return;
    this.state = state;
    this.record(by, { type: state === 'open' ? 'reopened' : state });
    this.closedAt = state === 'open' ? null : this.updatedAt;
  }

  close(by = this.author): void {
    this.enter('closed', by);
  }

  reopen(by = this.author): void {
    this.enter('open', by);
  }

  merge(by = this.author, merge: Merge = { method: 'merge' }): void {
    const { repo } = this;
    const parents = merge.method === 'merge' ? [repo.head, this.head] : [repo.head];
    this.base = repo.head;
    repo.head = repo.store(parents, this.mergedTree(), by, merge.title ?? `${this.title} (#${this.number})`);
    this.merged = merge;
    this.enter('merged', by);
  }

  deleteBranch(by = this.author): void {
    if (this.state === 'open') this.close(by);
    this.branchDeleted = true;
    this.record(by, { type: 'branchDeleted' });
  }

  /** GitHub leaves this file's patch out. Late files of a big diff lose their counts too. */
  omitPatch(path: string, { counts = true } = {}): void {
    this.omittedPatches.set(path, { counts });
  }

  /** Reports a job of the host's own CI on the head. The same name again updates it. */
  check(name: string, spec: JobSpec = {}): Job {
    return this.repo.reportJob(this.headSha, name, spec);
  }

  /** Reports an outside CI's status on the head. */
  status(context: string, spec: StatusSpec = {}): Status {
    return this.repo.reportStatus(this.headSha, context, spec);
  }
}
