import { readFileSync } from 'node:fs';
import { palettes } from '@/lib/theme/colors';
import {
  changedLines,
  line,
  scrollDiff,
  showNewCommits,
  showSinceReview,
  source,
  toggleView,
} from './support/diff';
import { action, button, row, sheet, shown, tab, textbox } from './support/find';
import { expect, test } from './support/fixtures';
import { scrollByTouch } from './support/touch';

const rgb = (hex: string) =>
  `rgb(${hex
    .match(/\w\w/g)
    .map((pair) => parseInt(pair, 16))
    .join(', ')})`;
const title = (page, path: string) => page.getByRole('heading', { name: path, exact: true });
const threeFiles = (edits = {}) =>
  Object.fromEntries(['a.ts', 'b.ts', 'c.ts'].map((path) => [path, source(30, edits)]));

test('acceptance 5: three files are paged one at a time', async ({ app, page, github }) => {
  const pull = github.pull({});
  await app.openPull(github, pull, 'Files');
  await expect(shown(page, '1 of 3')).toBeVisible();
  await expect(title(page, 'src/retry.ts')).toBeVisible();
  await button(page, 'Next file').tap();
  await expect(shown(page, '2 of 3')).toBeVisible();
  await expect(line(page, 'Added line 1')).toContainText('FIRST_PAUSE_MS = 500');

  await app.openPull(github, pull, 'Files');
  await expect(title(page, 'src/schedule.ts')).toBeVisible();
});

test('review 1: a changed word is marked and keywords are coloured, in both themes', async ({
  app,
  page,
  github,
}) => {
  const pull = github.pull({
    before: { 'a.ts': 'const wait = base;\n' },
    files: { 'a.ts': 'const wait = ceiling;\n' },
  });
  await app.openPull(github, pull, 'Files');
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const colors = palettes[colorScheme];
    const word = (name: string, text: string) => line(page, name).getByText(text, { exact: true });
    await expect(word('Added line 1', 'const')).toHaveCSS('color', rgb(colors['code-keyword']));
    await expect(word('Added line 1', 'ceiling')).toHaveCSS('background-color', rgb(colors['success-word']));
    await expect(word('Removed line 1', 'base')).toHaveCSS('background-color', rgb(colors['danger-word']));
  }
});

async function expandContext({ app, page }, host) {
  const repo = await host.repo('harbor/context', { files: { 'src/a b#1.ts': source(120) } });
  const pull = await repo.pull({
    files: { 'src/a b#1.ts': source(120, { 60: 'one();\ntwo();\nthree();', 72: 'last();' }) },
  });
  await app.openPull(host, pull, 'Files');
  await button(page, /^Show 5 hidden lines/).tap();
  await expect(line(page, 'Line 68')).toHaveText(/^\s*66\s+68\s+const value66 /);
  await button(page, 'To the end').tap();
  await expect(async () => {
    await scrollDiff(page, 1);
    await expect(line(page, 'Line 122')).toHaveText(/^120\s+122\s+const value120 /, { timeout: 500 });
  }).toPass();
  await expect(button(page, /below$/)).toHaveCount(0);

  await scrollDiff(page, 0);
  await button(page, 'To the top').tap();
  await expect(async () => {
    await scrollDiff(page, 0);
    await expect(line(page, 'Line 1')).toHaveText(/^\s*1\s+1\s+const value1 /, { timeout: 500 });
  }).toPass();
}

test('review 2: context expands to the top and the end with true numbers', ({ app, page, github }) =>
  expandContext({ app, page }, github));

test('review 2: the same on real Gitea', ({ app, page, realGitea }) =>
  expandContext({ app, page }, realGitea));

test('review 3: hiding whitespace leaves one change of forty', async ({ app, page, github }) => {
  const indented = source(40, { 25: 'const value25 = other;' }).replace(/^c/gm, '\tc');
  await app.openPull(
    github,
    github.pull({ before: { 'a.ts': source(40) }, files: { 'a.ts': indented } }),
    'Files',
  );
  await expect(line(page, 'Removed line 1')).toBeVisible();
  await toggleView(page, 'Hide whitespace changes');
  await expect(changedLines(page)).toHaveCount(2);
  await expect(line(page, 'Removed line 25')).toContainText('value25 = 25');
  await expect(line(page, 'Added line 25')).toContainText('value25 = other');
});

