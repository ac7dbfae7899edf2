import { changesBetween, type Change } from './changes';
import { commitsBetween, mergeBaseOf, type Commit } from './git';
import {
  isVerdict,
  type Comment,
  type Happening,
  type LineComment,
  type LineCommentSpec,
  type Login,
  type PullEvent,
  type Review,
  type ReviewRequest,
  type Stamp,
} from './records';
import type { FakeRepo } from './repo';

/** The side of a pull request that people write: comments and reviews on a range of commits. */
export class Discussion {
  readonly comments: Comment[] = [];
  readonly reviews: Review[] = [];
  readonly lineComments: LineComment[] = [];
  readonly requests: ReviewRequest[] = [];
  readonly events: PullEvent[] = [];
  updatedAt = 0;

  constructor(
    readonly repo: FakeRepo,
    readonly author: Login,
    /** The main branch as it was at the last push, or just before the merge. */
    public base: Commit,
    public head: Commit,
  ) {}

  get headSha(): string {
    return this.head.sha;
  }

  get mergeBase(): Commit {
    return mergeBaseOf(this.base, this.head);
  }

  get commits(): Commit[] {
    return commitsBetween(this.base, this.head);
  }

  get changes(): Change[] {
    return changesBetween(this.mergeBase, this.head);
  }

  /** One file's diff as it was when this commit was the head. */
  changeAt(sha: string, path: string): Change | undefined {
    const commit = this.repo.resolve(sha) ?? this.head;
    return changesBetween(mergeBaseOf(this.base, commit), commit).find((change) => change.path === path);
  }

  protected stamp(author: Login): Stamp {
    const stamp = this.repo.forge.stamp(author);
    this.updatedAt = stamp.at;
    return stamp;
  }

  protected record(author: Login, happening: Happening): void {
    this.events.push({ ...this.stamp(author), ...happening });
  }

  comment(author: Login, body: string): Comment {
    const comment = { ...this.stamp(author), body };
    this.comments.push(comment);
    return comment;
  }

  /** Asks a login, or a team as `org/team`. */
  request(reviewer: string): void {
    this.requests.push({ ...this.stamp(this.author), reviewer });
  }

  review(
    author: Login,
    state: Review['state'],
    body = '',
    comments: LineCommentSpec[] = [],
    commitId = this.headSha,
  ): Review {
    const review = { ...this.stamp(author), state, body, commitId, dismissed: false };
    this.reviews.push(review);
    for (const spec of comments) this.addToReview(review, spec);
    return review;
  }

  addToReview(
    review: Review,
    { path, line, side = 'new', start = null, body }: LineCommentSpec,
  ): LineComment {
    const { author, commitId } = review;
    const place = { path, line, side, start, commitId, change: this.changeAt(commitId, path) };
    const comment = { ...this.stamp(author), ...place, body, review, replyTo: null };
    this.lineComments.push(comment);
    return comment;
  }

  /** As on the hosts, a lone comment gets a review of its own with no text. */
  lineComment(author: Login, spec: LineCommentSpec, commitId = this.headSha): LineComment {
    return this.addToReview(this.review(author, 'commented', '', [], commitId), spec);
  }

  reply(to: LineComment, author: Login, body: string): LineComment {
    return Object.assign(this.lineComment(author, { ...to, body }, to.commitId), {
      replyTo: to.replyTo ?? to,
    });
  }

  commentsOf(review: Review): LineComment[] {
    return this.lineComments.filter((comment) => comment.review === review);
  }

  pendingReviewOf(login: Login): Review | undefined {
    return this.reviews.find(({ author, state }) => author === login && state === 'pending');
  }

  submit(review: Review, state: Review['state'], body: string): Review {
    return Object.assign(review, { state, body, at: this.stamp(review.author).at });
  }

  dismiss(review: Review): void {
    review.dismissed = true;
    this.record(this.author, { type: 'dismissed', review });
  }

  /** A pending review is seen by its author alone. */
  reviewsSeenBy(login: Login): Review[] {
    return this.reviews.filter(({ author, state }) => state !== 'pending' || author === login);
  }

  /** Each reviewer's latest approval or change request, unless it was dismissed. */
  get standingVerdicts(): Review[] {
    const latest = new Map(this.reviews.filter(isVerdict).map((review) => [review.author, review]));
    return [...latest.values()].filter(({ dismissed }) => !dismissed);
  }

  /** Any review answers on GitHub. On the Gitea family a comment does so only alone, and not for a team. */
  private answers(review: Review, { reviewer, at }: ReviewRequest): boolean {
    const { forge } = this.repo;
    if (review.state === 'pending' || review.at < at || !forge.speaksFor(reviewer, review.author))
      return false;
    if (forge.kind === 'github' || isVerdict(review)) return true;
    return reviewer === review.author && this.commentsOf(review).length === 0;
  }

  get openRequests(): ReviewRequest[] {
    const latest = new Map(this.requests.map((request) => [request.reviewer, request]));
    return [...latest.values()].filter(
      (request) => !this.reviews.some((review) => this.answers(review, request)),
    );
  }

  awaits(login: Login): boolean {
    return this.openRequests.some(({ reviewer }) => this.repo.forge.speaksFor(reviewer, login));
  }
}
