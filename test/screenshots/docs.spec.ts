import { join } from 'node:path';
import { expect, test } from '../e2e/support/fixtures';
import { createGuide } from '../e2e/tour/guide';
import { LEGS } from '../e2e/tour/legs';

const FOLDER = join(__dirname, '../../docs/screenshots');

/** The stops of the tour that the docs show, each with its theme. */
const PICTURES: Record<string, 'light' | 'dark'> = {
  inbox: 'light',
  conversation: 'light',
  files: 'light',
  checks: 'dark',
  log: 'dark',
  merge: 'dark',
};

for (const [leg, walk] of LEGS) {
  test(leg, ({ app, page, startFake }) =>
    walk(
      createGuide({ app, page, startFake }, 'en', async (stop) => {
        if (!PICTURES[stop]) return;
        await expect(page.getByRole('img', { name: 'Checks not loaded' })).toHaveCount(0);
        await app.setTheme(PICTURES[stop]);
        await page.screenshot({ path: join(FOLDER, `${stop}.png`) });
      }),
    ),
  );
}
