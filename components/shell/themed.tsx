import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme } from 'nativewind';
import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { Platform, useColorScheme } from 'react-native';
import { themeSetting } from '@/lib/storage/settings';
import { palettes } from '@/lib/theme/colors';
import { ColorsContext } from '@/lib/theme/use-colors';

/** Hands the chosen theme to NativeWind's classes, plain styles, the navigator and the system's bars. */
export function Themed({ children }: { children: ReactNode }) {
  const chosen = themeSetting.useValue();
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;
  const colors = palettes[scheme];

  useLayoutEffect(() => {
    // In a browser NativeWind's "system" stays light.
    colorScheme.set(Platform.OS === 'web' ? scheme : chosen);
    void setBackgroundColorAsync(colors.canvas);
  }, [chosen, scheme, colors]);

  const navigation = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.canvas } };
  }, [scheme, colors]);

  return (
    <ColorsContext value={colors}>
      <ThemeProvider value={navigation}>{children}</ThemeProvider>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
    </ColorsContext>
  );
}
