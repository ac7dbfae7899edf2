import * as z from 'zod';
import type { PullRef } from '../../model/pull';
import type { ClientParts } from '../client';
import { createReplyMemory } from '../memory';
import { readList } from '../paging';
import { issuePath, pullPath } from '../paths';
import { readJson } from '../read';
import { resolveWebUrl } from '../web-url';
import { listingOf, text } from '../wire';
import { FULL_PAGE } from './wire';

const ASSET_DOMAINS = ['githubusercontent.com', 'githubassets.com'];
const ATTACHMENT_ID = /\/assets\/(?:\d+\/)?([\da-f-]{36})$/;

const renderedSchema = z.object({ body_html: text });
const renderedListSchema = listingOf(renderedSchema);

export function ownImageUrl({ host }: ClientParts, link: string): string | null {
  const url = resolveWebUrl(link, host.baseUrl);
  if (!url) return null;
  const site = new URL(host.baseUrl);
  // Enterprise Server keeps avatars and attachments on subdomains of its own name.
  const domains = site.host === 'github.com' ? [site.host, ...ASSET_DOMAINS] : [site.host];
  // On a phone, a wide slash inside a name parses as part of it and then ends it when the image loads.
  const isPlain = url.protocol === 'https:' && /^[\w.-]+$/.test(url.hostname);
  const isAsset = isPlain && domains.some((domain) => url.host.endsWith(`.${domain}`));
  return url.origin === site.origin || isAsset ? url.href : null;
}

/** A token does not open a private attachment, but the rendered text links to a signed copy of it. */
export async function signImageUrl(parts: ClientParts, ref: PullRef, link: string): Promise<string | null> {
  const attachmentId = ATTACHMENT_ID.exec(ownImageUrl(parts, link) ?? '')?.[1];
  if (!attachmentId || !parts.host.hasToken) return null;

  // Signatures expire within minutes, so no earlier reply will do and this one is not kept.
  const forgetful = { ...parts, memory: createReplyMemory() };
  const headers = { Accept: 'application/vnd.github.full+json' };
  const lists = [`${issuePath(ref)}/comments`, `${pullPath(ref)}/comments`, `${pullPath(ref)}/reviews`];
  const texts = await Promise.all([
    readJson(forgetful, { url: pullPath(ref), headers }, renderedSchema),
    ...lists.map((url) => readList(forgetful, { url, headers, query: FULL_PAGE }, renderedListSchema)),
  ]);
  const signed = texts
    .flat()
    .flatMap(({ body_html }) =>
      Array.from(body_html.matchAll(/ src="([^"]+)"/g), ([, source = '']) => source),
    )
    .map((source) => ownImageUrl(parts, source.replaceAll('&amp;', '&')))
    .find((source) => source !== link && source?.includes(attachmentId));
  return signed ?? null;
}
