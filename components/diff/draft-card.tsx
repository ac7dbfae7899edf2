import { useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Markdown } from '@/components/markdown/markdown';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { suggestionBaseOf } from '@/lib/diff/suggestion';
import type { LineRange } from '@/lib/model/diff';
import type { PullRequest } from '@/lib/model/pull';
import type { PlacedDraft } from '@/lib/queries/diff-pending';
import { discardLineDraft } from '@/lib/storage/line-drafts';
import { DraftingContext } from './drafting';
import { PinnedCode } from './pinned-code';

interface Props extends PlacedDraft {
  pull: PullRequest;
  /** Set where the card is not under its line. It then shows its code. */
  onShow?(range: LineRange): void;
}

/** A line comment that has not been sent. */
export function DraftCard({ pull, draft, range, onShow }: Props) {
  const { t } = useTranslation();
  const { edit, move } = useContext(DraftingContext);
  // The question is asked in the card, because the card may itself be in a sheet.
  const [isDiscarding, setDiscarding] = useState(false);
  const suggestionBase = useMemo(() => suggestionBaseOf(draft.pin), [draft.pin]);
  const { path, line } = range ?? draft.pin.range;
  const link = (label: string, onPress: () => void) => (
    <Button tone="link" isSmall label={label} onPress={onPress} />
  );

  return (
    <Card role="article">
      {(onShow || !range) && (
        <>
          <Text size="code" color="muted" className="px-3.5 py-2">{`${path}:${line}`}</Text>
          <PinnedCode pin={draft.pin} most={4} />
        </>
      )}
      <View className="flex-row flex-wrap items-center justify-end pl-3.5 pr-1.5">
        <View className="min-h-11 max-w-full grow flex-row flex-wrap content-center items-center gap-2">
          <Text face="semibold">{t('common.you')}</Text>
          {!range ? (
            <Tag tone="danger" label={t('diff.draft.stranded')} />
          ) : draft.isPending ? (
            <Tag tone="pending" label={t('diff.draft.pending')} />
          ) : (
            <Tag label={t('diff.draft.draft')} />
          )}
        </View>
        {!isDiscarding && link(t('diff.draft.edit'), () => edit({ draft, range }))}
        {!isDiscarding && link(t('diff.draft.discard'), () => setDiscarding(true))}
      </View>
      {isDiscarding && (
        <View className="mb-3 flex-row flex-wrap items-center justify-end gap-2 bg-danger-soft px-3.5 py-2">
          <Text role="alert" size="detail" face="semibold" color="danger" className="max-w-full grow">
            {t('diff.draft.confirmDiscard')}
          </Text>
          <Button isSmall label={t('diff.draft.keep')} onPress={() => setDiscarding(false)} />
          <Button
            tone="danger"
            isSmall
            label={t('diff.draft.discard')}
            onPress={() => discardLineDraft(pull, draft.id)}
          />
        </View>
      )}
      <View className="gap-2 px-3.5 pb-3">
        <Markdown
          id={`draft/${draft.id}`}
          source={draft.body}
          pull={pull}
          path={path}
          suggestionBase={suggestionBase}
        />
        {!range && (
          <Text size="detail" color="muted">
            {t('diff.draft.strandedDetail')}
          </Text>
        )}
      </View>
      {(onShow || !range) && (
        <View className="border-t border-line">
          {range
            ? link(t('diff.draft.show'), () => onShow?.(range))
            : link(t('diff.draft.move'), () => move(draft))}
        </View>
      )}
    </Card>
  );
}
