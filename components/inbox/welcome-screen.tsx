import { Image } from 'expo-image';
import { router } from 'expo-router';
import GitMerge from 'lucide-react-native/icons/git-merge';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';

const POINTS = [
  { name: 'review', icon: GitMerge },
  { name: 'logs', icon: LocateFixed },
  { name: 'privacy', icon: ShieldCheck },
] as const;

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen>
      <ScrollView contentContainerClassName="grow">
        <View className="w-full max-w-prose grow justify-center gap-3 self-center px-6 pb-10 pt-6">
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
      </ScrollView>
      <View
        className="w-full max-w-prose gap-2.5 self-center px-4 pt-3"
        style={{ paddingBottom: bottom + 16 }}
      >
        <Button tone="primary" label={t('hosts.add')} onPress={() => router.push('/host')} />
        <Button label={t('inbox.welcome.browse')} onPress={() => router.navigate('/browse')} />
      </View>
    </Screen>
  );
}
