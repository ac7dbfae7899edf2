import { expect, test } from './support/fixtures';
import { axeFaults } from './tour/axe';
import { expectSoundLayout } from './tour/geometry';
import { createGuide } from './tour/guide';
import { LEGS } from './tour/legs';
import { LARGEST_TEXT, setTextSize } from './tour/text-size';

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

/** Set it to a folder to get a picture of every stop. */
const SCREENSHOT_DIR = process.env.SCREENSHOT_DIR;

test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [leg, walk] of LEGS) {
  test(`axe finds no serious fault in either theme: ${leg}`, async ({ app, page, startFake }) => {
    const guide = createGuide({ app, page, startFake }, 'en', async (stop) => {
      await expectSoundLayout(page, 'en', stop);
      expect.soft(await axeFaults(page), stop).toEqual([]);
      // A theme changes nothing but colours.
      await app.setTheme('dark');
      expect
        .soft(await axeFaults(page, ['color-contrast', 'link-in-text-block']), `${stop}, dark`)
        .toEqual([]);
      await app.setTheme('light');
      if (SCREENSHOT_DIR) await app.screenshots(stop);
    });
    await walk(guide);
  });
}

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
