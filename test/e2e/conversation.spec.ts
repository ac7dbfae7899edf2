import type { Page } from '@playwright/test';
import type { RunningFakeHost } from '@/dev/fakes/serve';
import { line } from './support/diff';
import { expect, test } from './support/fixtures';

const threadOf = (page: Page) => page.getByRole('region', { name: 'Conversation' });
const scrollerOf = (page: Page) => threadOf(page).locator('[tabindex="0"]').first();
const remark = (page: Page, number: number) => page.getByText(`Remark ${number}.`, { exact: true });

function pullWithRemarks(host: RunningFakeHost, count: number) {
  const pull = host.pull({ body: 'Deliveries now retry.' });
  for (let number = 1; number <= count; number++) pull.comment('tern', `Remark ${number}.`);
  return pull;
}

async function scrollTo(page: Page, top: number) {
  await scrollerOf(page).evaluate(async (element, offset) => {
    element.scrollTop = offset;
    // The list measures the rows that it has just mounted, and may correct the offset for them.
    for (let still = 0, last = -1; still < 10; last = element.scrollTop) {
      await new Promise(requestAnimationFrame);
      still = element.scrollTop === last ? still + 1 : 0;
    }
  }, top);
}

async function scrollToLast(page: Page, number: number) {
  await expect(async () => {
    await scrollTo(page, 1e7);
    await expect(remark(page, number)).toBeInViewport({ timeout: 500 });
  }).toPass();
}

/** The card in the middle of the thread's window, and where it is on the screen. */
const readingPlace = (page: Page) =>
  scrollerOf(page).evaluate((element) => {
    const { top, height } = element.getBoundingClientRect();
    return [...element.querySelectorAll('article')]
      .map((card) => ({
        text: /Remark \d+/.exec(card.textContent)?.[0],
        y: Math.round(card.getBoundingClientRect().top),
      }))
      .sort((a, b) => a.y - b.y)
      .find(({ y }) => y > top + Math.min(height / 2, 150));
  });

async function refresh(page: Page) {
  await page.getByRole('button', { name: 'More', exact: true }).tap();
  await page.getByRole('button', { name: 'Refresh' }).tap();
}

test('acceptance 8: approving mid-thread keeps the place, and Merge is beside Approved', async ({
  app,
  page,
  github,
}) => {
  const pull = pullWithRemarks(github, 60);
  await app.openPull(github, pull);
  await expect(remark(page, 1)).toBeVisible();
  await scrollTo(page, 2400);
  const place = await readingPlace(page);
  expect(place?.text).toMatch(/Remark [2-4]\d/);
  const length = await scrollerOf(page).evaluate(({ scrollHeight }) => scrollHeight);

  const actions = page.getByRole('toolbar', { name: 'Actions' });
  await actions.getByRole('button', { name: 'Approve', exact: true }).tap();
  await expect(actions.getByText('Approved')).toBeVisible();
  await expect(scrollerOf(page)).not.toHaveJSProperty('scrollHeight', length);

  expect(pull.reviews).toMatchObject([{ author: github.login, state: 'approved', commitId: pull.headSha }]);
  expect(await readingPlace(page)).toEqual(place);
  const approved = (await actions.getByText('Approved').boundingBox())!;
  const merge = (await actions.getByRole('button', { name: 'Merge' }).boundingBox())!;
  expect(merge.x - approved.x - approved.width).toBeGreaterThan(0);
  expect(merge.x - approved.x - approved.width).toBeLessThan(44);
  expect(Math.abs(merge.y + merge.height / 2 - approved.y - approved.height / 2)).toBeLessThan(4);
});

test('comments, reviews, line threads and events come in order', async ({ app, page, github }) => {
  const pull = github.pull({
    body: 'Deliveries now retry and honour `Retry-After`.\n- [x] Tests for the schedule',
  });
  pull.lineComment('tern', { path: 'src/retry.ts', line: 4, body: 'Should this have a ceiling?' });
  pull.push({ 'notes.md': 'Capped.\n' });
  pull.review(null, 'changes_requested', 'Cap it.');
  pull.review(github.login, 'approved', 'The cap reads well.');
  await app.openPull(github, pull);

  await expect(threadOf(page)).toContainText(
    /wren.*opened.*Deliveries.*src\/retry\.ts:4.*tern.*ceiling\?.*pushed 1 commit.*ghost.*Changes requested.*You.*Approved/s,
  );
  await app.screenshots('conversation');
});

