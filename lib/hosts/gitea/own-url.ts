import type { Host } from '../../model/host';
import { resolveWebUrl } from '../web-url';

/** A link to the server, moved to the address at which the app reaches it. Null for any other link. */
export function ownUrl({ baseUrl, publicUrl }: Host, link: string | null): string | null {
  function below(root: string | null, address: string | null) {
    const href = root && resolveWebUrl(address, root)?.href;
    return root && href?.startsWith(`${root}/`) ? baseUrl + href.slice(root.length) : null;
  }
  // The editor writes `/attachments/ID` without the server's sub-path.
  const fromSiteRoot = link && /^\/(?!\/)/.test(link) ? `.${link}` : null;
  return below(publicUrl, link) ?? below(baseUrl, link) ?? below(baseUrl, fromSiteRoot);
}
