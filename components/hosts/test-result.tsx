import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '@/components/ui/failure';
import { Notice } from '@/components/ui/notice';
import type { Identity } from '@/lib/hosts/client';
import { failureOf, isRefusal } from '@/lib/http/failure';

export function TestResult({ identity, error }: { identity?: Identity; error: Error | null }) {
  const { t } = useTranslation();
  if (error) {
    const failure = failureOf(error);
    if (failure.kind !== 'badReply' && !isRefusal(error, 404)) return <FailureNotice failure={failure} />;
    return (
      <Notice tone="danger" icon={CircleAlert} title={t('hosts.noApi')} detail={t('hosts.noApiDetail')} />
    );
  }
  if (!identity) return null;

  const { login, product, missingScopes } = identity;
  const title = login ? t('hosts.signedIn', { login }) : t('hosts.reachedReadOnly');
  return (
    <>
      <Notice tone="success" icon={CircleCheck} title={title} detail={product} />
      {missingScopes.length > 0 && (
        <FailureNotice failure={{ kind: 'missingScope', scopes: missingScopes }} />
      )}
    </>
  );
}
