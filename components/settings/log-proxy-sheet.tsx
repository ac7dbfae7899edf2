import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { VERBATIM } from '@/components/ui/input';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { isSafeForSecret } from '@/lib/hosts/base-url';
import { parseServiceAddress } from '@/lib/links/service-address';
import type { ProxyTest } from '@/lib/logs/proxy';
import type { Host } from '@/lib/model/host';
import { useSaveLogProxy, useTestLogProxy, type ProxyAddress } from '@/lib/queries/log-proxy';

function TestResult({ result }: { result: ProxyTest }) {
  const { t } = useTranslation();
  if ('reason' in result) {
    const key = `log.missing.${result.reason}` as const;
    return <Notice tone="danger" icon={CircleAlert} title={t(key)} detail={t(`${key}Detail`)} />;
  }
  const detail = t('log.proxy.worksDetail', { name: result.keyName });
  return <Notice tone="success" icon={CircleCheck} title={t('log.proxy.works')} detail={detail} />;
}

export function LogProxySheet({ host, onClose }: { host: Host; onClose(): void }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(host.logProxyUrl ?? '');
  const [error, setError] = useState<string | null>(null);
  const test = useTestLogProxy(host.id);
  const save = useSaveLogProxy(host.id);
  const saveAndClose = (address: ProxyAddress | null) => save.mutate(address, { onSuccess: onClose });

  const withAddress = (act: (address: ProxyAddress) => void) => () => {
    const address = parseServiceAddress(typed);
    if (!address) setError(t('log.proxy.badAddress'));
    else if (!isSafeForSecret(address.url)) setError(t('push.needsHttps'));
    else if (!address.key && address.url !== host.logProxyUrl) setError(t('log.proxy.needsKey'));
    else act(address);
  };

  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('common.test')}
        isBusy={test.isPending}
        onPress={withAddress(test.mutate)}
        className="grow"
      />
      <Button
        tone="primary"
        label={t('common.save')}
        isBusy={save.isPending}
        onPress={withAddress(saveAndClose)}
        className="grow"
      />
    </View>
  );
  return (
    <Sheet title={t('log.proxy.forHost', { host: host.displayName })} onClose={onClose} footer={footer}>
      <Field
        {...VERBATIM}
        inputMode="url"
        label={t('log.proxy.address')}
        placeholder="https://proxy.example#KEY"
        hint={t(typed === host.logProxyUrl ? 'log.proxy.keySaved' : 'log.proxy.hint')}
        error={error}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setError(null);
          test.reset();
        }}
        onSubmitEditing={withAddress(test.mutate)}
      />
      {test.data && <TestResult result={test.data} />}
      {save.isError && (
        <Notice
          tone="danger"
          icon={CircleAlert}
          title={t('log.proxy.notSaved')}
          detail={t('log.proxy.notSavedDetail')}
        />
      )}
      {host.logProxyUrl ? (
        <Button tone="caution" label={t('log.proxy.remove')} onPress={() => saveAndClose(null)} />
      ) : null}
    </Sheet>
  );
}
