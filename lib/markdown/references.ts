import { isSameRepo } from '../model/host';
import { commitLink, linkTo, mentionLink, referenceLink, type Site } from './site';
import type { Mark, Span } from './tree';

const SHORT_SHA = 7;
const NAME = '[\\w.-]{1,100}';
const LOGIN = '[a-z\\d](?:[\\w.-]{0,38}[a-z\\d])?';

const MENTION = `@(${LOGIN}(?:/${LOGIN})?)`;
const ISSUE = `(?:(${NAME})/(${NAME}))?#([1-9]\\d{0,8})`;
const COMMIT = '([a-f\\d]{40})';
const MAILBOX = '([\\w.+-]{1,64}@[a-z][\\w.-]{0,100}\\.[a-z]{2,20})(?!:\\w)';
const WWW = 'www\\.[\\w-]{1,63}\\.[^\\s<>()]{0,2000}[\\w/=]';
const REFERENCE = new RegExp(
  `(^|[^\\w@/&.-])(${MENTION}|${ISSUE}|${COMMIT}|${MAILBOX}|${WWW})(?![\\w@])`,
  'gi',
);
const MAY_HOLD_REFERENCE = /[@#]|www\.|[a-f\d]{40}/;

function spanOf(match: RegExpMatchArray, marks: Mark[], site: Site): Span {
  const [, , text = '', name, owner, repo, number, sha, mailbox] = match;
  if (name) {
    const link = mentionLink(site, name);
    return { text, marks: link ? [...marks, 'mention'] : marks, link };
  }
  if (sha) return { text: sha.slice(0, SHORT_SHA), marks: [...marks, 'code'], link: commitLink(site, sha) };
  if (!number) return { text, marks, link: linkTo(site, mailbox ? `mailto:${text}` : `https://${text}`) };
  const reference = { owner: owner ?? site.owner, repo: repo ?? site.repo, number: Number(number) };
  return { text, marks, link: referenceLink(site, reference) };
}

/** Splits prose at mentions, `#123`, `owner/repo#123`, commit ids and `www.` addresses. */
export function linkReferences(text: string, marks: Mark[], site: Site): Span[] {
  if (!MAY_HOLD_REFERENCE.test(text)) return [{ text, marks }];
  const spans: Span[] = [];
  let from = 0;
  for (const match of text.matchAll(REFERENCE)) {
    const start = match.index + (match[1]?.length ?? 0);
    spans.push({ text: text.slice(from, start), marks }, spanOf(match, marks, site));
    from = match.index + match[0].length;
  }
  spans.push({ text: text.slice(from), marks });
  return spans;
}

/** A pasted address of one of the host's own issues or pull requests reads `#123`, as on the site. */
export function shortenAddress(url: string, site: Site): string {
  if (!url.startsWith(site.baseUrl)) return url;
  const path = url.slice(site.baseUrl.length);
  const [, owner, repo, number] = /^\/([^/]+)\/([^/]+)\/(?:issues|pulls?)\/(\d+)$/.exec(path) ?? [];
  if (!owner || !repo) return url;
  return isSameRepo({ owner, repo }, site) ? `#${number}` : `${owner}/${repo}#${number}`;
}
