import { Redirect, useLocalSearchParams } from 'expo-router';
import * as z from 'zod';
import { LogScreen } from '@/components/log/log-screen';
import { pullRefSchema } from '@/lib/model/pull';

const paramsSchema = pullRefSchema.extend({
  number: z.coerce.number().int().positive(),
  headSha: z.string().regex(/^[\da-f]+$/i),
  checkId: z.string(),
});

export default function LogRoute() {
  const { data } = paramsSchema.safeParse(useLocalSearchParams());
  if (!data) return <Redirect href="/" />;
  const { checkId, ...pull } = data;
  return <LogScreen pull={pull} checkId={checkId} />;
}
