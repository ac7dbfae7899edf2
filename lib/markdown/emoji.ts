import MarkdownIt from 'markdown-it';
import { full as emoji } from 'markdown-it-emoji';

const SHORTCODES = /(^|[^\w:])((?::[a-z\d_+-]{1,50}:){1,50})/g;

const createLookup = () => new MarkdownIt('zero').use(emoji, { shortcuts: {} });

// The plugin compiles a pattern of every name. Most comments hold no shortcode, and never pay for it.
let lookup: ReturnType<typeof createLookup> | undefined;

/** A shortcode that follows a word or a colon is left alone, as in `1:100:5` and `std::thread::spawn`. */
export function withEmoji(text: string): string {
  if (!text.includes(':')) return text;
  return text.replace(SHORTCODES, (_, before: string, codes: string) => {
    lookup ??= createLookup();
    return before + lookup.renderInline(codes);
  });
}