test('review 4: a push clears the viewed mark of its file only', async ({ app, page, github }) => {
  const pull = github.pull({ before: threeFiles(), files: threeFiles({ 5: 'first();' }) });
  await app.openPull(github, pull, 'Files');
  const viewed = page.getByRole('checkbox', { name: 'Viewed' });
  for (const path of ['a.ts', 'b.ts', 'c.ts']) {
    await expect(title(page, path)).toBeVisible();
    await viewed.tap();
    await expect(viewed).toBeChecked();
    if (path !== 'c.ts') await button(page, 'Next file').tap();
  }
  pull.push({ 'b.ts': source(30, { 5: 'second();' }) });
  await app.openPull(github, pull, 'Files');
  await expect(async () => {
    if (await button(page, 'Show').isVisible()) await button(page, 'Show').tap();
    if (await title(page, 'c.ts').isVisible()) await button(page, 'Previous file').tap();
    await expect(line(page, 'Added line 5')).toContainText('second', { timeout: 500 });
  }).toPass();
  await expect(viewed).not.toBeChecked();
  await button(page, /choose a file/).tap();
  await expect(sheet(page)).toContainText('2 of 3 viewed');
  await expect(button(sheet(page), /^[ac]\.ts, .*Viewed$/)).toHaveCount(2);
});

async function reviewAgain({ app, page }, host) {
  const repo = await host.repo('harbor/again', { files: threeFiles() });
  const pull = await repo.pull({ files: threeFiles({ 5: 'first();' }) });
  await pull.review(host.login, 'changes_requested', 'One more thing.');
  await pull.push({ 'b.ts': source(30, { 5: 'first();', 20: 'second();' }) });
  await pull.whenMergeable?.();
  await app.openPull(host, pull, 'Files');
  await showSinceReview(page);
  await expect(shown(page, '1 of 1')).toBeVisible();
  await expect(title(page, 'b.ts')).toBeVisible();
  await expect(changedLines(page)).toHaveCount(2);
  await expect(line(page, 'Added line 20')).toContainText('second();');

  await pull.forcePush(threeFiles({ 5: 'rewritten();' }));
  await pull.whenMergeable?.();
  await showNewCommits(page);
  await expect(line(page, 'Added line 5')).toContainText('rewritten');
  await showSinceReview(page);
  await expect(shown(page, /force-pushed after your review/)).toBeVisible();
  await expect(shown(page, '1 of 3')).toBeVisible();
}

test('review 5: Since my last review shows one file, and explains a force-push', ({ app, page, github }) =>
  reviewAgain({ app, page }, github));

test('review 5: the same on real Gitea', ({ app, page, realGitea }) => reviewAgain({ app, page }, realGitea));

test('review 10: a file whose patch GitHub left out is shown in full', async ({ app, page, github }) => {
  const repo = github.repo('harbor/big', { files: { 'a.ts': source(200) } });
  const pull = repo.pull({ files: { 'a.ts': source(200, { 10: 'early();', 190: 'late();' }) } });
  pull.omitPatch('a.ts', { counts: false });
  repo.commit({ 'a.ts': source(200, { 100: 'onlyOnMain();' }) });
  await app.openPull(github, pull, 'Files');
  await expect(line(page, 'Added line 10')).toContainText('early();');
  await expect(line(page, 'Added line 190')).toContainText('late();');
  await expect(changedLines(page)).toHaveCount(4);
});

