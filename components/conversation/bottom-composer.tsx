import Maximize2 from 'lucide-react-native/icons/maximize-2';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { FailureNotice } from '@/components/ui/failure';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { useIsTyping } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { PullRef } from '@/lib/model/pull';
import { CommentSheet } from './comment-sheet';
import { useCommentComposer } from './use-composer';

const ONE_LINE = 44;
/** Four lines. Beyond them the box scrolls, so that it fits above the keyboard of the smallest phone. */
const TALLEST = 107;
/** Any larger and the placeholder would not fit. The full editor follows the system all the way. */
const LARGEST_SCALE = 2;

const styles = StyleSheet.create({
  input: { flex: 1, maxHeight: TALLEST, paddingLeft: 14, paddingTop: 11, paddingBottom: 11 },
});

/** It alone reads the draft, so a keystroke draws nothing else again. */
export function BottomComposer({ pull }: { pull: PullRef }) {
  const { t } = useTranslation();
  const { text, setText, send, isSending, failure, writeBlock, disabledReason } = useCommentComposer(pull);
  const [contentHeight, setContentHeight] = useState(ONE_LINE);
  const isTyping = useIsTyping();
  const [isExpanded, setExpanded] = useState(false);

  return (
    <View className="border-t border-line bg-surface px-3 py-2">
      <View className="w-full max-w-prose gap-2 self-center">
        {failure && !isTyping && <FailureNotice failure={failure} hostId={pull.hostId} />}
        {writeBlock && text !== '' && !failure && (
          <Text role="status" size="detail" color="muted" className="px-1">
            {t('conversation.keptForLater', { reason: writeBlock })}
          </Text>
        )}
        <View className="flex-row items-end rounded-control border border-line bg-canvas">
          <Input
            multiline
            maxFontSizeMultiplier={LARGEST_SCALE}
            label={t('conversation.addComment')}
            placeholder={t('conversation.addComment')}
            value={text}
            onChangeText={setText}
            onContentSizeChange={({ nativeEvent }) => setContentHeight(nativeEvent.contentSize.height)}
            style={[
              styles.input,
              { minHeight: text ? Math.min(Math.max(contentHeight, ONE_LINE), TALLEST) : ONE_LINE },
            ]}
            // A browser's text area starts two rows tall. On a phone this would be the most that it grows to.
            numberOfLines={Platform.OS === 'web' ? 1 : undefined}
          />
          {text !== '' && (
            <IconButton
              icon={Maximize2}
              color="muted"
              label={t('conversation.expand')}
              onPress={() => setExpanded(true)}
            />
          )}
          <IconButton
            icon={SendHorizontal}
            color={disabledReason ? 'ink' : 'accent'}
            label={t('conversation.send')}
            isBusy={isSending}
            disabledReason={disabledReason}
            onPress={() => {
              Keyboard.dismiss();
              void send();
            }}
          />
        </View>
      </View>
      {isExpanded && <CommentSheet pull={pull} onClose={() => setExpanded(false)} />}
    </View>
  );
}
