import {
  action,
  actionBar,
  button,
  radio,
  refreshPull,
  row,
  sheet,
  shown,
  tab,
  textbox,
} from './support/find';
import { expect, test } from './support/fixtures';

test('acceptance 9: the default method is preselected, and another can be chosen', async ({
  app,
  page,
  github,
}) => {
  const pull = github.pull({});
  await app.openPull(github.seed({ defaultMergeMethod: 'squash' }), pull);
  await action(page, 'Merge').tap();
  await expect(radio(page, 'Squash')).toBeChecked();
  await radio(page, 'Rebase').tap();
  await button(page, 'Confirm').tap();
  await expect(actionBar(page)).toContainText('Merged');
  expect([pull.state, pull.merged.method, pull.branchDeleted]).toEqual(['merged', 'rebase', false]);
});

test('a refusal is shown verbatim and keeps the message', async ({ app, page, gitea }) => {
  const pull = gitea.repo('infra/dns', { methods: ['squash'] }).pull({});
  gitea.fail({ kind: 'mergeRefusal', message: 'Frozen <until> Monday' }, { match: /POST .*merge/, times: 1 });
  await app.openPull(gitea, pull);
  await action(page, 'Merge').tap();
  await expect(radio(page, 'Rebase')).toBeDisabled();
  await textbox(page, 'Message (optional)').fill('Short title\n\nThe reason.');
  await button(page, 'Confirm').tap();
  await expect(sheet(page).getByRole('alert')).toContainText('Frozen <until> Monday');
  await expect(button(sheet(page), 'Open in browser')).toBeVisible();

  await page.getByRole('checkbox', { name: /^Delete/ }).tap();
  await button(page, 'Confirm').tap();
  await expect(actionBar(page)).toContainText('Merged');
  expect(pull.merged).toMatchObject({ method: 'squash', title: 'Short title', message: 'The reason.' });
  expect(pull.branchDeleted).toBe(true);
});

async function updateBlockedBranch({ app, page }, host) {
  const repo = await host.repo('harbor/guarded', {
    protection: { approvals: 2, checks: ['lint'], upToDate: true },
  });
  const pull = await repo.pull({
    title: 'Guarded change',
    author: host.login,
    reviewers: [],
    files: { 'a.txt': 'a\n' },
  });
  await pull.review('tern', 'approved');
  await pull.review('wren', 'changes_requested', 'Not yet');
  await repo.commit({ 'b.txt': 'b\n' });
  await pull.whenMergeable?.();
  const headOf = async () => (await pull.read?.())?.head.sha ?? pull.headSha;
  const oldHead = await headOf();
  const reasons = [
    'Approved by tern',
    'Changes requested by wren',
    'has not passed: lint',
    'Behind the base branch',
  ];

  await app.launch([host]);
  await tab(page, 'Mine').tap();
  for (const reason of reasons) await expect(row(page, 'Guarded change')).toContainText(reason);
  await row(page, 'Guarded change').tap();
  await expect(action(page, 'Approve')).toBeDisabled();
  await action(page, 'Merge').tap();
  for (const reason of reasons) await expect(sheet(page)).toContainText(reason);

  await button(page, 'Update branch').tap();
  await button(sheet(page), 'Show').tap();
  expect(await headOf()).not.toBe(oldHead);
  await action(page, 'Merge').tap();
  await expect(sheet(page)).toContainText('has not passed: lint');
  await expect(sheet(page)).not.toContainText('Behind');
}

test('review 11: a blocked merge names its reason, and Update branch clears behind', ({
  app,
  page,
  github,
}) => updateBlockedBranch({ app, page }, github));

test('review 11: the same on real Gitea', ({ app, page, realGitea }) =>
  updateBlockedBranch({ app, page }, realGitea));

for (const kind of ['github', 'gitea'] as const) {
  test(`Close asks first, and Reopen undoes it, on ${kind}`, async ({ app, page, startFake }) => {
    const host = await startFake(kind);
    const pull = host.pull({});
    await app.openPull(host, pull);
    await action(page, 'Close').tap();
    expect(pull.state).toBe('open');
    await button(page, 'Close pull request').tap();
    await action(page, 'Reopen').tap();
    expect(pull.state).toBe('closed');
    await button(page, 'Reopen pull request').tap();
    await expect(action(page, 'Approve')).toBeVisible();
    expect(pull.state).toBe('open');
  });

  test(`a new request or a push brings Approve back, on ${kind}`, async ({ app, page, startFake }) => {
    const host = await startFake(kind);
    const pull = host.pull({});
    await app.openPull(host, pull);
    for (const change of [() => pull.request(host.login), () => pull.push({ 'new.txt': 'new\n' })]) {
      await action(page, 'Approve').tap();
      await expect(actionBar(page)).toContainText('Approved');
      expect(pull.reviews.at(-1)).toMatchObject({ state: 'approved', commitId: pull.headSha });
      change();
      await refreshPull(page);
      await expect(action(page, 'Approve')).toBeVisible();
    }
    await expect(shown(page, 'New commits')).toBeVisible();
  });

  test(`a review begun on the website is offered and submitted whole, on ${kind}`, async ({
    app,
    page,
    startFake,
  }) => {
    const host = await startFake(kind);
    const pull = host.pull({});
    pull.review(host.login, 'pending', '', [{ path: 'src/retry.ts', line: 4, body: 'From my desk' }]);
    await app.openPull(host, pull);
    await action(page, 'Approve').tap();
    await expect(sheet(page)).toContainText('including its 1 line comment');
    await button(page, 'Submit review').tap();
    await expect(shown(page, 'From my desk')).toBeVisible();
    expect(pull.reviews.map(({ state }) => state)).toEqual(['approved']);
  });
}

test('an approved pull request leaves Needs review although the search still lists it', async ({
  app,
  page,
  github,
}) => {
  github.pull({ title: 'Lagging one' });
  let firstAnswer;
  github.fail({ kind: 'rewrite', edit: (json) => (firstAnswer ??= json) }, { match: 'review-requested' });
  await app.launch([github]);
  await row(page, 'Lagging one').tap();
  await action(page, 'Approve').tap();
  await expect(actionBar(page)).toContainText('Approved');
  await button(page, 'Back').tap();
  const searched = page.waitForResponse(/review-requested/);
  await button(page, 'Refresh').tap();
  await searched;
  await expect(shown(page, 'Nothing waiting')).toBeVisible();
});
