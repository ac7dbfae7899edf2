import Lock from 'lucide-react-native/icons/lock';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { openInBrowser } from '@/components/ui/failure';
import { Field, FieldLabel } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { VERBATIM } from '@/components/ui/input';
import { Segmented } from '@/components/ui/segmented';
import { drivers } from '@/lib/hosts/drivers';
import { HOST_KINDS, MERGE_METHODS } from '@/lib/model/host';
import type { HostFormState } from './use-host-form';

export function HostFields({ form }: { form: HostFormState }) {
  const { t } = useTranslation();
  const { values, errors, change } = form;

  function openTokenPage() {
    const checked = form.checkAddress();
    if (checked) openInBrowser(drivers[checked.kind].tokenPage(checked.baseUrl));
  }

  const tokenEnd = values.keepsToken ? (
    <IconButton
      icon={X}
      color="muted"
      label={t('hosts.removeToken')}
      onPress={() => change({ keepsToken: false, token: '' })}
    />
  ) : (
    <View className="px-3">
      <Icon icon={Lock} color="muted" size={18} />
    </View>
  );

  return (
    <>
      <Segmented
        label={t('hosts.kind')}
        options={HOST_KINDS.map((value) => ({ value, label: t(`hosts.kinds.${value}`) }))}
        value={values.kind}
        onChange={form.changeKind}
      />
      <Field
        {...VERBATIM}
        inputMode="url"
        label={t('hosts.baseUrl')}
        placeholder="https://git.example.org"
        value={values.baseUrl}
        onChangeText={(baseUrl) => change({ baseUrl })}
        error={errors.baseUrl && t(`hosts.${errors.baseUrl}`)}
      />
      <Field
        {...VERBATIM}
        secureTextEntry
        label={t('hosts.token')}
        placeholder={values.keepsToken ? t('hosts.tokenKept') : undefined}
        value={values.token}
        onChangeText={(token) => change({ token })}
        error={errors.token && t(`hosts.${errors.token}`)}
        hint={t('hosts.tokenHint', { scopes: drivers[values.kind].scopes.join(', ') })}
        action={
          <Button tone="link" role="link" isSmall label={t('hosts.createToken')} onPress={openTokenPage} />
        }
        end={tokenEnd}
      />
      <Field
        autoCorrect={false}
        label={t('hosts.displayName')}
        placeholder={t('hosts.displayNameHint')}
        value={values.displayName}
        onChangeText={(displayName) => change({ displayName })}
      />
      <View className="gap-1.5">
        <FieldLabel>{t('hosts.defaultMethod')}</FieldLabel>
        <Segmented
          label={t('hosts.defaultMethod')}
          options={MERGE_METHODS.map((value) => ({ value, label: t(`merge.methods.${value}`) }))}
          value={values.defaultMergeMethod}
          onChange={(defaultMergeMethod) => change({ defaultMergeMethod })}
        />
      </View>
    </>
  );
}
