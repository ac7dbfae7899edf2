import type { Catalog } from './catalog';
import { browse } from './fr/browse';
import { checks } from './fr/checks';
import { common } from './fr/common';
import { conversation } from './fr/conversation';
import { diff } from './fr/diff';
import { failure } from './fr/failure';
import { hosts } from './fr/hosts';
import { inbox } from './fr/inbox';
import { links } from './fr/links';
import { log } from './fr/log';
import { markdown } from './fr/markdown';
import { merge } from './fr/merge';
import { pull } from './fr/pull';
import { push } from './fr/push';
import { settings } from './fr/settings';

export const fr: Catalog<'fr'> = {
  browse,
  checks,
  common,
  conversation,
  diff,
  failure,
  hosts,
  inbox,
  links,
  log,
  markdown,
  merge,
  pull,
  push,
  settings,
};
