import type { Page } from '@playwright/test';
import { button, radio, refreshPull, sheet } from './find';

/** A line of the diff by its spoken name, such as `Added line 4`. */
export const line = (page: Page, name: string) => page.getByRole('group', { name: new RegExp(`^${name}:`) });

export const changedLines = (page: Page) => line(page, '(Added|Removed) line \\d+');

/** A file in which line N declares `valueN`, unless `edits` replaces that line. */
export const source = (length: number, edits: Record<number, string> = {}) =>
  Array.from({ length }, (_, at) => `${edits[at + 1] ?? `const value${at + 1} = ${at + 1};`}\n`).join('');

export async function toggleView(page: Page, name: string): Promise<void> {
  await button(page, /view options$/).tap();
  await sheet(page).getByRole('switch', { name }).tap();
  await button(sheet(page), 'Dismiss').tap();
}

export async function showSinceReview(page: Page): Promise<void> {
  await button(page, /view options$/).tap();
  await radio(page, 'Since my last review').tap();
}

export async function showNewCommits(page: Page): Promise<void> {
  await refreshPull(page);
  await button(page, 'Show').tap();
}

/** Scrolls the diff as a drag of its scroll bar would. 1 is the end. */
export const scrollDiff = (page: Page, share: number) =>
  line(page, '.*ine \\d+')
    .first()
    .evaluate((element, part) => {
      let list = element;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      list.scrollTop = list.scrollHeight * part;
    }, share);
