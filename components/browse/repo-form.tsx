import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipChoice } from '@/components/ui/chip-choice';
import { Field } from '@/components/ui/field';
import { IconButton } from '@/components/ui/icon-button';
import { VERBATIM } from '@/components/ui/input';
import { OTHER_HOST, type RepoFormState } from './use-repo-form';

export function RepoForm({ form }: { form: RepoFormState }) {
  const { t } = useTranslation();
  const { problem } = form;
  const isOther = form.hostId === OTHER_HOST;
  const isAddressAtFault = isOther && problem === 'noServer';
  return (
    <View className="gap-2 pb-3">
      <ChipChoice
        label={t('browse.host')}
        options={[
          ...form.hosts.map(({ id, displayName }) => ({ value: id, label: displayName })),
          { value: OTHER_HOST, label: t('browse.otherHost') },
        ]}
        value={form.hostId}
        onChange={(hostId) => form.change({ hostId })}
      />
      <View className="gap-3 px-4">
        {isOther && (
          <Field
            {...VERBATIM}
            inputMode="url"
            label={t('browse.address')}
            placeholder="git.example.org"
            value={form.address}
            onChangeText={(address) => form.change({ address })}
            error={isAddressAtFault ? t('browse.noServer') : null}
          />
        )}
        <Field
          {...VERBATIM}
          inputMode="url"
          enterKeyHint="go"
          label={t('browse.repo')}
          placeholder={t('browse.repoHint')}
          value={form.typed}
          onChangeText={(typed) => form.change({ typed })}
          onSubmitEditing={form.submit}
          error={problem && !isAddressAtFault ? t(`browse.${problem}`) : null}
          end={
            <IconButton
              icon={ArrowRight}
              color="accent"
              label={t('browse.show')}
              isBusy={form.isBusy}
              onPress={form.submit}
            />
          }
        />
      </View>
    </View>
  );
}
