/** A link that a host or its users wrote, resolved against a page. Null unless it is a plain web address. */
export function resolveWebUrl(link: string | null, baseUrl: string): URL | null {
  if (!link) return null;
  try {
    const url = new URL(link, `${baseUrl}/`);
    return /^https?:$/.test(url.protocol) && !url.username && !url.password ? url : null;
  } catch {
    return null;
  }
}
