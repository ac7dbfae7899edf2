import MarkdownIt, { type Env } from 'markdown-it';
import footnote from 'markdown-it-footnote';
import { keepFormattingTags, tagsIn } from './raw-html';

const tagsOf = (env: Env | undefined) => env?.tags as Set<string>;

function createParser() {
  // Hosts have no inline footnotes, and a pattern such as `^[a-z]` in prose would be taken for one.
  const parser = new MarkdownIt({ html: true, breaks: true }).use(footnote).disable('footnote_inline');
  // Guessing would take `main.rs` for a website and `lodash@4.17.21` for a mailbox.
  parser.linkify.set({ fuzzyLink: false, fuzzyEmail: false });

  const { rules } = parser.renderer;
  rules.html_inline = (tokens, index, _, env) =>
    keepFormattingTags(tokens[index]?.content ?? '', tagsOf(env), 'prose');
  rules.html_block = (tokens, index, _, env) => {
    const html = keepFormattingTags(tokens[index]?.content ?? '', tagsOf(env), 'block');
    const isPastedMarkup = html.trimStart().startsWith('&lt;');
    return isPastedMarkup ? `<p>${html.replace(/</g, '&lt;').replace(/\n/g, '<br>')}</p>` : html;
  };
  rules.footnote_ref = (...place) => `<sup>${rules.footnote_caption?.(...place)}</sup>`;
  rules.footnote_anchor = () => '';
  return parser;
}

let parser: ReturnType<typeof createParser> | undefined;

/**
 * Tags and Markdown interleave freely (`<details>` opens in one block and closes many later), so the two are
 * joined into one HTML text first, as hosts do. That text is only ever parsed, never given to a web view.
 */
export function toHtml(source: string): string {
  parser ??= createParser();
  // The address finder compiles large Unicode patterns on first use, which a text with no address can skip.
  parser.set({ linkify: source.includes('://') });
  return parser.render(source, { tags: tagsIn(source) });
}
