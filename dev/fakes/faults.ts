export interface LoggedRequest {
  method: string;
  /** With its query, and without the API's prefix. */
  path: string;
  url: string;
  headers: Record<string, string>;
  /** The JSON that was sent. */
  body: unknown;
  /** Null until it is answered, and for a dropped connection. */
  status: number | null;
  /** How much of an `oversized` reply has been taken. */
  bytesSent: number;
}

interface RateLimit {
  kind: 'rateLimit';
  status?: 403 | 429;
  /** The default is every quota. */
  quota?: 'core' | 'search';
  secondary?: boolean;
  /** Epoch milliseconds. The default is in half an hour. */
  resetAt?: number;
}

/** Faults that each kind of host words in its own way. */
export type RefusalFault =
  | RateLimit
  | { kind: 'unauthorized' | 'sso' }
  | { kind: 'missingScope'; scope?: string }
  | { kind: 'mergeRefusal'; message: string }
  | { kind: 'status'; status: number; message?: string };

/** Faults that let the request take effect and then spoil its reply. */
export type ReplyFault =
  | { kind: 'dropAfterWrite' | 'cutOff' | 'ssoPartial' }
  /** Edits a successful JSON reply in place, or returns another. */
  | { kind: 'rewrite'; edit(json: unknown): unknown };

export type Fault =
  | RefusalFault
  | ReplyFault
  | { kind: 'slow'; ms: number }
  /** `hang` answers once the fault is undone. `drop` closes the connection before anything is written. */
  | { kind: 'hang' | 'drop' | 'notJson' }
  /** Endless, or with `declared` of a stated length that is past every limit. */
  | { kind: 'oversized'; declared?: boolean };

export interface FaultScope {
  /** Tested against a line such as `POST /repos/harbor/dispatch/issues/1/comments?page=1`. */
  match?: string | RegExp;
  times?: number;
}

interface Rule extends Required<FaultScope> {
  fault: Fault;
  undone: Promise<void>;
  undo(): void;
}

export const quotaOf = (path: string) => (/\/search\b/.test(path) ? 'search' : 'core');

export const resetOf = ({ resetAt = Date.now() + 30 * 60_000 }: RateLimit) => ({
  epochSeconds: Math.ceil(resetAt / 1000),
  secondsLeft: Math.ceil((resetAt - Date.now()) / 1000),
});

function applies({ fault, match, times }: Rule, { method, path }: LoggedRequest): boolean {
  if (fault.kind === 'mergeRefusal' && !path.endsWith('/merge')) return false;
  if (fault.kind === 'rateLimit' && fault.quota && fault.quota !== quotaOf(path)) return false;
  const line = `${method} ${path}`;
  return times > 0 && (typeof match === 'string' ? line.includes(match) : line.search(match) >= 0);
}

export class Faults {
  private readonly rules = new Set<Rule>();

  add(fault: Fault, { match = '', times = Infinity }: FaultScope = {}): () => void {
    let release = () => {};
    const undone = new Promise<void>((resolve) => (release = resolve));
    const undo = () => {
      this.rules.delete(rule);
      release();
    };
    const rule = { fault, match, times, undone, undo };
    this.rules.add(rule);
    return undo;
  }

  clear(): void {
    for (const { undo } of this.rules) undo();
  }

  /** The rules that strike this request, oldest first. Each uses up one of its times. */
  take(request: LoggedRequest): Rule[] {
    const struck = [...this.rules].filter((rule) => applies(rule, request));
    for (const rule of struck) rule.times--;
    return struck;
  }
}
