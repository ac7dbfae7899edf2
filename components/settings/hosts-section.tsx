import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import Server from 'lucide-react-native/icons/server';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { describeFailure } from '@/lib/i18n/describe-failure';
import type { Host } from '@/lib/model/host';
import { useOutage } from '@/lib/queries/host-state';
import { useHosts } from '@/lib/storage/hosts';

function HostRow({ host }: { host: Host }) {
  const { t } = useTranslation();
  const outage = useOutage(host.id);
  const account = host.hasToken ? host.login : t('settings.readOnly');
  const facts = [account, host.baseUrl.replace('https://', ''), outage && describeFailure(outage).title];
  return (
    <View className="border-b border-line">
      <Row
        icon={Server}
        label={host.displayName}
        detail={facts.filter(Boolean).join(' · ')}
        end={<Icon icon={ChevronRight} color="muted" />}
        onPress={() => router.push({ pathname: '/host', params: { id: host.id } })}
      />
    </View>
  );
}

export function HostsSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.hosts')}>
      <Card>
        {useHosts().map((host) => (
          <HostRow key={host.id} host={host} />
        ))}
        <Row icon={Plus} label={t('hosts.add')} onPress={() => router.push('/host')} />
      </Card>
    </Section>
  );
}
