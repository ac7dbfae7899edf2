import { useMemo } from 'react';
import * as z from 'zod';
import { changePrintOf } from '../diff/fingerprint';
import type { FileDiff } from '../model/diff';
import { pullKey, type PullRef } from '../model/pull';
import { createCollection } from './collection';

/** Each path with the print of the change that was viewed, so that another change is not marked. */
const viewed = createCollection('viewed', z.array(z.tuple([z.string(), z.string()])));
const lastFiles = createCollection('lastFiles', z.string());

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
        void (next.size > 0 ? viewed.set(id, [...next]) : viewed.remove(id));
      },
    };
  }, [id, marks]);
}

export const readLastFile = (pull: PullRef) => lastFiles.get(pullKey(pull));

export const saveLastFile = (pull: PullRef, path: string): void => void lastFiles.set(pullKey(pull), path);
