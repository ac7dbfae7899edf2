import { useLocalSearchParams } from 'expo-router';
import * as z from 'zod';
import { HostScreen } from '@/components/hosts/host-screen';
import { HOST_KINDS } from '@/lib/model/host';

const paramsSchema = z
  .object({ id: z.string(), kind: z.enum(HOST_KINDS), baseUrl: z.string() })
  .partial()
  .catch({});

export default function HostRoute() {
  return <HostScreen {...paramsSchema.parse(useLocalSearchParams())} />;
}
