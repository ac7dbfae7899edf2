import { MERGE_METHODS, type MergeMethod } from '../../../lib/model/host';
import { ME } from '../../logins';
import { isFailed, type Job, type JobSpec, type Run, type Status, type StatusSpec } from './checks';
import type { Forge } from './forge';
import { changedPaths, editTree, sha1, type Commit, type Files, type Tree } from './git';
import { FakePull, type PullSpec } from './pull';
import type { Login } from './records';
import { SAMPLE } from './sample';

export const MAIN = 'main';

type Access = 'owner' | 'write' | 'read' | 'none';

interface Protection {
  approvals?: number;
  /** Names of jobs or statuses. */
  checks?: string[];
  upToDate?: boolean;
  mergeQueue?: boolean;
}

type Setting =
  'private' | 'watched' | 'archived' | 'access' | 'outsiders' | 'methods' | 'protection' | 'deletesBranches';
export type RepoSpec = Partial<Pick<FakeRepo, Setting>> & { files?: Files };

export class FakeRepo {
  readonly id: number;
  owner = '';
  name = '';
  /** Every full name that it has had, in lower case. */
  readonly names = new Set<string>();
  'private' = false;
  watched = true;
  archived = false;
  /** The test login's access level. */
  access: Access = 'owner';
  /** Logins that are not collaborators. Every other account has write access. */
  outsiders: string[] = [];
  methods: readonly MergeMethod[] = MERGE_METHODS;
  protection: Protection | null = null;
  /** Whether a merged branch is deleted without being asked. */
  deletesBranches = false;
  /** The tip of the main branch. */
  head: Commit;
  readonly pulls: FakePull[] = [];
  readonly runs: Run[] = [];
  readonly statuses: Status[] = [];
  private readonly commits = new Map<string, Commit>();
  pushedAt = 0;

  constructor(
    readonly forge: Forge,
    fullName: string,
  ) {
    this.id = forge.nextId();
    this.rename(fullName);
    this.head = this.store([], new Map(), 'tern', 'Start the repository');
  }

  get fullName(): string {
    return `${this.owner}/${this.name}`;
  }

  get webUrl(): string {
    return `${this.forge.publicUrl}/${this.fullName}`;
  }

  get openPulls(): FakePull[] {
    return this.pulls.filter(({ state }) => state === 'open');
  }

  get jobs(): Job[] {
    return this.runs.flatMap(({ jobs }) => jobs);
  }

  rename(fullName: string): void {
    const [owner = '', name = ''] = fullName.split('/');
    Object.assign(this, { owner, name });
    this.names.add(fullName.toLowerCase());
  }

  accessOf(login: Login): Access {
    const isCollaborator = login !== null && !this.outsiders.includes(login);
    const defaultAccess = isCollaborator ? 'write' : 'none';
    const access = login === ME ? this.access : defaultAccess;
    return access === 'none' && !this.private ? 'read' : access;
  }

  mayWrite(login: Login): boolean {
    return ['owner', 'write'].includes(this.accessOf(login));
  }

  /** Makes a commit and moves no branch. */
  store(parents: Commit[], tree: Tree, author: Login, message: string): Commit {
    const { id, at } = this.forge.stamp(author);
    const commit = { sha: sha1(`${this.fullName} ${id}`), parents, tree, author, message, at };
    this.commits.set(commit.sha, commit);
    this.pushedAt = Math.max(this.pushedAt, at);
    return commit;
  }

  /** Commits to the main branch, which leaves open pull requests behind or in conflict. */
  commit(files: Files, message = 'Update the main branch'): void {
    const tree = editTree(this.head.tree, files);
    if (changedPaths(this.head.tree, tree).length === 0) return;
    this.head = this.store([this.head], tree, 'tern', message);
  }

  pullOfBranch(name: string): FakePull | undefined {
    return this.pulls.find(({ branch, fork, branchDeleted }) => branch === name && !fork && !branchDeleted);
  }

  /** The commit that a branch name or SHA stands for. */
  resolve(ref = MAIN): Commit | undefined {
    return ref === MAIN ? this.head : (this.commits.get(ref) ?? this.pullOfBranch(ref)?.head);
  }

  pull(spec: PullSpec = {}): FakePull {
    const { before = {}, files = {} } = spec.files || spec.before ? spec : SAMPLE;
    this.commit(before);
    const pull = new FakePull(this, { ...spec, files });
    this.pulls.push(pull);
    return pull;
  }

  private startRun(sha: string, workflow: string): Run {
    const { forge, runs } = this;
    const { id, at } = forge.stamp(null);
    const workflowId = runs.find((run) => run.workflow === workflow)?.workflowId ?? forge.nextId();
    const ids = { id, number: runs.length + 1, suiteId: forge.nextId(), workflowId };
    const run = { ...ids, workflow, sha, attempt: 1, jobs: [], at };
    runs.push(run);
    return run;
  }

  /** Adds a job to the commit's run of its workflow, or updates the job of that name. */
  reportJob(sha: string, name: string, { workflow = 'CI', newRun, ...spec }: JobSpec): Job {
    const latest = this.runs.findLast((run) => run.sha === sha && run.workflow === workflow);
    const run = latest && !newRun ? latest : this.startRun(sha, workflow);
    let job = run.jobs.find((known) => known.name === name);
    if (!job) {
      job = { ...this.forge.stamp(null), name, run, state: 'success', seconds: 42, annotations: [] };
      run.jobs.push(job);
    }
    return Object.assign(job, spec);
  }

  reportStatus(sha: string, name: string, spec: StatusSpec): Status {
    let status = this.statuses.find((known) => known.sha === sha && known.name === name);
    if (!status) this.statuses.push((status = { ...this.forge.stamp(null), name, sha, state: 'success' }));
    return Object.assign(status, spec);
  }

  /** The newest result under each name on this commit. */
  resultsOn(sha: string): (Job | Status)[] {
    const jobs = this.runs.filter((run) => run.sha === sha).flatMap((run) => run.jobs);
    const newest = new Map(jobs.map((job) => [`${job.run.workflow}/${job.name}`, job]));
    return [...newest.values(), ...this.statuses.filter((status) => status.sha === sha)];
  }

  rerunFailed(run: Run): void {
    run.attempt++;
    for (const job of run.jobs.filter(({ state }) => isFailed(state))) {
      Object.assign(job, this.forge.stamp(null), { state: 'queued', summary: undefined, annotations: [] });
    }
  }
}
