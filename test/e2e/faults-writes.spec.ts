import { action, actionBar, button, radio, refreshPull, sheet, shown, textbox } from './support/find';
import { expect, test } from './support/fixtures';

const WRITE = /^(POST|PUT) /;
const writesTo = ({ requests }) => requests.filter(({ method }) => method !== 'GET');

/** Two taps in one task, before anything is drawn again. */
const doubleTap = (target) => target.evaluate((element) => [element.click(), element.click()]);

for (const kind of ['github', 'gitea'] as const) {
  test(`fault 4: a write whose answer is lost exists once, on ${kind}`, async ({ app, page, startFake }) => {
    const host = await startFake(kind);
    const pull = host.pull({});
    const loseNextAnswer = () => host.fail({ kind: 'dropAfterWrite' }, { match: WRITE, times: 1 });
    await app.openPull(host, pull);

    loseNextAnswer();
    await textbox(page, 'Add a comment').fill('Said once');
    await button(page, 'Send').tap();
    await expect(shown(page, 'The server did not answer')).toBeVisible();
    await app.openPull(host, pull);
    await expect(textbox(page, 'Add a comment')).toHaveValue('Said once');
    await button(page, 'Send').tap();
    await expect(textbox(page, 'Add a comment')).toHaveValue('');
    expect(pull.comments).toMatchObject([{ body: 'Said once' }]);

    loseNextAnswer();
    await action(page, 'Request changes').tap();
    await textbox(page, 'Summary').fill('Objected once');
    await button(page, 'Submit review').tap();
    await expect(sheet(page)).toContainText('The server did not answer');
    await expect(textbox(page, 'Summary')).toHaveValue('Objected once');
    await button(page, 'Submit review').tap();
    await expect(sheet(page)).toBeHidden();
    expect(pull.reviews).toMatchObject([{ body: 'Objected once' }]);

    loseNextAnswer();
    await action(page, 'Merge').tap();
    await button(page, 'Confirm').tap();
    await expect(actionBar(page)).toContainText('Merged');
    expect(writesTo(host)).toHaveLength(3);
  });
}

test('fault 4: a write that never arrived is sent again, although its words were said before', async ({
  app,
  page,
  github,
}) => {
  const pull = github.pull({});
  pull.comment(github.login, '/retest');
  await app.openPull(github, pull);
  const mend = github.fail({ kind: 'drop' }, { match: WRITE });
  await textbox(page, 'Add a comment').fill('/retest');
  await button(page, 'Send').tap();
  await expect(shown(page, 'The server did not answer')).toBeVisible();
  mend();
  await button(page, 'Send').tap();
  await expect(textbox(page, 'Add a comment')).toHaveValue('');
  expect(pull.comments).toHaveLength(2);
});

test('fault 4: a write made anew is not taken for the retry of a lost one', async ({ app, page, github }) => {
  const pull = github.pull({});
  github.fail({ kind: 'dropAfterWrite' }, { match: WRITE, times: 2 });
  await app.openPull(github, pull);
  await action(page, 'Approve').tap();
  await button(sheet(page), 'Dismiss').tap();
  await expect(actionBar(page)).toContainText('Approved');
  await textbox(page, 'Add a comment').fill('/retest');
  await button(page, 'Send').tap();
  await expect(page.getByRole('article').filter({ hasText: '/retest' })).toBeVisible();
  await textbox(page, 'Add a comment').clear();

  pull.request(github.login);
  await refreshPull(page);
  await action(page, 'Approve').tap();
  await expect.poll(() => pull.reviews).toHaveLength(2);
  await textbox(page, 'Add a comment').fill('/retest');
  await button(page, 'Send').tap();
  await expect.poll(() => pull.comments).toHaveLength(2);
});

test('fault 4: another review of mine is not taken for the one being sent', async ({ app, page, github }) => {
  const pull = github.pull({});
  const bodies = () => pull.reviews.map(({ body }) => body);
  async function submit(verdict, text, fault?) {
    if (fault) github.fail({ kind: fault }, { match: WRITE });
    await action(page, 'Request changes').tap();
    await radio(sheet(page), verdict).tap();
    await textbox(page, 'Summary').fill(text);
    await button(page, 'Submit review').tap();
    if (fault) {
      await expect(sheet(page)).toContainText('The server did not answer');
      github.clearFaults();
      await button(sheet(page), 'Dismiss').tap();
    }
    await expect(sheet(page)).toBeHidden();
  }
  await app.openPull(github, pull);

  await submit('Comment', 'A thought', 'drop');
  pull.lineComment(github.login, { path: 'src/retry.ts', line: 4, body: 'An aside' });
  await submit('Comment', 'A thought', 'dropAfterWrite');
  await submit('Comment', 'A thought');
  expect(bodies()).toEqual(['', 'A thought']);

  await submit('Request changes', 'Not yet', 'dropAfterWrite');
  await textbox(page, 'Add a comment').clear();
  await submit('Request changes', 'Not yet');
  expect(bodies().slice(2)).toEqual(['Not yet', 'Not yet']);
});

