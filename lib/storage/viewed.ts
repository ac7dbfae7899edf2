import { useMemo } from 'react';
import * as z from 'zod';
import { changePrintOf } from '../diff/fingerprint';
import type { FileDiff } from '../model/diff';
import { pullKey, type PullRef } from '../model/pull';
import { createRecentCollection } from './recent-collection';

const KEPT_PULLS = 300;

/** Each path with the print of the change that was viewed, so that another change is not marked. */
const viewed = createRecentCollection('viewed', z.array(z.tuple([z.string(), z.string()])), KEPT_PULLS);
const lastFiles = createRecentCollection('lastFiles', z.string(), KEPT_PULLS);

export function useViewed(pull: PullRef) {
  const id = pullKey(pull);
  const marks = viewed.useItem(id);
  return useMemo(() => {
    const prints = new Map(marks);
    return {
      isViewed: (file: FileDiff) => prints.has(file.path) && prints.get(file.path) === changePrintOf(file),
      setViewed(file: FileDiff, isViewed: boolean) {
        const next = new Map(prints);
        if (isViewed) next.set(file.path, changePrintOf(file));
        else next.delete(file.path);
        viewed.set(id, [...next]);
      },
    };
  }, [id, marks]);
}

export const readLastFile = (pull: PullRef) => lastFiles.get(pullKey(pull));

export const saveLastFile = (pull: PullRef, path: string): void => lastFiles.set(pullKey(pull), path);
