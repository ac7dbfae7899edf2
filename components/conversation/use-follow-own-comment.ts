import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type RefObject } from 'react';
import { jumpToIndex } from '@/components/ui/list-scrolling';
import { isSameLogin } from '@/lib/model/person';
import { pullKey, type PullRef } from '@/lib/model/pull';
import type { ThreadItem } from '@/lib/model/thread';
import { useHost } from '@/lib/storage/hosts';

type List = RefObject<FlashListRef<ThreadItem> | null>;

/** Pull requests with a comment on its way. The sheet that sends it is not a child of the list. */
const expected = new Set<string>();

export const expectOwnComment = (pull: PullRef): void => void expected.add(pullKey(pull));

/** Scrolls to a comment that was sent from here, once the host lists it. Nothing else moves the list. */
export function useFollowOwnComment(pull: PullRef, items: ThreadItem[], list: List): void {
  const key = pullKey(pull);
  const login = useHost(pull.hostId)?.login ?? null;
  const lastSeenId = useRef<string>(undefined);

  useEffect(() => {
    expected.delete(key);
  }, [key]);

  useEffect(() => {
    const latest = items
      .filter(({ type, author }) => type === 'comment' && isSameLogin(author.login, login))
      .pop();
    const isNew = latest !== undefined && latest.id !== lastSeenId.current;
    lastSeenId.current = latest?.id;
    if (isNew && expected.delete(key)) void jumpToIndex(list, items.indexOf(latest));
  }, [items, key, list, login]);
}
