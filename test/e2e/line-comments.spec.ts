import { line, showNewCommits, showSinceReview, source } from './support/diff';
import { action, button, sheet, shown, tab, textbox, row } from './support/find';
import { expect, test } from './support/fixtures';
import { longPress } from './support/touch';

const PATH = 'src/limits.ts';
const EDITS = { 10: 'const tries = 5;\nconst pause = 200;\nconst ceiling = 9000;' };

const openOn = (host) =>
  host.pull({ title: 'Tune limits', before: { [PATH]: source(30) }, files: { [PATH]: source(30, EDITS) } });
const box = (page) => textbox(page, 'Line comment');
const card = (page, text: string) => page.getByRole('article').filter({ hasText: text });

async function write(page, name: string, text: string, then: string) {
  await longPress(line(page, name));
  await box(page).fill(text);
  await button(sheet(page), then).tap();
}

async function approveWithComments(page) {
  await action(page, 'Approve').tap();
  await button(page, 'Submit review').tap();
}

test('acceptance 6: a long press writes a line comment, which Conversation shows with its place', async ({
  app,
  page,
  github,
}) => {
  const pull = openOn(github);
  await app.openPull(github, pull, 'Files');
  await write(page, 'Added line 11', 'Why 200?', 'Send now');
  await expect(button(card(page, 'Why 200?'), 'Reply')).toBeVisible();
  await expect(card(page, 'Why 200?')).toHaveCount(1);
  await tab(page, 'Conversation').tap();
  await expect(card(page, 'Why 200?')).toContainText(`${PATH}:11`);
  expect(pull.lineComments).toMatchObject([
    { path: PATH, side: 'new', line: 11, body: 'Why 200?', commitId: pull.headSha },
  ]);
});

test('acceptance 7: Gitea shows line threads and offers no line comment', async ({ app, page, gitea }) => {
  const pull = openOn(gitea);
  pull.lineComment('tern', { path: PATH, line: 12, body: 'That is high.' });
  await app.openPull(gitea, pull, 'Files');
  await expect(card(page, 'That is high.')).toBeVisible();
  await longPress(line(page, 'Added line 11'));
  await line(page, 'Added line 10').tap();
  await expect(sheet(page)).toHaveCount(0);
  await expect(button(page, /^(Add comment|Reply)$/)).toHaveCount(0);
});

