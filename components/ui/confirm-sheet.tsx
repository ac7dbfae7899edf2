import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

interface Props {
  title: string;
  detail: string;
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
  tone?: 'danger' | 'primary';
  isBusy?: boolean;
  disabledReason?: string | null;
  /** Where a failure goes. */
  children?: ReactNode;
}

export function ConfirmSheet({ title, detail, confirmLabel, onConfirm, onClose, children, ...state }: Props) {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button tone="danger" label={confirmLabel} onPress={onConfirm} {...state} />
      <Button label={t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text color="muted">{detail}</Text>
      {children}
    </Sheet>
  );
}
