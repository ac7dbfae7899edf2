import { button, sheet } from './support/find';
import { expect, test } from './support/fixtures';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

test('a sheet is fully inside the viewport after its opening animation', async ({ app, page, github }) => {
  await app.openPull(github, github.pull({}));
  await button(page, 'More').tap();
  await expect(button(sheet(page), 'Copy link')).toBeInViewport({ ratio: 1 });
});
