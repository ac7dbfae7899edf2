import { useLocalSearchParams } from 'expo-router';
import { LinkScreen } from '@/components/links/link-screen';
import { parseLinkSegments } from '@/lib/links/outside';

export default function LinkRoute() {
  const { link = [] } = useLocalSearchParams();
  return <LinkScreen link={parseLinkSegments([link].flat())} />;
}
