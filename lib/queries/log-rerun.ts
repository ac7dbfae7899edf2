import { useMutation } from '@tanstack/react-query';
import type { Check } from '../model/check';
import { keys } from './keys';
import type { PullHead } from './log-reads';
import { useRuntime } from './runtime';

/** GitHub lists the new jobs only some seconds after it has accepted them. */
const LISTED_AFTER_MS = 5000;

/** A host refuses to re-run a run that is under way, so a repeated call starts nothing twice. */
export function useRerunFailed(pull: PullHead) {
  const { connections, queryClient } = useRuntime();
  const refresh = () => queryClient.invalidateQueries({ queryKey: keys.checks(pull) });
  return useMutation({
    mutationFn: (checks: Check[]) => connections.of(pull.hostId).client().rerunFailed(pull, checks),
    onSuccess: () => void setTimeout(refresh, LISTED_AFTER_MS),
    onSettled: refresh,
  });
}
