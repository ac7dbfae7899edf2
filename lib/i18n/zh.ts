import type { Catalog } from './catalog';
import { browse } from './zh/browse';
import { checks } from './zh/checks';
import { common } from './zh/common';
import { conversation } from './zh/conversation';
import { diff } from './zh/diff';
import { failure } from './zh/failure';
import { hosts } from './zh/hosts';
import { inbox } from './zh/inbox';
import { links } from './zh/links';
import { log } from './zh/log';
import { markdown } from './zh/markdown';
import { merge } from './zh/merge';
import { pull } from './zh/pull';
import { push } from './zh/push';
import { settings } from './zh/settings';

export const zh: Catalog<'zh'> = {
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
