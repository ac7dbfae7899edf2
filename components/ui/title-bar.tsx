import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';
import { IconButton } from './icon-button';
import { Text } from './text';

interface Props {
  title: string;
  subtitle?: string;
  /** Controls at the end of the bar. */
  children?: ReactNode;
}

export const goBack = (): void => (router.canGoBack() ? router.back() : router.replace('/'));

export function TitleBar({ title, subtitle, children }: Props) {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-1.5">
      <IconButton icon={ChevronLeft} color="accent" label={t('common.back')} onPress={goBack} />
      <View className="flex-1">
        <Text
          role="heading"
          face="semibold"
          numberOfLines={subtitle ? 1 : 2}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text size="detail" color="muted" numberOfLines={1} maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

/** The title of a tab, which has no way back. */
export function LargeTitle({ title, children }: Omit<Props, 'subtitle'>) {
  return (
    <View className="min-h-14 w-full max-w-prose flex-row items-center self-center pl-4 pr-1.5">
      <Text role="heading" size="title" maxFontSizeMultiplier={BAR_TEXT_SCALE} className="flex-1">
        {title}
      </Text>
      {children}
    </View>
  );
}
