import type { Send } from '../http/types';
import type { Annotation, Check, CheckList } from '../model/check';
import type { Comparison, FileDiff } from '../model/diff';
import type { Host, RepoRef } from '../model/host';
import type { MergeChoice, MergeRules } from '../model/merge';
import type { InvolvedPulls, PullPage, PullRef, PullRequest, PullSummary } from '../model/pull';
import type { NewLineComment, NewReview, Reviews } from '../model/review';
import type { ThreadItem } from '../model/thread';
import type { ReplyMemory } from './memory';

/** A client is made for each call and holds no state. What outlives a call goes in `memory`. */
export interface ClientParts {
  host: Host;
  send: Send;
  memory: ReplyMemory;
}

export interface Capabilities {
  write: boolean;
  commentOnLines: boolean;
  rerunJobs: boolean;
  useLogProxy: boolean;
  /** False where the quota is too small to spend on anything but taps. */
  readUnasked: boolean;
}

export interface Identity {
  /** Null when the host has no token. */
  login: string | null;
  /** Such as "Forgejo 15.0" or "GitHub". */
  product: string;
  /** Scopes that the app needs and the token is known to lack. */
  missingScopes: string[];
  publicUrl: string | null;
}

/**
 * One git host. Every call rejects with a `HostError`. Lists are read to their end unless they return a
 * cursor, and a row that cannot be understood is skipped alone. A call that takes a `PullRequest` acts on
 * its `headSha`, the commit that the user was shown.
 */
export interface HostClient {
  can: Capabilities;
  identify(): Promise<Identity>;
  /** The cheapest read that shows whether the host answers. */
  ping(): Promise<unknown>;

  /** Open pull requests that I am asked to review, wrote or took part in. `onRows` gets all rows so far. */
  listInvolved(onRows?: (pulls: PullSummary[]) => void): Promise<InvolvedPulls>;
  /** Open pull requests of watched repositories (with no token, followed ones), most active first. */
  listWatched(cursor: string | null): Promise<PullPage>;
  listRepoPulls(repo: RepoRef, cursor: string | null): Promise<PullPage>;

  getPull(ref: PullRef): Promise<PullRequest>;
  listReviews(ref: PullRef): Promise<Reviews>;
  /** Oldest first, without the description and without unsent comments. */
  listThread(ref: PullRef): Promise<ThreadItem[]>;
  getMergeRules(pull: PullRequest): Promise<MergeRules>;

  /** Hosts serve only the newest head's files, so the caller confirms that the head has not moved. */
  listFiles(pull: PullRequest): Promise<FileDiff[]>;
  /** The commit that the old side of the diff comes from. */
  getMergeBase(pull: PullRequest): Promise<string>;
  readFile(repo: RepoRef, path: string, commit: string): Promise<Uint8Array>;
  compareSince(pull: PullRequest, commit: string): Promise<Comparison>;

  listChecks(repo: RepoRef, commit: string): Promise<CheckList>;
  listAnnotations(repo: RepoRef, check: Check): Promise<Annotation[]>;
  /** Re-runs the failed jobs of every run that these checks belong to. Needs `can.rerunJobs`. */
  rerunFailed(repo: RepoRef, checks: Check[]): Promise<void>;

  /** The address to load an image from when it is the host's own, or null when it is a third party's. */
  ownImageUrl(url: string): string | null;
  /** A short-lived address for a private attachment of this pull request, or null. Never store it. */
  signImageUrl(ref: PullRef, url: string): Promise<string | null>;

  comment(ref: PullRef, body: string): Promise<void>;
  /** Needs `can.commentOnLines`, as `reply` does. */
  commentOnLine(pull: PullRequest, comment: NewLineComment): Promise<void>;
  reply(ref: PullRef, threadId: string, body: string): Promise<void>;
  /** With `unsent`, submits that review along with this one, and keeps its text. */
  review(pull: PullRequest, review: NewReview, unsent: Reviews['unsent']): Promise<void>;
  /** Rejects with `headMoved` after a push. `branchKept`: merged, but the branch could not be deleted. */
  merge(pull: PullRequest, choice: MergeChoice): Promise<{ branchKept: boolean }>;
  /** Resolves once the host shows the new head. */
  updateBranch(pull: PullRequest): Promise<void>;
  setState(ref: PullRef, state: 'open' | 'closed'): Promise<void>;
}

/** What is known about a kind of host before any request. */
export interface HostDriver {
  /** The only recipient of the host's token. */
  apiBase(baseUrl: string): string;
  tokenPage(baseUrl: string): string;
  scopes: string[];
  /** How many reads may be under way at once. */
  concurrency: number;
  createClient(parts: ClientParts): HostClient;
}
