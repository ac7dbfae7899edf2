import { createContext, useContext } from 'react';
import type { Link } from '@/lib/markdown/tree';
import type { PullRef } from '@/lib/model/pull';

/** What every part of one drawn text shares. */
interface Scope {
  /** Tells this text from all others in the app. */
  id: string;
  pull: PullRef;
  path: string;
  suggestionBase: string[];
  openLink(link: Link): void;
}

export const ScopeContext = createContext<Scope | null>(null);

export function useScope(): Scope {
  const scope = useContext(ScopeContext);
  if (!scope) throw new Error('A Markdown block is drawn outside <Markdown>.');
  return scope;
}
