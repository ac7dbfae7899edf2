import { openApp } from '../bench/app';
import { addPulls, addWatchedRepos } from '../bench/fake-data';
import { countRequests } from '../bench/requests';
import { LISTS, measureList } from '../bench/sizes';
import { expect, test } from './support/fixtures';

test('the inbox keeps to its request budget, however much is watched', async ({ app, page, github }) => {
  addPulls(github, 100);
  addWatchedRepos(github, 300);
  const counts = await countRequests(page, github, () => app.launch([github]));

  expect(counts.firstScreen).toBeLessThanOrEqual(55);
  expect(counts.watchedBeforeOpen).toBe(0);
  expect(counts.refresh).toBeGreaterThan(counts.refreshSearches);
  expect(counts.refreshOthersNot304).toBe(0);
  expect(counts.openLists).toBeGreaterThan(0);
  expect(counts.openLists).toBeLessThanOrEqual(20);
});

for (const [name, list] of Object.entries(LISTS)) {
  test(`ten times the ${name} mount no more rows`, async ({ page, baseURL }) => {
    const app = await openApp(page, `${baseURL}`, { isSlowed: false });
    const [usual] = await measureList(app, list, list.usualSize, 1);
    const [tenfold] = await measureList(app, list, list.usualSize * 10, 1);

    expect(tenfold.mountedRows).toBeGreaterThan(0);
    // Longer numbers can wrap differently, which moves a row or two in or out.
    expect(tenfold.mountedRows).toBeLessThanOrEqual(usual.mountedRows + 2);
  });
}
