import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row, SwitchRow } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { usePush } from '@/lib/queries/push';
import { RelaySheet } from './notifications-relay-sheet';
import { describeRegistration, PermissionNotice, ProblemNotice } from './notifications-status';

export function NotificationsSection() {
  const { t } = useTranslation();
  const { settings, isBusy, isBlocked, setEnabled, retry } = usePush();
  const [sheetPurpose, setSheetPurpose] = useState<'edit' | 'turnOn' | null>(null);
  const edit = () => setSheetPurpose('edit');

  return (
    <Section title={t('push.title')}>
      <Card>
        <View className="border-b border-line">
          <SwitchRow
            label={t('push.toggle')}
            detail={describeRegistration(t, settings, isBusy)}
            value={settings.enabled}
            onChange={(enabled) => (settings.relayUrl ? setEnabled(enabled) : setSheetPurpose('turnOn'))}
          />
        </View>
        <Row
          label={t('push.address')}
          detail={settings.relayUrl || t('push.notSet')}
          end={<Icon icon={ChevronRight} color="muted" size={18} />}
          onPress={edit}
        />
      </Card>
      {isBlocked && <PermissionNotice />}
      {!isBusy && <ProblemNotice settings={settings} onRetry={retry} onEdit={edit} />}
      <Text size="detail" color="muted">
        {t('push.about')}
      </Text>
      {sheetPurpose && (
        <RelaySheet
          savedUrl={settings.relayUrl}
          onSaved={sheetPurpose === 'turnOn' ? () => setEnabled(true) : retry}
          onClose={() => setSheetPurpose(null)}
        />
      )}
    </Section>
  );
}