test('the description is readable while the thread loads, and after it fails', async ({
  app,
  page,
  gitea,
}) => {
  const pull = pullWithRemarks(gitea, 1);
  const answer = gitea.fail({ kind: 'hang' }, { match: '/timeline' });
  await app.openPull(gitea, pull);
  await expect(page.getByText('Deliveries now retry.')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Loading the conversation' })).toBeVisible();
  answer();
  await expect(remark(page, 1)).toBeVisible();

  const other = pullWithRemarks(gitea, 2);
  const recover = gitea.fail(
    { kind: 'status', status: 500, message: 'The database is busy' },
    { match: '/timeline' },
  );
  await app.openPull(gitea, other);
  await expect(threadOf(page).getByRole('alert')).toContainText('The database is busy');
  await expect(page.getByText('Deliveries now retry.')).toBeVisible();
  await app.screenshots('conversation-failed');
  recover();
  await threadOf(page).getByRole('button', { name: 'Retry' }).tap();
  await expect(remark(page, 2)).toBeVisible();
});

for (const kind of ['github', 'gitea'] as const) {
  test(`all 130 comments appear when ${kind} caps a page at 50`, async ({ app, page, startFake }) => {
    const host = await startFake(kind, { pageCap: 50 });
    await app.openPull(host, pullWithRemarks(host, 130));
    await expect(remark(page, 1)).toBeVisible();
    await scrollToLast(page, 130);
  });
}

test('a thread of 1,000 comments mounts a screenful, and remembers what was unfolded', async ({
  app,
  page,
  github,
}) => {
  const pull = github.pull({});
  const folded = '<details><summary>Report</summary>All clear</details>';
  for (let number = 1; number <= 1000; number++) pull.comment('tern', `${folded}\n\nRemark ${number}.`);
  await app.openPull(github, pull);

  await page
    .getByRole('article')
    .filter({ has: remark(page, 1) })
    .getByRole('button', { name: 'Report' })
    .tap();
  await scrollToLast(page, 1000);
  expect(await page.getByRole('article').count()).toBeLessThan(25);
  await expect(page.getByText('All clear')).not.toBeInViewport();
  await scrollTo(page, 0);
  await expect(page.getByRole('article').filter({ hasText: 'All clear' })).toContainText('Remark 1.');
});

test('a refresh that changes what is above and below keeps the place', async ({ app, page, github }) => {
  const pull = pullWithRemarks(github, 60);
  await app.openPull(github, pull);
  await expect(remark(page, 1)).toBeVisible();
  await scrollTo(page, 2400);
  const place = await readingPlace(page);
  const length = await scrollerOf(page).evaluate(({ scrollHeight }) => scrollHeight);

  pull.comment(github.login, 'Written on the website.');
  await refresh(page);
  await expect(scrollerOf(page)).not.toHaveJSProperty('scrollHeight', length);
  expect(await readingPlace(page)).toEqual(place);
});

test('a line comment shows its code and suggestion, takes a reply and jumps to the line', async ({
  app,
  page,
  github,
}) => {
  const lines = Array.from({ length: 120 }, (_, index) => `const value${index + 1} = ${index + 1};\n`);
  const pull = github.pull({ files: { 'src/a.ts': lines.join('') } });
  const body = 'Name it.\n```suggestion\nconst answer = 42;\n```';
  pull.lineComment('tern', { path: 'src/a.ts', line: 42, body });
  await app.openPull(github, pull);

  const card = threadOf(page).getByRole('article').filter({ hasText: 'src/a.ts:42' });
  await expect(card).toContainText(
    /const value42 = 42;.*Suggested change.*const value42 = 42;.*const answer = 42;/s,
  );
  await card.getByRole('button', { name: 'Reply' }).tap();
  await page.getByRole('textbox', { name: 'Reply' }).fill('Will do.');
  await app.screenshots('reply-sheet');
  await page.getByRole('dialog').getByRole('button', { name: 'Send' }).tap();
  await expect(card).toContainText('Will do.');
  expect(pull.lineComments.map((comment) => comment.body)).toEqual([body, 'Will do.']);
  await app.screenshots('line-thread');

  await card.getByRole('button', { name: 'Show src/a.ts:42 in the diff' }).tap();
  await expect(page.getByRole('tab', { name: 'Files', selected: true })).toBeVisible();
  await expect(page.getByText('const value42 = 42;').filter({ visible: true }).last()).toBeInViewport();
});

for (const kind of ['github', 'gitea'] as const) {
  test(`a comment on a line that was rewritten is marked outdated on ${kind}`, async ({
    app,
    page,
    startFake,
  }) => {
    const host = await startFake(kind);
    const pull = host.pull({ files: { 'a.ts': 'const first = 1;\n', 'b.ts': 'const kept = 1;\n' } });
    pull.lineComment('tern', { path: 'a.ts', line: 1, body: 'Why one?' });
    pull.lineComment('tern', { path: 'b.ts', line: 1, body: 'Fine.' });
    pull.push({ 'a.ts': 'const second = 2;\n' });
    await app.openPull(host, pull);

    const card = page.getByRole('article').filter({ hasText: 'Why one?' });
    await expect(card).toContainText(/Outdated.*const first = 1;/s);
    await expect(page.getByRole('article').filter({ hasText: 'Fine.' })).not.toContainText('Outdated');
    await expect(card.getByRole('button', { name: 'Reply' })).toHaveCount(kind === 'github' ? 1 : 0);
  });
}

const TWO_FILES = { 'a.ts': 'const first = 1;\n', 'b.ts': 'const second = 2;\n' };

test('a file-level thread opens its file in the diff', async ({ app, page, github }) => {
  const pull = github.pull({ files: TWO_FILES });
  pull.lineComment('tern', { path: 'b.ts', line: null, body: 'Split this file.' });
  await app.openPull(github, pull);
  await page.getByRole('button', { name: 'Show b.ts in the diff' }).tap();
  await expect(line(page, 'Added line 1')).toContainText('const second = 2;');
});

test('an outdated thread opens its file in the diff', async ({ app, page, github }) => {
  const pull = github.pull({ files: TWO_FILES });
  pull.lineComment('tern', { path: 'b.ts', line: 1, body: 'Why two?' });
  pull.push({ 'b.ts': 'const third = 3;\n' });
  await app.openPull(github, pull);
  await page.getByRole('button', { name: 'b.ts:1, Outdated' }).tap();
  await expect(line(page, 'Added line 1')).toContainText('const third = 3;');
});
