import { View } from 'react-native';
import { LineCounts } from '@/components/ui/line-counts';
import { Text } from '@/components/ui/text';
import type { FileDiff } from '@/lib/model/diff';
import { BAR_TEXT_SCALE } from '@/lib/theme/type';
import { StatusTag } from './status-tag';
import { splitPath } from './wording';

const ONE_LINE = { size: 'code', numberOfLines: 1, maxFontSizeMultiplier: BAR_TEXT_SCALE } as const;

/** A long path pushes the counts to a second line, and then loses its folders before its name. */
export function FileTitle({ file: { path, status, additions, deletions } }: { file: FileDiff }) {
  const { folder, name } = splitPath(path);
  return (
    <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
      <View accessible role="heading" aria-label={path} aria-live="polite" className="max-w-full flex-row">
        <Text {...ONE_LINE} color="muted" ellipsizeMode="head" className="shrink">
          {folder}
        </Text>
        <Text {...ONE_LINE} ellipsizeMode="middle" className="max-w-full shrink-0">
          {name}
        </Text>
      </View>
      <View className="max-w-full flex-row items-center gap-2">
        <StatusTag status={status} />
        {additions + deletions > 0 && <LineCounts additions={additions} deletions={deletions} />}
      </View>
    </View>
  );
}
