import type { LinePoint } from '../../../lib/model/diff';
import type { Verdict } from '../../../lib/model/review';
import type { Change } from './changes';
import type { Commit } from './git';

/** Null is a deleted account. */
export type Login = string | null;

export interface Stamp {
  id: number;
  author: Login;
  /** Epoch milliseconds. */
  at: number;
}

export interface Comment extends Stamp {
  body: string;
}

export interface Review extends Comment {
  state: Verdict | 'pending';
  commitId: string;
  dismissed: boolean;
}

export interface LineCommentSpec {
  path: string;
  /** Null comments on the whole file. */
  line: number | null;
  side?: LinePoint['side'];
  start?: LinePoint | null;
  body: string;
}

export interface LineComment extends Stamp, Required<LineCommentSpec> {
  commitId: string;
  /** The file's diff when the comment was written. */
  change?: Change;
  review: Review;
  replyTo: LineComment | null;
}

export interface ReviewRequest extends Stamp {
  /** A login, or a team as `org/team`. */
  reviewer: string;
}

export type Happening =
  | { type: 'pushed'; commits: Commit[] }
  | { type: 'forcePushed'; from: Commit; to: Commit }
  | { type: 'dismissed'; review: Review }
  | { type: 'labeled'; label: string }
  | { type: 'renamed'; from: string; to: string }
  | { type: 'closed' | 'reopened' | 'merged' | 'branchDeleted' };

export type PullEvent = Stamp & Happening;

export const isTeam = (reviewer: string): boolean => reviewer.includes('/');

export const isVerdict = ({ state }: Pick<Review, 'state'>): boolean =>
  state === 'approved' || state === 'changes_requested';