test('fault 4: leaving the screen during a retry sends nothing twice', async ({ app, page, github }) => {
  const pull = github.pull({});
  pull.comment('wren', 'Ready now');
  await app.openPull(github, pull);
  await expect(shown(page, 'Ready now')).toBeVisible();
  const answer = github.fail({ kind: 'hang' }, { match: '/timeline' });
  github.fail({ kind: 'dropAfterWrite' }, { match: WRITE, times: 1 });
  await textbox(page, 'Add a comment').fill('Said once');
  await button(page, 'Send').tap();
  await expect(shown(page, 'The server did not answer')).toBeVisible();
  await button(page, 'Send').tap();
  await button(page, 'Back').tap();
  await expect(textbox(page, 'Add a comment')).toHaveCount(0);
  answer();
  await expect.poll(async () => Object.keys(await app.storage()).join()).not.toContain('drafts/');
  expect(writesTo(github)).toHaveLength(1);
});

test('fault 4: a double tap sends once', async ({ app, page, github }) => {
  const pull = github.pull({});
  await app.openPull(github, pull);
  await textbox(page, 'Add a comment').fill('Once');
  await doubleTap(button(page, 'Send'));
  await expect(textbox(page, 'Add a comment')).toHaveValue('');
  await doubleTap(action(page, 'Approve'));
  await expect(actionBar(page)).toContainText('Approved');
  await action(page, 'Merge').tap();
  await doubleTap(button(page, 'Confirm'));
  await expect(actionBar(page)).toContainText('Merged');
  expect(writesTo(github).map(({ path }) => path.split('/').pop())).toEqual(['comments', 'reviews', 'merge']);
});

async function pushBeforeMerge({ app, page }, host) {
  const pull = await (await host.repo('harbor/raced')).pull({ files: { 'a.txt': 'what was read\n' } });
  await pull.whenMergeable?.();
  await app.openPull(host, pull, 'Files');
  await expect(shown(page, 'what was read')).toBeVisible();
  await action(page, 'Merge').tap();
  // The request waits for the push, so that no read can warn the app first.
  let held;
  await page.route('**/merge', (route) => void (held = route));
  await button(page, 'Confirm').tap();
  await expect.poll(() => held !== undefined).toBe(true);
  await pull.push({ 'a.txt': 'what was slipped in\n' });
  await pull.whenMergeable?.();
  await held.continue();

  await expect(sheet(page).getByRole('alert')).toContainText('New commits were pushed');
  await expect(button(page, 'Confirm')).toBeDisabled();
  expect(((await pull.read?.()) ?? pull).state).toBe('open');
  await button(sheet(page), 'Show').tap();
  await expect(shown(page, 'what was slipped in')).toBeVisible();
}

test('fault 5: a push between reading and Merge merges nothing', ({ app, page, github }) =>
  pushBeforeMerge({ app, page }, github));

test('fault 5: the same on real Gitea', ({ app, page, realGitea }) =>
  pushBeforeMerge({ app, page }, realGitea));

test('an approval carries the commit that was shown, even when a newer one is known', async ({
  app,
  page,
  github,
}) => {
  const pull = github.pull({});
  const { headSha } = pull;
  await app.openPull(github, pull);
  await expect(action(page, 'Approve')).toBeVisible();
  pull.push({ 'late.txt': 'late\n' });
  await refreshPull(page);
  await expect(shown(page, 'New commits')).toBeVisible();
  await action(page, 'Approve').tap();
  await expect(action(page, 'Approve')).toBeDisabled();
  expect(pull.reviews).toMatchObject([{ commitId: headSha }]);
});

test('a write that fails after its screen has closed is reported', async ({ app, page, github }) => {
  const answer = github.fail({ kind: 'hang' }, { match: WRITE });
  github.fail({ kind: 'status', status: 422 }, { match: WRITE });
  await app.openPull(github, github.pull({}));
  await action(page, 'Approve').tap();
  await expect.poll(() => writesTo(github)).toHaveLength(1);
  await button(page, 'Back').tap();
  await expect(actionBar(page)).toBeHidden();
  answer();
  await expect(shown(page, 'Sending to harbor/dispatch #1 failed: The server refused')).toBeVisible();
});
