import { useTranslation } from 'react-i18next';
import { Tag } from '@/components/ui/tag';
import type { FileDiff } from '@/lib/model/diff';

const TONES = { added: 'success', removed: 'danger', renamed: 'neutral' } as const;

/** Most files are modified, so that goes without saying. */
export function StatusTag({ status }: Pick<FileDiff, 'status'>) {
  const { t } = useTranslation();
  if (status === 'modified') return null;
  return <Tag tone={TONES[status]} label={t(`diff.status.${status}`)} numberOfLines={1} />;
}
