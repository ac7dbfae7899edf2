import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { isSafeForSecret } from '@/lib/hosts/base-url';
import { checkHostForm, type HostForm, type HostFormErrors } from '@/lib/hosts/host-form';
import { GITHUB } from '@/lib/model/guest';
import type { Host, HostKind } from '@/lib/model/host';
import { saveHost, testHost } from '@/lib/queries/host-admin';
import { useRuntime } from '@/lib/queries/runtime';

const PRESET_ADDRESSES: Record<HostKind, string> = { github: GITHUB.baseUrl, gitea: '' };

type Action = 'test' | 'save';
export type HostFormState = ReturnType<typeof useHostForm>;

function startingForm(from: Partial<Host>): HostForm {
  const { kind = 'github', displayName = '', defaultMergeMethod = 'merge', hasToken = false } = from;
  const baseUrl = from.baseUrl ?? PRESET_ADDRESSES[kind];
  return { kind, baseUrl, displayName, defaultMergeMethod, token: '', keepsToken: hasToken };
}

export function useHostForm(saved: Host | undefined, preset: Partial<Host>) {
  const runtime = useRuntime();
  const [initial] = useState(() => startingForm(saved ?? preset));
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<HostFormErrors>({});
  const [acceptedPlainUrl, setAcceptedPlainUrl] = useState(saved?.hasToken ? saved.baseUrl : null);
  const [unconfirmed, setUnconfirmed] = useState<{ action: Action; form: HostForm } | null>(null);

  const test = useMutation({ mutationFn: (form: HostForm) => testHost(runtime, form, saved) });
  const save = useMutation({ mutationFn: (form: HostForm) => saveHost(runtime, form, saved, test.data) });
  const run = (action: Action, form: HostForm) => ({ test, save })[action].mutate(form);

  function change(changes: Partial<HostForm>) {
    setValues({ ...values, ...changes });
    setErrors({});
    if (!('displayName' in changes || 'defaultMergeMethod' in changes)) test.reset();
  }

  return {
    values,
    errors,
    test,
    save,
    change,
    hasTypedText: (['token', 'displayName', 'baseUrl'] as const).some(
      (field) => values[field] !== initial[field] && values[field] !== PRESET_ADDRESSES[values.kind],
    ),
    changeKind(kind: HostKind) {
      const isPreset = values.baseUrl === PRESET_ADDRESSES[values.kind];
      change({ kind, baseUrl: isPreset ? PRESET_ADDRESSES[kind] : values.baseUrl });
    },
    /** The clean address and kind, or null after showing what is wrong with them. */
    checkAddress() {
      const result = checkHostForm({ ...values, token: '', keepsToken: false }, initial);
      if ('form' in result) return result.form;
      setErrors(result.errors);
      return null;
    },
    submit(action: Action) {
      const result = checkHostForm(values, initial);
      if ('errors' in result) return setErrors(result.errors);
      const { form } = result;
      const isExposed = form.token && !isSafeForSecret(form.baseUrl);
      if (isExposed && form.baseUrl !== acceptedPlainUrl) setUnconfirmed({ action, form });
      else run(action, form);
    },
    /** Set while the user is being asked whether a token may cross the internet unencrypted. */
    plainHttpQuestion: unconfirmed && {
      baseUrl: unconfirmed.form.baseUrl,
      decline: () => setUnconfirmed(null),
      accept() {
        setAcceptedPlainUrl(unconfirmed.form.baseUrl);
        setUnconfirmed(null);
        run(unconfirmed.action, unconfirmed.form);
      },
    },
  };
}
