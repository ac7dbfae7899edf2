import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useIsCramped } from '@/components/ui/use-is-cramped';
import type { LineRange } from '@/lib/model/diff';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';
import { describeRange } from './wording';

interface Props {
  range: LineRange;
  isMovingDraft: boolean;
  onSubmit(): void;
  onClear(): void;
}

export function SelectionBar({ range, isMovingDraft, onSubmit, onClear }: Props) {
  const { t } = useTranslation();
  const isCramped = useIsCramped();
  return (
    <Card className="absolute inset-x-2 bottom-2 flex-row items-center gap-1 py-1.5 pr-1.5">
      <IconButton icon={X} color="muted" label={t('diff.selection.clear')} onPress={onClear} />
      <View role="status" aria-live="polite" className="flex-1">
        <Text size="detail" face="semibold" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {describeRange(t, range)}
        </Text>
        {!range.start && !isCramped && (
          <Text size="caption" color="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {t('diff.selection.hint')}
          </Text>
        )}
      </View>
      <Button
        tone="primary"
        isSmall
        isInBar
        label={t(isMovingDraft ? 'diff.draft.moveHere' : 'diff.selection.comment')}
        onPress={() => onSubmit()}
      />
    </Card>
  );
}
