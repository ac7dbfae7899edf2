import type { NewReview, Reviews } from '../model/review';

/** A part that is undefined stays out of the request, which leaves its wording to the host. */
export function splitCommitMessage(message: string): { title?: string; body?: string } {
  const [title, ...rest] = message.trim().split(/\r?\n/);
  return { title: title?.trim() || undefined, body: rest.join('\n').trim() || undefined };
}

/** Submitting an unsent review replaces its text, so that text has to be sent again. */
export function joinReviewBodies({ body }: NewReview, unsent: Reviews['unsent']): string {
  return [...new Set([unsent?.body, body])].filter(Boolean).join('\n\n');
}
