import type { Locator } from '@playwright/test';
import { jestFailure } from '@/dev/demo/logs';
import { LANGUAGES } from '@/lib/i18n/languages';
import { line } from './support/diff';
import { button, shown, tab } from './support/find';
import { expect, test } from './support/fixtures';
import { expectSoundLayout, layoutFaults } from './tour/geometry';
import { stillness } from './tour/guide';
import { LARGEST_TEXT, setTextSize } from './tour/text-size';
import { translator } from './tour/words';

const WIDTHS = [320, 360, 390];

const boxOf = (locator: Locator) => locator.first().boundingBox();

for (const language of LANGUAGES) {
  test.describe(language, () => {
    test.use({ locale: language });

    for (const fontScale of [1, LARGEST_TEXT.ios]) {
      test(`the action bar fits, and holds still on approval, at text size ${fontScale}`, async ({
        app,
        page,
        github,
      }) => {
        const t = translator(language);
        const bar = page.getByRole('toolbar');
        async function placesAtEachWidth(verdict: Locator) {
          await expect(verdict).toBeVisible();
          const places = [];
          for (const width of WIDTHS) {
            await page.setViewportSize({ width, height: 568 });
            await page.evaluate(stillness);
            await expectSoundLayout(page, language, `${width} pt`);
            places.push(await Promise.all([bar, verdict, button(bar, t('merge.action'))].map(boxOf)));
          }
          return places;
        }

        await setTextSize(page, fontScale);
        await app.openPull(github, github.repo('harbor/dispatch').pull());
        const before = await placesAtEachWidth(button(bar, t('pull.approve')));
        await button(bar, t('pull.approve')).tap();
        const after = await placesAtEachWidth(
          bar.getByRole('status', { name: t('common.verdict.approved') }),
        );
        expect(after).toEqual(before);
      });
    }
  });
}

test('content follows the text size all the way, and a bar only a part of it', async ({
  app,
  page,
  github,
}) => {
  await setTextSize(page, 2);
  await app.openPull(github, github.repo('harbor/dispatch').pull({ body: 'Plain words.' }));
  await expect(shown(page, 'Plain words.')).toHaveCSS('font-size', '30px');
  await expect(shown(page, /^Approve$/)).toHaveCSS('font-size', '18.2px');
});

test('the layout check finds what it looks for', async ({ app, page }) => {
  await app.launch();
  await page.evaluate(stillness);
  const restyle = (target: Locator, css: string) =>
    target.evaluate((element, text) => (element.style.cssText += text), css);
  await restyle(button(page, 'Add a host'), 'min-height: 0; height: 30px');
  await restyle(button(page, 'Browse public'), 'left: 100px');
  await restyle(shown(page, 'Review and merge'), 'width: 30px');
  await restyle(shown(page, 'See why CI failed'), 'width: 60px; white-space: nowrap; overflow: hidden');
  await restyle(shown(page, 'No account, no tracking'), 'top: 10px');
  expect(await layoutFaults(page, 'en')).toEqual(
    expect.arrayContaining([
      '“Add a host” is a target of only 358×30',
      '“Browse public” leaves its frame at the left or right',
      '“Review and merge” breaks in the middle of “Review”',
      '“See why CI failed” is cut off',
      '“Tokens stay in this phone’s keychain.” overlaps “No account, no tracking”',
    ]),
  );
});

for (const [device, viewport] of Object.entries({
  'a phone held sideways': { width: 844, height: 390 },
  'a tablet': { width: 1180, height: 820 },
})) {
  test(`on ${device} prose keeps a readable width and code takes all of it`, async ({
    app,
    page,
    github,
  }) => {
    const pull = github.repo('harbor/dispatch').pull({
      body: 'A sentence that goes on. '.repeat(20),
      files: { 'a.ts': 'export const answer = 42;\n' },
    });
    pull.check('unit', { state: 'failure', log: jestFailure });
    await page.setViewportSize(viewport);
    await app.openPull(github, pull);
    const prose = await boxOf(shown(page, 'A sentence that goes on.'));
    expect(prose.width).toBeLessThanOrEqual(680);
    expect(prose.x + prose.width / 2).toBeCloseTo(viewport.width / 2, -1);

    const rightEdge = (code: Locator) => async () => boxOf(code).then(({ x, width }) => x + width);
    await tab(page, 'Files').tap();
    await expect.poll(rightEdge(line(page, 'Added line 1'))).toBe(viewport.width);
    await tab(page, 'Checks').tap();
    await button(page, 'Open log').tap();
    await expect
      .poll(() => boxOf(page.locator('[aria-current=true]')))
      .toMatchObject({ x: 0, width: viewport.width });
  });
}
