import { router } from 'expo-router';
import type { Check } from '@/lib/model/check';
import { refOf } from '@/lib/model/pull';
import { useFetchLog, type PullHead } from '@/lib/queries/log-reads';

export function useOpenLog(pull: PullHead, check: Check): () => void {
  const fetchLog = useFetchLog(pull, check);
  const params = { ...refOf(pull), headSha: pull.headSha, checkId: check.id };
  return () => {
    fetchLog();
    // The request leaves first, so the screen is drawn while the log is on its way.
    setTimeout(() => router.navigate({ pathname: '/log', params }));
  };
}
