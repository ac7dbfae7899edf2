import { useTranslation } from 'react-i18next';
import { Page, Screen } from '@/components/ui/screen';
import { LargeTitle } from '@/components/ui/title-bar';
import { AppearanceSection } from './appearance-section';
import { DataSection } from './data-section';
import { HostsSection } from './hosts-section';
import { LogProxySection } from './log-proxy-section';
import { NotificationsSection } from './notifications-section';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <LargeTitle title={t('settings.title')} />
      <Page className="gap-6">
        <HostsSection />
        <NotificationsSection />
        <LogProxySection />
        <AppearanceSection />
        <DataSection />
      </Page>
    </Screen>
  );
}
