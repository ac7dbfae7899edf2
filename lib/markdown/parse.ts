import { LRUCache } from 'lru-cache';
import { blocksOf } from './blocks';
import { parseElements } from './elements';
import type { Site } from './site';
import { toHtml } from './to-html';
import { assignKeys, block, type BlockOf } from './tree';

export const MAX_KILOBYTES = 256;
const MAX_BYTES = MAX_KILOBYTES * 1024;

type Body = BlockOf<'body'>;

function isTooLarge(source: string): boolean {
  // A UTF-16 unit takes one to three bytes, so most texts need no encoding to tell.
  if (source.length * 3 <= MAX_BYTES) return false;
  return source.length > MAX_BYTES || new TextEncoder().encode(source).length > MAX_BYTES;
}

function parse(source: string, site: Site): Body {
  if (isTooLarge(source)) return block('body', { limit: 'size' });
  const nodes = parseElements(toHtml(source));
  if (!nodes) return block('body', { limit: 'depth' });
  const blocks = blocksOf(nodes, { site, marks: [], heading: 0, align: 'left', isQuoted: false });
  const body = block('body', { limit: null }, blocks);
  assignKeys(body);
  return body;
}

const parsed = new LRUCache<string, Body>({
  max: 300,
  maxSize: 4 * MAX_BYTES,
  sizeCalculation: (_, key) => key.length,
});

/**
 * Past a limit the body is empty and names that limit: draw the source as plain text. Recent results are
 * remembered, since a recycled list row asks again each time that it scrolls into view.
 */
export function parseMarkdown(source: string, site: Site): Body {
  const key = [site.kind, site.baseUrl, site.owner, site.repo, site.number, source].join('\n');
  const body = parsed.get(key) ?? parse(source, site);
  parsed.set(key, body);
  return body;
}
