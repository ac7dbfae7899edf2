import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useImageSides, type ShownFile } from '@/lib/queries/diff-reads';

const FRAME = { width: '100%', height: 180 } as const;

function Side({ side, uri }: { side: 'before' | 'after'; uri: string }) {
  const { t } = useTranslation();
  const [caption, setCaption] = useState('');
  const label = t(`diff.file.${side}`);
  return (
    <Card className="grow basis-64">
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-3.5 py-2.5">
        <Tag tone={side === 'before' ? 'danger' : 'success'} label={label} />
        <Text size="detail" color="muted">
          {caption}
        </Text>
      </View>
      <View className="bg-sunken p-3">
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          style={FRAME}
          contentFit="scale-down"
          cachePolicy="none"
          onLoad={({ source: { width, height } }) => setCaption(t('diff.file.pixels', { width, height }))}
          onError={() => setCaption(t('diff.file.badImage'))}
        />
      </View>
    </Card>
  );
}

export function ImageDiff(shown: ShownFile) {
  return (
    <QueryView query={useImageSides(shown)} hostId={shown.pull.hostId} webUrl={shown.pull.webUrl}>
      {({ before, after }) => (
        <ScrollView tabIndex={0} contentContainerClassName="flex-row flex-wrap gap-3 p-3">
          {before ? <Side side="before" uri={before} /> : null}
          {after ? <Side side="after" uri={after} /> : null}
        </ScrollView>
      )}
    </QueryView>
  );
}
