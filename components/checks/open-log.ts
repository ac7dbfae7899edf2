import { router } from 'expo-router';
import type { Check } from '@/lib/model/check';
import { refOf } from '@/lib/model/pull';
import type { PullHead } from '@/lib/queries/log-reads';

export const openLog = (pull: PullHead, check: Check): void =>
  router.navigate({
    pathname: '/log',
    params: { ...refOf(pull), headSha: pull.headSha, checkId: check.id },
  });
