import { Image } from 'expo-image';
import { router } from 'expo-router';
import GitMerge from 'lucide-react-native/icons/git-merge';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Page, Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';

const POINTS = [
  { name: 'review', icon: GitMerge },
  { name: 'logs', icon: LocateFixed },
  { name: 'privacy', icon: ShieldCheck },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Page className="gap-2.5">
        <View className="grow justify-center gap-3 px-2 pb-16 pt-6">
          <Image
            source={require('@/assets/mark.svg')}
            accessibilityLabel="Pullfinch"
            style={{ width: 80, height: 80 }}
          />
          <Text role="heading" size="title" maxFontSizeMultiplier={BAR_TEXT_SCALE} className="mt-2">
            {t('inbox.welcome.title')}
          </Text>
          <Text size="row" face="regular" color="muted" className="mb-3">
            {t('inbox.welcome.detail')}
          </Text>
          {POINTS.map(({ name, icon }) => (
            <View key={name} className="flex-row items-center gap-3.5 py-0.5">
              <View className="h-10 w-10 items-center justify-center rounded-control bg-accent-soft">
                <Icon icon={icon} color="accent" />
              </View>
              <View className="flex-1">
                <Text face="semibold">{t(`inbox.welcome.${name}`)}</Text>
                <Text color="muted">{t(`inbox.welcome.${name}Detail`)}</Text>
              </View>
            </View>
          ))}
        </View>
        <Button tone="primary" label={t('hosts.add')} onPress={() => router.push('/host')} />
        <Button label={t('inbox.welcome.browse')} onPress={() => router.navigate('/browse')} />
      </Page>
    </Screen>
  );
}
