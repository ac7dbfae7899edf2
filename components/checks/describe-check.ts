import type { TFunction } from 'i18next';
import { hasFailed, isRunning, type Check, type CiState } from '@/lib/model/check';

const twoDigits = (amount: number) => `${amount}`.padStart(2, '0');

function secondsOf({ status, seconds, startedAt }: Check, now: number): number | null {
  if (status !== 'in_progress') return seconds;
  return startedAt ? Math.max(0, (now - Date.parse(startedAt)) / 1000) : null;
}

/** Such as "3m 05s". A running check's is counted up to `now`. */
export function durationOf(check: Check, now: number, t: TFunction): string | null {
  const total = secondsOf(check, now);
  if (total === null || check.conclusion === 'skipped') return null;
  const [hours, minutes, seconds] = [
    Math.floor(total / 3600),
    Math.floor(total / 60) % 60,
    Math.floor(total) % 60,
  ];
  if (hours > 0) return t('checks.duration.hours', { hours, minutes: twoDigits(minutes) });
  if (minutes > 0) return t('checks.duration.minutes', { minutes, seconds: twoDigits(seconds) });
  return t('checks.duration.seconds', { seconds });
}

/** Gitea ends a job's name with the event that started it, which on a pull request goes without saying. */
export const nameOf = ({ name }: Check): string => name.replace(/ \(pull_request\)$/, '');

export const stateOf = ({ status, conclusion }: Check, t: TFunction): string =>
  t(`checks.state.${status === 'completed' ? (conclusion ?? 'success') : status}`);

export function dotOf(check: Check): CiState {
  if (hasFailed(check)) return 'failure';
  if (isRunning(check)) return 'pending';
  return check.conclusion === 'skipped' ? 'none' : 'success';
}

export const joinFacts = (...facts: (string | null | false)[]): string => facts.filter(Boolean).join(' · ');
