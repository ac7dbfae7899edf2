import type { Catalog } from './catalog';
import { browse } from './de/browse';
import { checks } from './de/checks';
import { common } from './de/common';
import { conversation } from './de/conversation';
import { diff } from './de/diff';
import { failure } from './de/failure';
import { hosts } from './de/hosts';
import { inbox } from './de/inbox';
import { links } from './de/links';
import { log } from './de/log';
import { markdown } from './de/markdown';
import { merge } from './de/merge';
import { pull } from './de/pull';
import { push } from './de/push';
import { settings } from './de/settings';

export const de: Catalog<'de'> = {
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
