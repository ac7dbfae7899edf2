import { browse } from './en/browse';
import { checks } from './en/checks';
import { common } from './en/common';
import { conversation } from './en/conversation';
import { diff } from './en/diff';
import { failure } from './en/failure';
import { hosts } from './en/hosts';
import { inbox } from './en/inbox';
import { links } from './en/links';
import { log } from './en/log';
import { markdown } from './en/markdown';
import { merge } from './en/merge';
import { pull } from './en/pull';
import { push } from './en/push';
import { settings } from './en/settings';

export const en = {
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
