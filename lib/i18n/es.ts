import type { Catalog } from './catalog';
import { browse } from './es/browse';
import { checks } from './es/checks';
import { common } from './es/common';
import { conversation } from './es/conversation';
import { diff } from './es/diff';
import { failure } from './es/failure';
import { hosts } from './es/hosts';
import { inbox } from './es/inbox';
import { links } from './es/links';
import { log } from './es/log';
import { markdown } from './es/markdown';
import { merge } from './es/merge';
import { pull } from './es/pull';
import { push } from './es/push';
import { settings } from './es/settings';

export const es: Catalog<'es'> = {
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
