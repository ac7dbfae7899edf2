import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';

const PIXEL = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);
const BADGE =
  '<svg xmlns="http://www.w3.org/2000/svg" width="140" height="20"><rect width="140" height="20" fill="green"/></svg>';

const BOT_DESCRIPTION = `Bumps [backoff](https://packages.test/backoff) from 2.4.1 to 3.0.0.
<!-- bot-state: eyJ2IjozfQ== -->

| Package | Change | Age | Adoption | Confidence |
|---|---|--:|:-:|---|
| [backoff](https://packages.test/backoff) | \`2.4.1\` -> \`3.0.0\` | 12 days | 38% | Very high |

> [!WARNING]
> This is a major release.

<details>
<summary>Release notes</summary>
<p><em>Sourced from <a href="https://packages.test/backoff/releases">backoff's releases</a>.</em></p>
<blockquote>
<h2>v3.0.0</h2>
<ul>
<li>:boom: Drop <code>Timer&lt;T&gt;</code> by <a href="https://packages.test/tern"><code>@&#8203;tern</code></a></li>
<li>Add jitter</li>
</ul>
</blockquote>
<details>
<summary>Migration</summary>

\`\`\`ts
const wait = backoff({ base: 200, jitter: true, label: 'a line that is wider than the phone' });
\`\`\`

</details>
</details>
<br />

---

- [x] Tests pass
  - [ ] <!-- rebase-check -->Rebase this pull request
`;

const boxOf = async (locator: Locator) => (await locator.boundingBox())!;
const colorOf = (locator: Locator) => locator.evaluate((element) => getComputedStyle(element).color);

test('review 9: a bot’s description has nested details, a table and tasks', async ({ app, page, github }) => {
  await app.openPull(github, github.pull({ body: BOT_DESCRIPTION }));
  const card = page.getByRole('article').first();

  await expect(card.getByRole('columnheader')).toHaveText([
    'Package',
    'Change',
    'Age',
    'Adoption',
    'Confidence',
  ]);
  const lastCell = card.getByRole('cell', { name: 'Very high' });
  expect((await boxOf(lastCell)).x).toBe((await boxOf(card.getByRole('columnheader').last())).x);
  await expect(lastCell).not.toBeInViewport();
  await card.getByRole('cell').first().hover();
  await page.mouse.wheel(400, 0);
  await expect(lastCell).toBeInViewport();

  await expect(card.getByText('Warning', { exact: true })).toBeVisible();
  const [done, open] = await card.getByRole('checkbox').all();
  await expect(done).toBeChecked();
  await expect(open).not.toBeChecked();
  expect((await boxOf(open)).x).toBeGreaterThan((await boxOf(done)).x);
  await app.screenshots('bot-description');

  await expect(card).not.toContainText('v3.0.0');
  await card.getByRole('button', { name: 'Release notes' }).tap();
  await expect(card.getByRole('heading', { name: 'v3.0.0' })).toBeVisible();
  await expect(card.getByRole('listitem').first()).toContainText('💥 Drop Timer<T> by');
  await expect(card).not.toContainText('const wait');
  await card.getByRole('button', { name: 'Migration' }).tap();
  const keyword = card.getByText('const', { exact: true });
  expect(await colorOf(keyword)).not.toBe(await colorOf(keyword.locator('..')));
  await expect(card).not.toContainText(/bot-state|rebase-check|<\/|\[!|\[x\]|---/);
  await app.screenshots('bot-description-open');
});

test('a third party’s SVG badge waits for a tap', async ({ app, page, github }) => {
  const asked: Record<string, string>[] = [];
  await page.route('https://badges.test/**', (route) => {
    asked.push(route.request().headers());
    return route.fulfill({ contentType: 'image/svg+xml', body: BADGE });
  });
  await app.openPull(
    github,
    github.pull({ body: '![coverage](https://badges.test/coverage.svg)\n\n> - item' }),
  );

  await expect(page.getByRole('listitem')).toContainText('item');
  expect(asked).toEqual([]);
  await page.getByRole('button', { name: 'coverage: load from badges.test' }).tap();
  await expect
    .poll(() => boxOf(page.getByRole('link', { name: 'coverage' })))
    .toMatchObject({ width: 140, height: 20 });
  expect(JSON.stringify(asked)).not.toContain(github.token);
});

test('a private GitHub attachment loads from a signed address that is not stored', async ({
  app,
  page,
  github,
}) => {
  const pull = github
    .repo('harbor/vault', { private: true })
    .pull({ body: `<img width="200" alt="Login" src="${github.attach(PIXEL)}">` });
  await app.openPull(github, pull);

  const image = page.getByRole('img', { name: 'Login' });
  await expect(image).toHaveJSProperty('naturalWidth', 1);
  const { search } = new URL((await image.getAttribute('src'))!);
  expect(search).not.toBe('');
  expect(JSON.stringify(await app.storage())).not.toContain(search);
});

test('images and references keep a Gitea’s port and sub-path', async ({ app, page, startFake }) => {
  const gitea = await startFake('gitea', { subPath: '/gitea' });
  const repoUrl = `${gitea.baseUrl}/harbor/dispatch`;
  await page.route(`${repoUrl}/attachments/1`, (route) =>
    route.fulfill({ contentType: 'image/png', body: PIXEL }),
  );
  await page.context().route(`${repoUrl}/issues/99`, (route) => route.fulfill({ body: 'An issue' }));
  gitea.pull({ number: 3, title: 'The earlier attempt' });
  await app.openPull(
    gitea,
    gitea.pull({
      number: 4,
      body: '![Chart](/attachments/1) ![Gone](/attachments/2)\n\nFixes #99, after #3.',
    }),
  );

  await expect(page.getByRole('img', { name: 'Chart' })).toHaveJSProperty('naturalWidth', 1);
  await expect(page.getByRole('button', { name: 'Gone could not be loaded' })).toBeVisible();

  await page.getByRole('link', { name: '#3' }).tap();
  await expect(page.getByRole('heading', { name: 'The earlier attempt' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await page.getByRole('link', { name: '#99' }).tap();
  await expect(page).toHaveURL(`${repoUrl}/issues/99`);
});

test('HTML is shown and never executed', async ({ app, page, github }) => {
  const body =
    'Returns Vec<T>. <a href="javascript:window.ran=1">Tap</a>\n\n<script>window.ran = 1</script>\n\n<img src="x" onerror="window.ran=1">';
  await app.openPull(github, github.pull({ body }));

  const card = page.getByRole('article').first();
  await expect(card).toContainText('Returns Vec<T>. Tap');
  await expect(card).toContainText('<script>window.ran = 1</script>');
  await expect(card.getByRole('button', { name: 'could not be loaded' })).toBeVisible();
  await expect(card.getByRole('link')).toHaveCount(0);
  expect(await page.evaluate(() => 'ran' in window)).toBe(false);
});

test('a very long list is drawn a portion at a time', async ({ app, page, github }) => {
  const body = Array.from({ length: 300 }, (_, index) => `- Change ${index + 1}`).join('\n');
  await app.openPull(github, github.pull({ body }));

  await expect(page.getByText('Change 1', { exact: true })).toBeVisible();
  expect(await page.getByRole('listitem').count()).toBeLessThan(300);
  await page.getByRole('button', { name: 'Show more' }).tap();
  await expect(page.getByRole('listitem')).toHaveCount(300);
});
