import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';
import type { RenderFunction } from 'react-native-markdown-display';
import type { BlockOf, BlockType } from '@/lib/markdown/tree';
import { Code, Patch, Suggestion } from './code';
import { Details } from './details';
import { Item, List } from './list';
import { Paragraph } from './paragraph';
import { Picture, Strip } from './picture';
import { Blocks } from './portioned';
import { Quote } from './quote';
import { Cell, Row, Table } from './table';

const Rule = () => <View role="separator" className="my-1 h-px bg-line" />;

function drawWith<Type extends BlockType>(
  Part: ComponentType<{ node: BlockOf<Type>; children: ReactNode[] }>,
): RenderFunction {
  return function draw(node, children) {
    return (
      <Part key={node.key} node={node as unknown as BlockOf<Type>}>
        {children}
      </Part>
    );
  };
}

export const rules: Record<BlockType, RenderFunction> = {
  body: drawWith<'body'>(Blocks),
  paragraph: drawWith<'paragraph'>(Paragraph),
  strip: drawWith<'strip'>(Strip),
  picture: drawWith<'picture'>(Picture),
  code: drawWith<'code'>(Code),
  patch: drawWith<'patch'>(Patch),
  suggestion: drawWith<'suggestion'>(Suggestion),
  quote: drawWith<'quote'>(Quote),
  list: drawWith<'list'>(List),
  item: drawWith<'item'>(Item),
  details: drawWith<'details'>(Details),
  table: drawWith<'table'>(Table),
  row: drawWith<'row'>(Row),
  cell: drawWith<'cell'>(Cell),
  rule: drawWith<'rule'>(Rule),
};
