import { parseMarkdown } from '@/lib/markdown/parse';
import type { Site } from '@/lib/markdown/site';
import { textOfSpans, type Block, type BlockOf, type BlockType } from '@/lib/markdown/tree';

const PULL = { owner: 'harbor', repo: 'dispatch', number: 7 };
export const GITHUB: Site = { kind: 'github', baseUrl: 'https://github.com', ...PULL };
export const GITEA: Site = { kind: 'gitea', baseUrl: 'https://example.test:3000/gitea', ...PULL };

export const parse = (source: string, site = GITHUB) => parseMarkdown(source, site);

export const everyBlock = (node: Block): Block[] => [node, ...node.children.flatMap(everyBlock)];

export const find = <Type extends BlockType>(node: Block, type: Type) =>
  everyBlock(node).filter((each) => each.type === type) as BlockOf<Type>[];

export const spansIn = (node: Block) => find(node, 'paragraph').flatMap(({ spans }) => spans);

function ownText(node: Block): string[] {
  if (node.type === 'paragraph') return [textOfSpans(node.spans)];
  if (node.type === 'details') return [textOfSpans(node.summary)];
  if (node.type === 'suggestion') return node.lines;
  return node.type === 'code' ? [node.text] : [];
}

/** All that can be read, with a bar between blocks. */
export const textIn = (node: Block) => everyBlock(node).flatMap(ownText).join('|');

export const linksIn = (node: Block) =>
  spansIn(node).flatMap(({ text, link }) => (link ? [[text, link.url]] : []));
