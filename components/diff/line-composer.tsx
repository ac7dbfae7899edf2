import Diff from 'lucide-react-native/icons/diff';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { MarkdownEditor } from '@/components/conversation/markdown-editor';
import { Button } from '@/components/ui/button';
import { FailureNotice, useWriteBlock } from '@/components/ui/failure';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { suggestionBaseOf, withSuggestion } from '@/lib/diff/suggestion';
import type { PullRequest } from '@/lib/model/pull';
import { useSendLineComment } from '@/lib/queries/comment-writes';
import type { PlacedDraft } from '@/lib/queries/diff-pending';
import { clearSentLineDraft, saveLineDraft, useLineDraft } from '@/lib/storage/line-drafts';
import { PinnedCode } from './pinned-code';
import { describeRange, splitPath } from './wording';

/** With less than this above the keyboard, the code gives way to the text box. */
const LEAST_HEIGHT_FOR_CODE = 480;

export function LineComposer({
  pull,
  draft,
  range,
  onClose,
}: PlacedDraft & { pull: PullRequest; onClose(): void }) {
  const { t } = useTranslation();
  const { id, pin } = draft;
  const body = useLineDraft(pull, id)?.body ?? '';
  const writeBlock = useWriteBlock(pull.hostId);
  const { send, isSending, failure } = useSendLineComment(pull, id, (sent) =>
    clearSentLineDraft(pull, id, sent.body),
  );
  const suggestionBase = useMemo(() => suggestionBaseOf(pin), [pin]);
  const { height, fontScale } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));

  const setBody = (text: string) => saveLineDraft(pull, { ...draft, body: text });
  async function sendNow() {
    // Putting the keyboard away makes room for the failure.
    if (!range || !(await send({ ...range, body: body.trimEnd() }))) return Keyboard.dismiss();
    onClose();
    showToast(t('diff.composer.sent'));
  }
  function addToReview() {
    saveLineDraft(pull, { ...draft, body, isPending: true });
    onClose();
  }

  const place = range ?? pin.range;
  const ifEmpty = body.trim() ? null : t('diff.composer.empty');
  const footer = (
    <View className="flex-row flex-wrap gap-2">
      <Button
        className="grow"
        label={t('diff.composer.sendNow')}
        isBusy={isSending}
        disabledReason={range ? (writeBlock ?? ifEmpty) : t('diff.draft.strandedDetail')}
        onPress={sendNow}
      />
      <Button
        tone="primary"
        className="grow"
        label={t(draft.isPending ? 'diff.composer.done' : 'diff.composer.addToReview')}
        disabledReason={ifEmpty}
        onPress={addToReview}
      />
    </View>
  );
  return (
    <Sheet
      title={`${splitPath(place.path).name} · ${describeRange(t, place)}`}
      onClose={onClose}
      footer={footer}
    >
      {failure && <FailureNotice failure={failure} hostId={pull.hostId} webUrl={pull.webUrl} />}
      {(height - keyboardHeight) / fontScale >= LEAST_HEIGHT_FOR_CODE && (
        <View className="overflow-hidden rounded-tag border border-line">
          <PinnedCode pin={pin} most={keyboardHeight ? 2 : 6} />
        </View>
      )}
      <MarkdownEditor
        autoFocus
        pull={pull}
        path={place.path}
        label={t('diff.composer.label')}
        placeholder={t('diff.composer.placeholder')}
        value={body}
        onChangeText={setBody}
        suggestionBase={suggestionBase}
        tools={
          <IconButton
            icon={Diff}
            color="accent"
            label={t('diff.composer.suggest')}
            disabledReason={suggestionBase ? null : t('diff.composer.noSuggestion')}
            onPress={() => setBody(withSuggestion(body, suggestionBase ?? []))}
          />
        }
      />
    </Sheet>
  );
}
