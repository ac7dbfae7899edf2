import { isName, parseServer, splitAddress, unwrap } from './address';

interface ServiceAddress {
  /** With no trailing slash. */
  url: string;
  key: string | null;
}

/** What an HTTP header can carry. */
const KEY = /^[!-~]*$/;

/** Splits a relay's or log proxy's `https://relay.example#KEY`. Plain HTTP is never assumed. */
export function parseServiceAddress(typed: string): ServiceAddress | null {
  const [location = '', ...fragment] = unwrap(typed).split('#');
  const key = fragment.join('#').trim();
  const address = splitAddress(location.trim());
  const scheme = address.scheme ?? 'https';
  const [name = '', ...path] = address.segments;
  const server = scheme === 'https' || scheme === 'http' ? parseServer(name, scheme) : null;
  if (!server || !path.every(isName) || !KEY.test(key)) return null;
  return { url: [`${scheme}://${server}`, ...path].join('/'), key: key || null };
}
