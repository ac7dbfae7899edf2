import { APP_DOMAIN } from '@/lib/device/app-domain';
import { routeOfUrl } from '@/lib/links/outside';

/** Every URL from outside passes here first, so none can open or fill in a form. Null stays put. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  return routeOfUrl(path, APP_DOMAIN) ?? (initial ? '/' : null);
}
