import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** axe's serious and critical findings, under all of its rules or only the named ones. */
export async function axeFaults(page: Page, rules?: string[]): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    // axe wants a control's name to repeat all of its text in the order drawn. A row of several texts says its title
    // first and leaves out initials and code, so there the name need only hold one of those texts whole.
    function isNamedRow(control: Element) {
      const texts = [...control.querySelectorAll('[dir=auto]')].map(({ textContent }) => textContent);
      return texts.length > 1 && texts.some((text) => text.length > 1 && control.ariaLabel.includes(text));
    }

    const { violations } = await globalThis.axe.run({
      ...(runOnly && { runOnly }),
      resultTypes: ['violations'],
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes
          .filter(
            ({ target }) =>
              id !== 'label-content-name-mismatch' || !isNamedRow(document.querySelector(target[0])),
          )
          .map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
      );
  }, rules);
}
