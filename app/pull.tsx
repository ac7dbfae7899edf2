import { useLocalSearchParams } from 'expo-router';
import { PullScreen } from '@/components/pull/pull-screen';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { pullKey, pullRefSchema } from '@/lib/model/pull';

export default function PullRoute() {
  const params = useLocalSearchParams();
  const { data: ref } = pullRefSchema.safeParse({ ...params, number: Number(params.number) });
  return ref ? (
    <PullScreen key={pullKey(ref)} pullRef={ref} isReadOnly={'readOnly' in params} />
  ) : (
    <NotFoundScreen />
  );
}
