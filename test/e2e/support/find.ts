import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

export const button = (scope: Scope, name: Name) => scope.getByRole('button', { name, exact: true });
export const radio = (scope: Scope, name: Name) => scope.getByRole('radio', { name, exact: true });
export const textbox = (scope: Scope, name: Name) => scope.getByRole('textbox', { name, exact: true });
export const sheet = (page: Page) => page.getByRole('dialog');

/** Screens below the current one stay mounted, so text is looked for among what is drawn. */
export const shown = (scope: Scope, text: Name) => scope.getByText(text).filter({ visible: true });

/** A tab's name starts with its title, and may go on with a count. */
export const tab = (page: Page, title: string) => page.getByRole('tab', { name: new RegExp(`^${title}`) });

/** A list or settings row. Its accessible name is `title`, a comma, and its details. */
export const row = (page: Page, title: string) => page.getByRole('button', { name: `${title}, ` });

export const actionBar = (page: Page) => page.getByRole('toolbar', { name: 'Actions' });
export const action = (page: Page, name: string) => button(actionBar(page), name);

export async function refreshPull(page: Page): Promise<void> {
  await button(page, 'More').tap();
  await button(sheet(page), 'Refresh').tap();
}
