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

/** What fits on the screen and in the list's margin around it. */
const MOST_ROWS = { 'pull requests': 10, comments: 10, files: 25, 'diff lines': 40, 'log lines': 70 };

for (const [name, mostRows] of Object.entries(MOST_ROWS)) {
  test(`ten times the usual ${name} mount one screen of rows`, async ({ page, baseURL }) => {
    const app = await openApp(page, `${baseURL}`, { isSlowed: false });
    const [{ mountedRows }] = await measureList(app, LISTS[name], LISTS[name].usualSize * 10, 1);

    expect(mountedRows).toBeGreaterThan(0);
    expect(mountedRows).toBeLessThanOrEqual(mostRows);
  });
}
