/** Every way in which a call to a host can fail. A failure never holds a secret. */
export type Failure =
  /** `elsewhere` marks an address outside the base, such as a log store, which says nothing of the host. */
  | { kind: 'unreachable'; timedOut?: true; elsewhere?: true }
  | { kind: 'certificate'; elsewhere?: true }
  /** The host forwards to another origin, which gets no token. */
  | { kind: 'moved'; origin: string }
  | { kind: 'unauthorized' }
  /** The host was saved with a token that the keychain no longer has. */
  | { kind: 'tokenLost' }
  /** `quota` is null when the limit covers every request to the host. `resetAt` is in epoch milliseconds. */
  | { kind: 'rateLimited'; resetAt: number; quota: string | null }
  | { kind: 'missingScope'; scopes: string[] }
  | { kind: 'singleSignOn'; url: string | null }
  /** Any other error status. `message` is the server's own wording, and may be empty. */
  | { kind: 'refused'; status: number; message: string }
  /** The pull request has a newer head than the one that the call was made for. */
  | { kind: 'headMoved'; message: string }
  | { kind: 'tooLarge' }
  | { kind: 'badReply' }
  | { kind: 'cancelled' };

export class HostError extends Error {
  constructor(readonly failure: Failure) {
    super('message' in failure && failure.message ? failure.message : failure.kind);
    this.name = 'HostError';
  }
}

/** Anything else that is thrown while a reply is being mapped means that it had an unexpected shape. */
export const failureOf = (error: unknown): Failure =>
  error instanceof HostError ? error.failure : { kind: 'badReply' };

export function isRefusal(error: unknown, ...statuses: number[]): boolean {
  const failure = failureOf(error);
  return failure.kind === 'refused' && statuses.includes(failure.status);
}