test('review 12: the picker finds a file in 300, a line scrolls sideways, and Next moves on', async ({
  app,
  page,
  github,
}) => {
  github.pull({ title: 'The one after' });
  const files = Object.fromEntries(
    Array.from({ length: 299 }, (_, at) => [`src/part${at}.ts`, `run(${at});\n`]),
  );
  const pull = github.pull({
    title: 'Many files',
    files: { ...files, 'src/queue/Needle.ts': `call(${'argument, '.repeat(5)}'far end');\n` },
  });
  await app.launch([github]);
  await row(page, 'Many files').tap();
  await tab(page, 'Files').tap();
  await button(page, '1 of 300, choose a file').tap();
  await textbox(page, 'Search files').fill(' needle queue');
  await expect(button(sheet(page), /, src\//)).toHaveCount(1);
  await button(sheet(page), 'Needle.ts, src/queue/, Added, +1 -0').tap();

  await toggleView(page, 'Wrap long lines');
  const end = line(page, 'Added line 1').getByText("'far end'", { exact: true });
  await expect(end).toBeAttached();
  await expect(end).not.toBeInViewport();
  await scrollByTouch(page.getByRole('tabpanel'), { x: 190 });
  await expect(end).toBeInViewport();

  await action(page, 'Approve').tap();
  await button(page, 'Next').tap();
  await expect(shown(page, 'The one after').first()).toBeVisible();
  expect(pull.reviews).toMatchObject([{ author: github.login, state: 'approved' }]);
});

for (const length of [5000, 5001, 50_000]) {
  const waits = length > 5000;
  test(`a patch of ${length} lines ${waits ? 'waits behind Load anyway' : 'shows at once'}, and scrolls`, async ({
    app,
    page,
    gitea,
  }) => {
    await app.openPull(gitea, gitea.pull({ files: { 'big.ts': source(length) } }), 'Files');
    if (waits) await button(page, 'Load anyway').tap();
    await expect(line(page, 'Added line 1')).toBeVisible();
    const last = line(page, `Added line ${length}`);
    await expect(async () => {
      await scrollDiff(page, 1);
      await expect(last).toBeInViewport({ timeout: 500 });
    }).toPass();
    await expect(last.getByText('const', { exact: true })).toBeVisible();
    expect(await changedLines(page).count()).toBeLessThan(120);
  });
}

test('files without lines each say what they are, and an image shows both versions', async ({
  app,
  page,
  gitea,
}) => {
  const pull = gitea.pull({
    before: {
      '1.png': readFileSync('assets/icon.png'),
      '3.sh': 'echo run\n',
      'moved.txt': source(9),
      '6-lib': { content: 'a'.repeat(40), mode: '160000' },
    },
    files: {
      '1.png': readFileSync('assets/notification-icon.png'),
      '2.bin': new Uint8Array([0, 1, 2]),
      '3.sh': { content: 'echo run\n', mode: '100755' },
      '4.txt': source(9),
      'moved.txt': null,
      '5.txt': '',
      '6-lib': { content: 'b'.repeat(40), mode: '160000' },
    },
  });
  await app.openPull(gitea, pull, 'Files');
  await expect(page.getByRole('img', { name: 'Before' })).toBeVisible();
  await expect(shown(page, /^\d+ × \d+ px$/)).toHaveCount(2);
  for (const words of [
    'Binary file',
    'Made executable',
    'Renamed from moved.txt',
    'Empty file',
    'Moved from commit aaaaaaa to bbbbbbb',
  ]) {
    await button(page, 'Next file').tap();
    await expect(shown(page, words)).toBeVisible();
  }
});

test('an overlong line keeps its rest behind a tap, and hidden characters are shown', async ({
  app,
  page,
  github,
}) => {
  const files = { 'a.js': `admin\u202E = false;\n${'x'.repeat(2000)}theRest\n` };
  await app.openPull(github, github.pull({ files }), 'Files');
  await expect(line(page, 'Added line 1')).toContainText('admin‹U+202E› = false;');
  await expect(shown(page, 'theRest')).toHaveCount(0);
  await button(page, 'Show 7 more characters').tap();
  await expect(shown(page, 'theRest')).toBeVisible();
});

test('a host that lists fewer files than changed is called out', async ({ app, page, github }) => {
  const pull = github.pull({});
  github.fail(
    { kind: 'rewrite', edit: (json) => ({ ...json, changed_files: 40 }) },
    { match: /GET .*pulls\/\d+$/ },
  );
  await app.openPull(github, pull, 'Files');
  await expect(shown(page, 'The host lists only 3 of 40 changed files.')).toBeVisible();
});

test('landscape offers a split view, and the line stays in view', async ({ app, page, github }) => {
  const text = (word: string) =>
    Array.from(
      { length: 300 },
      (_, at) => `step(${at + 1}, '${at % 4 ? 'same' : word}', 'long enough to wrap upright');\n`,
    ).join('');
  await app.openPull(
    github,
    github.pull({ before: { 'a.ts': text('old') }, files: { 'a.ts': text('new') } }),
    'Files',
  );
  const split = page.getByRole('switch', { name: 'Side by side' });
  await expect(line(page, 'Line 2')).toBeVisible();
  await expect(split).toHaveCount(0);
  const kept = line(page, 'Line 152');
  await expect(async () => {
    await scrollDiff(page, 0.49);
    await kept.evaluate((element) => element.scrollIntoView(), null, { timeout: 500 });
    await expect(line(page, 'Line 150')).not.toBeInViewport({ timeout: 500 });
    await expect(kept).toBeInViewport({ timeout: 500 });
  }).toPass();

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(split).toBeVisible();
  await expect(kept).toBeInViewport();
  await split.tap();
  await expect(kept).toHaveCount(2);
  await expect(kept.first()).toBeInViewport();
  const [left, right] = await Promise.all(
    ['Removed', 'Added'].map((side) => line(page, `${side} line 153`).boundingBox()),
  );
  expect([right.y, right.x]).toEqual([left.y, left.x + left.width]);
});

test('a short file is entered at a thread’s line, which stays in view as the file grows long', async ({
  app,
  page,
  github,
}) => {
  const edits = Object.fromEntries([5, 15, 25, 35, 45, 55, 65].map((at) => [at, 'changed();']));
  const pull = github.pull({ before: { 'a.ts': source(400) }, files: { 'a.ts': source(400, edits) } });
  pull.lineComment('tern', { path: 'a.ts', line: 65, body: 'Here.' });
  await app.openPull(github, pull);
  await button(page, 'Show a.ts:65 in the diff').tap();
  await expect(line(page, 'Added line 65')).toBeInViewport();
  await button(page, 'To the end').tap();
  await expect(line(page, 'Line 70')).toBeInViewport();
  await expect(line(page, 'Added line 65')).toBeInViewport();
});
