import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import type { Annotation } from '@/lib/model/check';

const SHOWN_AT_FIRST = 3;
const SHOWN_PER_TAP = 25;
const MESSAGE_LINES = 6;
const LEVELS = ['failure', 'warning', 'notice'] as const;
const LEVEL_TONES = { failure: 'danger', warning: 'pending', notice: 'neutral' } as const;
/** Where GitHub files an annotation that is about the whole job. */
const NO_FILE = '.github';

function AnnotationRow({ path, line, level, message }: Annotation) {
  const { t } = useTranslation();
  const [isWhole, setWhole] = useState(false);
  return (
    <View className="gap-1 border-t border-line pt-2">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Tag label={t(`checks.level.${level}`)} tone={LEVEL_TONES[level]} />
        {path && path !== NO_FILE ? (
          <Text size="code" color="muted" className="shrink">
            {line === null ? path : `${path}:${line}`}
          </Text>
        ) : null}
      </View>
      <Text size="detail" numberOfLines={isWhole ? undefined : MESSAGE_LINES} onPress={() => setWhole(true)}>
        {message}
      </Text>
    </View>
  );
}

export function AnnotationList({ annotations }: { annotations: Annotation[] }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const gravestFirst = LEVELS.flatMap((wanted) => annotations.filter(({ level }) => level === wanted));
  const more = Math.min(annotations.length - shown, SHOWN_PER_TAP);
  return (
    <>
      {gravestFirst.slice(0, shown).map((annotation, index) => (
        <AnnotationRow key={index} {...annotation} />
      ))}
      {more > 0 && (
        <Button
          tone="link"
          isSmall
          label={t('checks.moreAnnotations', { count: more })}
          onPress={() => setShown(shown + more)}
        />
      )}
    </>
  );
}
