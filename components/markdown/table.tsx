import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColors } from '@/lib/theme/use-colors';
import { Blocks, usePortion, type BlockProps } from './portioned';
import { Sideways } from './sideways';

/** A little over the body face's average, so that a short cell stays on one line. */
const CHARACTER_WIDTH = 8.4;

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { paddingHorizontal: 8, paddingVertical: 6 },
});

export function Table(props: BlockProps<'table'>) {
  const [rows, more] = usePortion(props);
  const { fontScale } = useWindowDimensions();
  return (
    <View className="overflow-hidden rounded-tag border border-line">
      <Sideways>
        <View role="table" style={{ flexGrow: 1, width: props.node.width * CHARACTER_WIDTH * fontScale }}>
          {rows}
        </View>
      </Sideways>
      {more}
    </View>
  );
}

export function Row(props: BlockProps<'row'>) {
  const [cells, more] = usePortion(props);
  const { line } = useColors();
  return (
    <View role="row" style={[styles.row, !props.node.isFirst && { borderTopWidth: 1, borderColor: line }]}>
      {cells}
      {more && <View role="cell">{more}</View>}
    </View>
  );
}

export function Cell(props: BlockProps<'cell'>) {
  const { width, isHeader } = props.node;
  const { canvas } = useColors();
  // The padding is on an inner view, or rows with fewer cells would share out their width differently.
  return (
    <View
      role={isHeader ? 'columnheader' : 'cell'}
      style={{ flex: width, justifyContent: 'center', backgroundColor: isHeader ? canvas : undefined }}
    >
      <Blocks {...props} style={styles.content} />
    </View>
  );
}
