import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/failure';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { MarkdownEditor } from './markdown-editor';
import type { Composer } from './use-composer';

interface Props extends Omit<ComponentProps<typeof MarkdownEditor>, 'value' | 'onChangeText'> {
  title: string;
  composer: Composer;
  onClose(): void;
}

/** Closing it asks no question, because the text stays in its draft. */
export function ComposerSheet({ title, composer, onClose, ...editor }: Props) {
  const { t } = useTranslation();

  async function send() {
    // Putting the keyboard away makes room for the failure.
    if (!(await composer.send())) return Keyboard.dismiss();
    onClose();
    showToast(t('conversation.sent'));
  }

  const footer = (
    <Button
      tone="primary"
      icon={SendHorizontal}
      label={t('conversation.send')}
      isBusy={composer.isSending}
      disabledReason={composer.disabledReason}
      onPress={send}
    />
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <MarkdownEditor autoFocus value={composer.text} onChangeText={composer.setText} {...editor} />
      {composer.failure && <FailureNotice failure={composer.failure} />}
    </Sheet>
  );
}
