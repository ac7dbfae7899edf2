import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Returns axe's serious and critical violations of `rules`, or of all rules if that is omitted. */
export async function findAxeViolations(page: Page, rules?: string[]): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  return page.evaluate(async (runOnly) => {
    // axe expects the accessible name to repeat the visible text in tree order, including aria-hidden text.
    // The name of a pull request row starts with the title and omits the avatar's initial.
    function isFullyNamedPullRow(control: HTMLElement) {
      const isPullRow = / #\d+, /.test(control.ariaLabel);
      const textNodes = [...control.querySelectorAll('[dir=auto]:not([aria-hidden=true] *)')];
      return isPullRow && textNodes.every(({ textContent }) => control.ariaLabel.includes(textContent));
    }

    const { violations } = await globalThis.axe.run({
      ...(runOnly && { runOnly }),
      resultTypes: ['violations'],
      elementRef: true,
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes
          .filter(({ element }) => id !== 'label-content-name-mismatch' || !isFullyNamedPullRow(element))
          .map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
      );
  }, rules);
}
