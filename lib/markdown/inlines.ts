import type { HtmlElement } from './elements';
import { withEmoji } from './emoji';
import type { Inline } from './flow';
import { linkReferences, shortenAddress } from './references';
import { imageUrl, linkTo, type Site } from './site';
import { block, type Mark, type Span } from './tree';

export interface InlineStyle extends Omit<Span, 'text'> {
  site: Site;
}

const MARKS: Record<string, Mark | undefined> = {
  b: 'bold',
  strong: 'bold',
  dt: 'bold',
  th: 'bold',
  i: 'italic',
  em: 'italic',
  cite: 'italic',
  dfn: 'italic',
  var: 'italic',
  s: 'strike',
  del: 'strike',
  strike: 'strike',
  u: 'underline',
  ins: 'underline',
  code: 'code',
  kbd: 'code',
  samp: 'code',
  tt: 'code',
  small: 'small',
  sub: 'small',
  sup: 'small',
  mark: 'highlight',
};

export function styleWithin(
  { name, attributes }: HtmlElement,
  { site, marks, link }: InlineStyle,
): InlineStyle {
  const mark = MARKS[name];
  return {
    site,
    marks: mark && !marks.includes(mark) ? [...marks, mark] : marks,
    link: name === 'a' ? linkTo(site, attributes.href ?? '') : link,
  };
}

export function spansOf(written: string, { site, marks, link }: InlineStyle): Span[] {
  if (marks.includes('code')) return [{ text: written.replace(/\n/g, ' '), marks, link }];
  if (written === link?.url) return [{ text: shortenAddress(written, site), marks, link }];
  const text = withEmoji(written.replace(/[ \t\n]+/g, ' '));
  return link ? [{ text, marks, link }] : linkReferences(text, marks, site);
}

const pixels = (size = '') => (/^[1-9]\d{0,4}(px)?$/.test(size) ? parseInt(size, 10) : null);

export function pictureOf({ attributes }: HtmlElement, { site, marks, link }: InlineStyle): Inline {
  const { src = '', alt = '', width, height } = attributes;
  const url = imageUrl(site, src);
  if (url === null) return { text: alt || src, marks, link };
  return block('picture', { url, alt, width: pixels(width), height: pixels(height), link });
}

/** A video is not played in place: it is a link to its file. */
export function videoLinkOf(
  { attributes: { src = '', title } }: HtmlElement,
  { site, marks }: InlineStyle,
): Span {
  return { text: title || src, marks, link: linkTo(site, src) };
}
