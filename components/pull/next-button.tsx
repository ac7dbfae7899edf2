import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { refOf, type PullRef } from '@/lib/model/pull';
import { useNextToReview } from '@/lib/queries/inbox';
import { ActionButton } from './action-button';

/** `link` sits in the title bar and `primary` in the action bar. */
export function NextButton({ pull, tone }: { pull: PullRef; tone: 'link' | 'primary' }) {
  const { t } = useTranslation();
  const next = useNextToReview(pull);
  if (!next) return null;
  const props = {
    label: t('pull.next'),
    accessibilityHint: t('pull.nextHint', { title: next.title }),
    onPress: () => router.replace({ pathname: '/pull', params: refOf(next) }),
  };
  return tone === 'link' ? (
    <Button tone={tone} isInBar {...props} />
  ) : (
    <ActionButton tone={tone} {...props} />
  );
}
