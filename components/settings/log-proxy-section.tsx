import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProxySetupSheet } from '@/components/log/proxy-setup-sheet';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useRuntime } from '@/lib/queries/runtime';
import { useHosts } from '@/lib/storage/hosts';
import { LogProxySheet } from './log-proxy-sheet';

export function LogProxySection() {
  const { t } = useTranslation();
  const { connections } = useRuntime();
  const hosts = useHosts().filter(({ id }) => connections.of(id).can.useLogProxy);
  const [editedId, setEditedId] = useState<string | null>(null);
  const [showsSetup, setShowsSetup] = useState(false);
  const edited = hosts.find(({ id }) => id === editedId);
  if (hosts.length === 0) return null;

  return (
    <Section title={t('log.proxy.title')}>
      <Card>
        {hosts.map((host) => (
          <View key={host.id} className="border-b border-line">
            <Row
              label={host.displayName}
              accessibleLabel={t('log.proxy.forHost', { host: host.displayName })}
              detail={host.logProxyUrl ?? t('log.proxy.notSet')}
              end={<Icon icon={ChevronRight} color="muted" size={18} />}
              onPress={() => setEditedId(host.id)}
            />
          </View>
        ))}
        <Row icon={BookOpen} label={t('log.setup.open')} onPress={() => setShowsSetup(true)} />
      </Card>
      <Text size="detail" color="muted">
        {t('log.proxy.about')}
      </Text>
      {edited && <LogProxySheet host={edited} onClose={() => setEditedId(null)} />}
      {showsSetup && <ProxySetupSheet onClose={() => setShowsSetup(false)} />}
    </Section>
  );
}
