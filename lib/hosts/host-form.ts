import { CODEBERG, defaultNameOf, GITHUB } from '../model/guest';
import type { Host } from '../model/host';
import { normalizeBaseUrl } from './base-url';

type Settings = Pick<Host, 'kind' | 'baseUrl' | 'displayName' | 'defaultMergeMethod'>;

/** As typed, or after `checkHostForm` as it is stored. `keepsToken`: an empty `token` means the saved one. */
export type HostForm = Settings & { token: string; keepsToken: boolean };

export interface HostFormErrors {
  baseUrl?: 'addressMissing' | 'addressInvalid';
  token?: 'tokenInvalid' | 'tokenAgain';
}

// Tokens are pasted from mails, terminals and docs, with whatever surrounded them there.
const cleanToken = (typed: string) =>
  typed
    .replace(/[\u200B-\u200F\u2060\uFEFF\r\n"'`“”‘’]/g, '')
    .trim()
    .replace(/^(authorization:\s*)?(bearer|token)\s+/i, '');

/** `initial` is what the form was opened with. */
export function checkHostForm(
  typed: HostForm,
  initial?: Settings,
): { form: HostForm } | { errors: HostFormErrors } {
  // Read again, a sub-path of two steps would be taken for a repository.
  const isUntouched = typed.baseUrl === initial?.baseUrl && typed.kind === initial.kind;
  const baseUrl = isUntouched ? typed.baseUrl : normalizeBaseUrl(typed.kind, typed.baseUrl);
  if (!baseUrl) return { errors: { baseUrl: typed.baseUrl.trim() ? 'addressInvalid' : 'addressMissing' } };
  const kind = [GITHUB, CODEBERG].find((known) => known.baseUrl === baseUrl)?.kind ?? typed.kind;

  const token = cleanToken(typed.token);
  if (!/^[!-~]*$/.test(token)) return { errors: { token: 'tokenInvalid' } };
  const keepsToken = typed.keepsToken && !token;
  if (keepsToken && (initial?.baseUrl !== baseUrl || initial.kind !== kind))
    return { errors: { token: 'tokenAgain' } };

  const displayName = typed.displayName.trim() || defaultNameOf(baseUrl);
  return { form: { ...typed, kind, baseUrl, token, keepsToken, displayName } };
}
