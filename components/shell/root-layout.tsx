import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { OutsideEvents } from '@/components/links/outside-events';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { ToastOutlet } from '@/components/ui/toast';
import { useRuntime } from '@/lib/queries/runtime';
import { useStartup } from '@/lib/queries/startup';
import { FONT_FILES } from '@/lib/theme/font-files';
import { hide as hideSplash } from 'expo-splash-screen';
import { Themed } from './themed';
import { useBackgroundFailures } from './use-background-failures';
import { useLanguage } from './use-language';

function Routes() {
  useBackgroundFailures();
  return (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <OutsideEvents />
      <ToastOutlet />
    </>
  );
}

function StorageFailed({ onRetry }: { onRetry(): void }) {
  const { t } = useTranslation();
  // The router lifts the splash screen only for a route.
  useEffect(() => hideSplash(), []);
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        title={t('common.storage.unreadable')}
        detail={t('common.storage.unreadableDetail')}
      >
        <Button tone="primary" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

export function RootLayout() {
  const { queryClient } = useRuntime();
  const { status, retry } = useStartup();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  useLanguage();
  if (status === 'opening' || !(hasFonts || fontError)) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <Themed>{status === 'ready' ? <Routes /> : <StorageFailed onRetry={retry} />}</Themed>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </QueryClientProvider>
  );
}
