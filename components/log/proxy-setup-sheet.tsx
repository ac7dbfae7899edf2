import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

const STEPS = [
  {
    text: 'log.setup.helper',
    example: [
      'export LOG_HELPER_SECRET=SECRET',
      'export DATABASE_URL=sqlite:/path/to/forgejo.db',
      'export LOG_DIRECTORY=/path/to/actions_log',
      'npm run log-helper',
    ],
  },
  {
    text: 'log.setup.proxy',
    example: [
      'export LOG_HELPER_SECRET=SECRET',
      `export LOG_PROXY_KEYS='[{"name": "me", "key": "KEY", "repositories": ["owner/*"]}]'`,
      'npm run log-proxy',
    ],
  },
  { text: 'log.setup.app', example: ['https://proxy.example#KEY'] },
] as const;

export function ProxySetupSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('log.setup.title')} onClose={onClose}>
      <Text color="muted">{t('log.setup.intro')}</Text>
      {STEPS.map(({ text, example }, index) => (
        <View key={text} className="gap-2">
          <View className="flex-row gap-2">
            <Text face="semibold" color="accent">
              {index + 1}
            </Text>
            <Text className="flex-1">{t(text)}</Text>
          </View>
          <View tabIndex={0} className="rounded-tag bg-sunken p-2.5">
            <Text selectable size="code">
              {example.join('\n')}
            </Text>
          </View>
        </View>
      ))}
      <Text size="detail" color="muted">
        {t('log.setup.more')}
      </Text>
    </Sheet>
  );
}
