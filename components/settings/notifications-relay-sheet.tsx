import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { VERBATIM } from '@/components/ui/input';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { isSafeForSecret } from '@/lib/hosts/base-url';
import { parseServiceAddress } from '@/lib/links/service-address';
import { useSaveRelay } from '@/lib/queries/push';

interface Props {
  savedUrl: string;
  onSaved(): void;
  onClose(): void;
}

export function RelaySheet({ savedUrl, onSaved, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(savedUrl);
  const [error, setError] = useState<string | null>(null);
  const save = useSaveRelay();

  async function submit() {
    if (save.isPending) return;
    const { url, key } = parseServiceAddress(typed) ?? {};
    if (!url) return setError(t('push.badAddress'));
    if (!isSafeForSecret(url)) return setError(t('push.needsHttps'));
    if (!key) return url === savedUrl ? onClose() : setError(t('push.needsKey'));
    try {
      const { hasLeftOld } = await save.mutateAsync({ url, key });
      if (!hasLeftOld) showToast(t('push.oldRelayNotTold'));
      onSaved();
      onClose();
    } catch {
      setError(t('push.notSaved'));
    }
  }

  const footer = <Button tone="primary" label={t('common.save')} isBusy={save.isPending} onPress={submit} />;
  return (
    <Sheet title={t('push.relay')} onClose={onClose} footer={footer}>
      <Field
        {...VERBATIM}
        inputMode="url"
        label={t('push.address')}
        placeholder="https://relay.example#KEY"
        hint={t('push.addressHint')}
        error={error}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setError(null);
        }}
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}
