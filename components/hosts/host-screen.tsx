import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { DeviceRefusal } from '@/components/ui/failure';
import { Page, Screen } from '@/components/ui/screen';
import { goBack, TitleBar } from '@/components/ui/title-bar';
import type { Host } from '@/lib/model/host';
import { deleteHost } from '@/lib/queries/host-admin';
import { useRuntime } from '@/lib/queries/runtime';
import { hostById, hosts } from '@/lib/storage/hosts';
import { DiscardGuard } from './discard-guard';
import { HostFields } from './host-fields';
import { TestResult } from './test-result';
import { useHostForm } from './use-host-form';

/** Edits the host with this id. A guest's id, or a kind and an address, fill in the form for a new one. */
export function HostScreen({ id = '', ...preset }: Partial<Pick<Host, 'id' | 'kind' | 'baseUrl'>>) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [saved] = useState(() => hosts.get(id));
  const form = useHostForm(saved, hostById(id) ?? preset);
  const [isDeleting, setDeleting] = useState(false);
  const deletion = useMutation({ mutationFn: () => deleteHost(runtime, id) });

  const isDone = form.save.isSuccess || deletion.isSuccess;
  useEffect(() => {
    if (isDone) goBack();
  }, [isDone]);

  function test() {
    Keyboard.dismiss();
    form.submit('test');
  }

  return (
    <Screen>
      <TitleBar title={t(saved ? 'common.editHost' : 'hosts.add')}>
        <Button
          tone="link"
          isInBar
          label={t('common.save')}
          isBusy={form.save.isPending || isDone}
          onPress={() => form.submit('save')}
        />
      </TitleBar>
      <Page className="gap-4" showsEnd={form.test.isSuccess || form.test.isError}>
        {form.save.isError && <DeviceRefusal />}
        <HostFields form={form} />
        <Button label={t('common.test')} isBusy={form.test.isPending} onPress={test} className="mt-1" />
        <TestResult identity={form.test.data} error={form.test.error} />
        {saved && (
          <Button
            tone="caution"
            label={t('hosts.delete')}
            onPress={() => setDeleting(true)}
            className="mt-auto"
          />
        )}
      </Page>

      <DiscardGuard hasChanges={form.hasTypedText && !isDone} />
      {form.plainHttpQuestion && (
        <ConfirmSheet
          title={t('hosts.plainHttp')}
          detail={t('hosts.plainHttpDetail', { address: form.plainHttpQuestion.baseUrl })}
          confirmLabel={t('hosts.plainHttpConfirm')}
          onConfirm={form.plainHttpQuestion.accept}
          onClose={form.plainHttpQuestion.decline}
        />
      )}
      {saved && isDeleting && !isDone && (
        <ConfirmSheet
          title={t('hosts.deleteTitle', { host: saved.displayName })}
          detail={t('hosts.deleteDetail')}
          confirmLabel={t('hosts.delete')}
          isBusy={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onClose={() => setDeleting(false)}
        >
          {deletion.isError && <DeviceRefusal />}
        </ConfirmSheet>
      )}
    </Screen>
  );
}
