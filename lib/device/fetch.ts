import Constants from 'expo-constants';
import { fetch } from 'expo/fetch';
import type { Fetch } from '../http/types';

const USER_AGENT = `Pullfinch/${Constants.expoConfig?.version ?? '0'}`;

/** React Native's own networking follows redirects by itself, so the edge could not choose who gets a token. */
export const deviceFetch: Fetch = (url, { method, headers: given, body, signal }) => {
  const headers = new Headers(given);
  headers.set('User-Agent', USER_AGENT);
  // Keeps the reply out of Android's disk cache. A config plugin turns off the one on iOS.
  headers.set('Cache-Control', 'no-store');
  return fetch(url, { method, headers, body, signal, redirect: 'manual', credentials: 'omit' });
};
