import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { sizes } from '@/lib/theme/type';
import { Blocks, usePortion, type BlockProps } from './portioned';

const DIGIT_WIDTH = 9;
const BOX_SIZE = 16;

const MarkerWidth = createContext(BOX_SIZE);

const styles = StyleSheet.create({
  list: { gap: 4 },
  item: { flexDirection: 'row', gap: 6 },
  content: { flex: 1, gap: 4 },
});

export function List(props: BlockProps<'list'>) {
  const [items, more] = usePortion(props);
  const { fontScale } = useWindowDimensions();
  return (
    <MarkerWidth value={Math.max(props.node.markerLength * DIGIT_WIDTH, BOX_SIZE) * fontScale}>
      <View role="list" style={styles.list}>
        {items}
      </View>
      {more}
    </MarkerWidth>
  );
}

function TaskBox({ isDone }: { isDone: boolean }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <View
      accessible
      role="checkbox"
      aria-label={t('markdown.task')}
      aria-checked={isDone}
      aria-disabled
      style={{ height: sizes.body.lineHeight * fontScale, justifyContent: 'center' }}
    >
      <Icon
        icon={isDone ? SquareCheck : Square}
        color={isDone ? 'success' : 'muted'}
        size={BOX_SIZE * fontScale}
      />
    </View>
  );
}

export function Item(props: BlockProps<'item'>) {
  const { marker, isDone } = props.node;
  const minWidth = useContext(MarkerWidth);
  return (
    <View role="listitem" style={styles.item}>
      {isDone === null ? (
        <Text style={{ minWidth, textAlign: 'center' }}>{marker}</Text>
      ) : (
        <TaskBox isDone={isDone} />
      )}
      <Blocks {...props} style={styles.content} />
    </View>
  );
}
