import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { ChoiceRow, Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Segmented } from '@/components/ui/segmented';
import { Sheet } from '@/components/ui/sheet';
import { LANGUAGE_NAMES, LANGUAGES } from '@/lib/i18n/languages';
import { languageSetting, THEMES, themeSetting } from '@/lib/storage/settings';

export function AppearanceSection() {
  const { t } = useTranslation();
  const [isChoosing, setChoosing] = useState(false);
  const language = languageSetting.useValue();
  const names = { system: t('settings.themes.system'), ...LANGUAGE_NAMES };

  return (
    <Section title={t('settings.appearance')}>
      <Segmented
        label={t('settings.theme')}
        options={THEMES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={themeSetting.useValue()}
        onChange={themeSetting.set}
      />
      <Card>
        <Row
          icon={Languages}
          label={t('settings.language')}
          detail={names[language]}
          end={<Icon icon={ChevronRight} color="muted" />}
          onPress={() => setChoosing(true)}
        />
      </Card>
      {isChoosing && (
        <Sheet layout="menu" title={t('settings.language')} onClose={() => setChoosing(false)}>
          <View role="radiogroup" aria-label={t('settings.language')}>
            {(['system', ...LANGUAGES] as const).map((value) => (
              <ChoiceRow
                key={value}
                label={names[value]}
                isChosen={value === language}
                onPress={() => {
                  void languageSetting.set(value);
                  setChoosing(false);
                }}
              />
            ))}
          </View>
        </Sheet>
      )}
    </Section>
  );
}
