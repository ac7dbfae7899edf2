import { useHosts } from '@/lib/storage/hosts';
import { InboxScreen } from './inbox-screen';
import { WelcomeScreen } from './welcome-screen';

export function HomeScreen() {
  const hosts = useHosts();
  return hosts.length > 0 ? <InboxScreen hosts={hosts} /> : <WelcomeScreen />;
}
