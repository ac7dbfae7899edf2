import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';
import { LANGUAGES } from '@/lib/i18n/languages';
import { setLanguage } from '@/lib/i18n/set-language';
import { languageSetting } from '@/lib/storage/settings';

/** Applies the chosen language, or the first of the phone's languages that the app speaks. */
export function useLanguage(): void {
  const chosen = languageSetting.useValue();
  const [preferred = 'en'] = useLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((code) => code === languageCode),
  );
  const language = chosen === 'system' ? preferred : chosen;
  useLayoutEffect(() => setLanguage(language), [language]);
}