test('review 6: a deleted line, a range and a suggestion go out as one review', async ({
  app,
  page,
  github,
}) => {
  const pull = openOn(github);
  await app.openPull(github, pull, 'Files');
  await write(page, 'Removed line 10', 'Still used elsewhere.', 'Add to review');

  await line(page, 'Added line 11').tap();
  await line(page, 'Added line 10').tap();
  await expect(shown(page, 'Lines 10 to 11')).toBeVisible();
  await button(page, 'Add comment').tap();
  await box(page).fill('Make these settings.');
  await button(page, 'Add to review').tap();

  await longPress(line(page, 'Added line 12'));
  await button(page, 'Insert suggestion').tap();
  await expect(box(page)).toHaveValue('```suggestion\nconst ceiling = 9000;\n```');
  const suggestion = '```suggestion\nconst ceiling = 60_000;\n```';
  await box(page).fill(suggestion);
  await button(page, 'Add to review').tap();
  await expect(button(page, '3 pending')).toBeVisible();

  await approveWithComments(page);
  await expect(button(page, '3 pending')).toHaveCount(0);
  await expect(sheet(page)).toHaveCount(0);
  expect(github.requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
  expect(pull.reviews).toMatchObject([{ state: 'approved', commitId: pull.headSha }]);
  const place = { path: PATH, commitId: pull.headSha };
  expect(pull.lineComments).toMatchObject([
    { ...place, side: 'old', line: 10, body: 'Still used elsewhere.' },
    { ...place, side: 'new', line: 11, start: { side: 'new', line: 10 }, body: 'Make these settings.' },
    { ...place, side: 'new', line: 12, body: suggestion },
  ]);
});

test('review 7: a reply joins its thread, and its code leads to the line', async ({ app, page, github }) => {
  const pull = github.pull({ files: { 'a.ts': 'first();\n', 'b.ts': source(600) } });
  const thread = pull.lineComment('tern', { path: 'b.ts', line: 420, body: 'Is this right?' });
  pull.lineComment('tern', { path: 'b.ts', line: 90, body: 'And this?' });
  await app.openPull(github, pull);
  await button(page, 'Show b.ts:420 in the diff').tap();
  await expect(line(page, 'Added line 420')).toBeInViewport();

  await button(card(page, 'Is this right?'), 'Reply').tap();
  await textbox(page, 'Reply').fill('It is.');
  await button(sheet(page), 'Send').tap();
  await expect(card(page, 'Is this right?')).toContainText('It is.');
  expect(pull.lineComments.at(-1)).toMatchObject({ author: github.login, body: 'It is.', replyTo: thread });

  await tab(page, 'Conversation').tap();
  await button(page, 'Show b.ts:90 in the diff').tap();
  await expect(line(page, 'Added line 90')).toBeInViewport();
});

test('review 8: unsent comments survive Back, a restart, a refusal and a push', async ({
  app,
  page,
  github,
}) => {
  const pull = openOn(github);
  const openFiles = async () => {
    await row(page, 'Tune limits').tap();
    await tab(page, 'Files').tap();
    await expect(card(page, 'Five is many.')).toContainText('Pending');
    await expect(card(page, 'Half a thought')).toContainText('Draft');
  };
  await app.launch([github]);
  await row(page, 'Tune limits').tap();
  await tab(page, 'Files').tap();
  await write(page, 'Added line 10', 'Five is many.', 'Add to review');
  await write(page, 'Added line 12', 'Half a thought', 'Dismiss');
  await button(page, 'Back').tap();
  await openFiles();
  await app.restart();
  await openFiles();

  github.fail({ kind: 'status', status: 422, message: 'Not today' }, { match: /^POST/, times: 2 });
  await longPress(line(page, 'Added line 12'));
  await button(page, 'Send now').tap();
  await expect(sheet(page).getByRole('alert')).toContainText('Not today');
  await expect(box(page)).toHaveValue('Half a thought');
  await button(sheet(page), 'Dismiss').tap();
  await approveWithComments(page);
  await expect(sheet(page).getByRole('alert')).toContainText('Not today');
  await button(sheet(page), 'Dismiss').tap();

  pull.push({ [PATH]: `import 'a';\nimport 'b';\n${source(30, EDITS)}` });
  await showNewCommits(page);
  await longPress(line(page, 'Added line 14'));
  await expect(box(page)).toHaveValue('Half a thought');
  await button(page, 'Add to review').tap();
  await approveWithComments(page);
  await expect(sheet(page)).toHaveCount(0);
  expect(pull.lineComments).toMatchObject([
    { line: 12, body: 'Five is many.', commitId: pull.headSha },
    { line: 14, body: 'Half a thought', commitId: pull.headSha },
  ]);
});

test('a comment whose line a push rewrote is held back until it is given another', async ({
  app,
  page,
  github,
}) => {
  const pull = openOn(github);
  await app.openPull(github, pull, 'Files');
  await write(page, 'Added line 10', 'Five is many.', 'Add to review');
  pull.push({ [PATH]: source(30, { 10: 'const pause = 200;\nconst attempts = 5;' }) });
  await showNewCommits(page);
  await expect(card(page, 'Five is many.')).toContainText('Line changed');
  await expect(card(page, 'Five is many.')).toContainText('const tries = 5;');
  await approveWithComments(page);
  await expect(sheet(page)).toHaveCount(0);
  expect(pull.lineComments).toEqual([]);

  await button(page, 'Pick a line').tap();
  await line(page, 'Added line 11').tap();
  await button(page, 'Move here').tap();
  await button(page, 'Edit').tap();
  await button(page, 'Send now').tap();
  await expect(sheet(page)).toHaveCount(0);
  expect(pull.lineComments).toMatchObject([{ line: 11, body: 'Five is many.', commitId: pull.headSha }]);
});

test('a pending comment is written offline, edited, and discarded after a question', async ({
  app,
  page,
  github,
}) => {
  await app.openPull(github, openOn(github), 'Files');
  await expect(line(page, 'Line 9')).toBeVisible();
  await app.setOffline(true);
  await write(page, 'Line 9', 'First wording', 'Add to review');
  await button(page, '1 pending').tap();
  await button(sheet(page), 'Edit').tap();
  await box(page).fill('Second wording');
  await expect(button(page, 'Send now')).toBeDisabled();
  await button(page, 'Done').tap();
  await button(card(page, 'Second wording'), 'Discard').tap();
  await expect(shown(page, 'Discard this comment?')).toBeVisible();
  await button(page, 'Discard').tap();
  await expect(page.getByRole('article')).toHaveCount(0);
  await expect.poll(async () => JSON.stringify(await app.storage())).not.toContain('wording');
});

test('lines that the host would refuse or misplace take no comment', async ({ app, page, github }) => {
  const pull = openOn(github);
  pull.review(github.login, 'commented', 'Looked once.');
  pull.push({ [PATH]: source(30, { ...EDITS, 25: 'later();' }) });
  await app.openPull(github, pull, 'Files');
  await button(page, /^Show 6 lines above/).tap();
  await longPress(line(page, 'Line 2'));
  await expect(shown(page, /takes comments only on changed lines/)).toBeVisible();

  await showSinceReview(page);
  await longPress(line(page, 'Removed line 27'));
  await expect(shown(page, /Switch to All changes/)).toBeVisible();
  await write(page, 'Added line 27', 'When?', 'Send now');
  await expect(sheet(page)).toHaveCount(0);
  expect(pull.lineComments).toMatchObject([{ side: 'new', line: 27, body: 'When?' }]);
});
