const FORMATTING_TAGS = new Set(
  `a abbr b bdo blockquote br caption center cite code col colgroup dd del details dfn div dl dt em figcaption
  figure font g-emoji h1 h2 h3 h4 h5 h6 hr i img ins kbd li mark ol p picture pre q relative-time rp rt ruby s
  samp section small source span strike strong sub summary sup table tbody td tfoot th thead time tr tt u ul
  var video wbr`.split(/\s+/),
);

// The count of attributes is bounded so that a text full of open quotes is still read in linear time.
const TAG_OR_BRACKET = /<(\/?)([a-z][a-z\d-]*)(?=[\s/>])(?:[^<>"']*(?:"[^"]*"|'[^']*')){0,30}[^<>"']*>|</gi;
const TAG_START = /<\/?[a-z][a-z\d-]*/gi;

/** Every `<name` and `</name` of a text, as written. */
export const tagsIn = (source: string): Set<string> => new Set(source.match(TAG_START));

/** A comment that never ends is kept, since hiding it would hide all that follows. */
function withoutComments(html: string): string {
  let kept = '';
  let from = 0;
  for (;;) {
    const start = html.indexOf('<!--', from);
    const end = start < 0 ? -1 : html.indexOf('-->', start + 2);
    if (end < 0) return kept + html.slice(from);
    kept += html.slice(from, start);
    from = end + 3;
  }
}

/**
 * Drops comments, and escapes every tag that is not meant as formatting, so that it is read as text:
 * `<script>`, `Vec<T>`, `Box<A>` and "wrap it in a <div>" alike.
 */
export function keepFormattingTags(html: string, tags: Set<string>, place: 'block' | 'prose'): string {
  function isFormatting(tag: string, isEnd: boolean, written: string) {
    const name = written.toLowerCase();
    if (!FORMATTING_TAGS.has(name)) return false;
    if (name === 'br' || name === 'hr') return true;
    if (!isEnd && (name === 'img' || name === 'source')) return /\ssrc/i.test(tag);
    if (tags.has(isEnd ? `<${written}` : `</${written}`)) return true;
    return (
      written === name && (place === 'block' || (name === 'li' && (tags.has('</ul') || tags.has('</ol'))))
    );
  }

  return withoutComments(html).replace(TAG_OR_BRACKET, (tag, slash?: string, name?: string) =>
    name && isFormatting(tag, slash === '/', name) ? tag : tag.replace(/</g, '&lt;'),
  );
}
