import { covers, digestOf } from '../shared/keys';
import type { OpenedPull } from './opened-pull';
import type { RelayKey } from './settings';

/** The digests of the keys whose devices hear of this pull request. */
export function audienceOf(pull: OpenedPull, keys: RelayKey[]) {
  return keys
    .filter((key) => covers(key, pull) && !key.ignoreAuthors.some((author) => author.test(pull.author)))
    .map(({ key }) => digestOf(key));
}
