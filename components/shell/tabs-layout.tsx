import { Tabs } from 'expo-router/js-tabs';
import Compass from 'lucide-react-native/icons/compass';
import Inbox from 'lucide-react-native/icons/inbox';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { BarButton } from '@/components/ui/bar-button';
import { BottomBar } from '@/components/ui/bottom-bar';
import { useHosts } from '@/lib/storage/hosts';

const TABS = [
  { name: 'index', icon: Inbox, title: 'inbox.title' },
  { name: 'browse', icon: Compass, title: 'browse.title' },
  { name: 'settings', icon: Settings, title: 'settings.title' },
] as const;

function TabBar({ current, onChoose }: { current?: string; onChoose(name: string): void }) {
  const { t } = useTranslation();
  const isWelcome = useHosts().length === 0 && current === 'index';
  if (isWelcome) return null;
  return (
    <BottomBar role="tablist">
      {TABS.map(({ name, icon, title }) => (
        <BarButton
          key={name}
          role="tab"
          aria-selected={name === current}
          isActive={name === current}
          icon={icon}
          label={t(title)}
          onPress={() => onChoose(name)}
        />
      ))}
    </BottomBar>
  );
}

export function TabsLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar current={state.routes[state.index]?.name} onChoose={navigation.navigate} />
      )}
    >
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
