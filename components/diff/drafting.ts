import { createContext } from 'react';
import type { PlacedDraft } from '@/lib/queries/diff-pending';
import type { LineDraft } from '@/lib/storage/line-drafts';

interface Drafting {
  drafts: PlacedDraft[];
  /** The draft that is waiting to be given a new line. */
  moving: LineDraft | null;
  move(draft: LineDraft | null): void;
  /** Opens the composer, which lives outside the list so that scrolling cannot unmount it. */
  edit(placed: PlacedDraft): void;
}

export const DraftingContext = createContext<Drafting>({ drafts: [], moving: null, move() {}, edit() {} });
