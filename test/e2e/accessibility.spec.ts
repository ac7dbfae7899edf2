import { row, shown } from './support/find';
import { expect, test } from './support/fixtures';
import { findAxeViolations } from './tour/axe';
import { expectSoundLayout } from './tour/geometry';
import { createGuide } from './tour/guide';
import { LEGS } from './tour/legs';
import { LARGEST_TEXT, setTextSize } from './tour/text-size';
import { translator } from './tour/words';

const SMALLEST = { width: 320, height: 568 };
const HARD_CASES = [
  { name: 'small-german', viewport: SMALLEST, language: 'de', fontScale: 1 },
  {
    name: 'small-german-largest-android',
    viewport: SMALLEST,
    language: 'de',
    fontScale: LARGEST_TEXT.android,
  },
  { name: 'largest-ios', viewport: { width: 390, height: 844 }, language: 'en', fontScale: LARGEST_TEXT.ios },
  { name: 'landscape', viewport: { width: 844, height: 390 }, language: 'fr', fontScale: 1 },
] as const;

/** The only axe rules whose result depends on the theme. */
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

/** If set, a screenshot of every visited screen is written to this directory. */
const SCREENSHOT_DIR = process.env.SCREENSHOT_DIR;

const t = translator('en');

async function expectAccessibleScreen({ app, page }, screenName: string) {
  await expectSoundLayout(page, 'en', screenName);
  expect.soft(await findAxeViolations(page), screenName).toEqual([]);
  await app.setTheme('dark');
  expect.soft(await findAxeViolations(page, COLOR_RULES), `${screenName}, dark`).toEqual([]);
  await app.setTheme('light');
  if (SCREENSHOT_DIR) await app.screenshots(screenName);
}

for (const [leg, walk] of LEGS) {
  test(`axe finds no serious violation in either theme: ${leg}`, async ({ app, page, startFake }) => {
    const checkScreen = (screenName: string) => expectAccessibleScreen({ app, page }, screenName);
    await walk(createGuide({ app, page, startFake }, 'en', checkScreen));
  });
}

test('axe finds no serious violation in either theme: storage error', async ({ app, page }) => {
  await page.addInitScript(() => {
    localStorage.setItem('settings/theme', '');
    Storage.prototype.key = () => {
      throw new Error('Injected storage read error');
    };
  });
  // With an explicit keychain, the dev entry does not read the storage itself.
  await app.launch([], { keychain: {} });
  await expect(shown(page, t('common.storage.unreadable'))).toBeVisible();
  await expectAccessibleScreen({ app, page }, 'storage-error');
});

test('axe finds no serious violation in either theme: crash', async ({ app, page, github, problems }) => {
  github.pull({ title: 'Cached row' });
  await app.launch([github]);
  await expect(row(page, 'Cached row')).toBeVisible();
  // The offline banner formats a time while it renders.
  await page.evaluate(() => {
    Intl.DateTimeFormat = function () {
      throw new Error('Injected render error');
    };
  });
  await app.setOffline(true);
  await expect(shown(page, t('common.crashed'))).toBeVisible();
  await expectAccessibleScreen({ app, page }, 'crash');
  expect(problems.splice(0)).toEqual([expect.stringContaining('Injected render error')]);
});

for (const { name, viewport, language, fontScale } of HARD_CASES) {
  test.describe(name, () => {
    test.use({ viewport, locale: language });

    for (const [leg, walk] of LEGS) {
      test(`nothing is clipped, overlaps or is too small to tap: ${leg}`, async ({
        app,
        page,
        startFake,
      }) => {
        await setTextSize(page, fontScale);
        const guide = createGuide({ app, page, startFake }, language, async (stop) => {
          await expectSoundLayout(page, language, stop);
          if (SCREENSHOT_DIR) await page.screenshot({ path: `${SCREENSHOT_DIR}/${name}/${stop}.png` });
        });
        await walk(guide);
      });
    }
  });
}
