import { LANGUAGE_NAMES } from '@/lib/i18n/languages';
import { radio, row, shown, tab } from './support/find';
import { expect, test } from './support/fixtures';
import { translator } from './tour/words';

test('a new language redraws the screens that are already open, and is kept', async ({
  app,
  page,
  github,
  gitea,
}) => {
  github.repo('harbor/dispatch').pull({ title: 'Retry delivery', author: github.login, reviewers: [] });
  gitea.fail({ kind: 'unauthorized' });
  await app.launch([github, gitea]);
  await tab(page, 'Mine').tap();
  await expect(row(page, 'Retry delivery')).toContainText('No approval yet');

  let t = translator('en');
  for (const [language, age] of [
    ['de', /\d\sStd\./],
    ['es', /\d\sh/],
    ['zh', /\d小时前/],
    ['fr', /\d\sh/],
  ] as const) {
    await tab(page, t('settings.title')).tap();
    await row(page, t('settings.language')).tap();
    await radio(page, LANGUAGE_NAMES[language]).tap();
    t = translator(language);
    await tab(page, t('inbox.title')).tap();
    await expect(row(page, 'Retry delivery')).toContainText(t('merge.noVerdict'));
    await expect(row(page, 'Retry delivery')).toContainText(age);
    await expect(page.getByRole('alert')).toContainText(t('failure.unauthorized'));
  }

  await app.restart();
  await expect(tab(page, 'Réglages')).toBeVisible();
});

for (const [locale, welcome] of Object.entries({
  'es-MX': 'Una sola bandeja.',
  'zh-Hans-CN': '一个收件箱。',
  'ja-JP': 'One inbox.',
})) {
  test.describe(locale, () => {
    test.use({ locale });
    test('the app starts in the phone’s language, or else in English', async ({ app, page }) => {
      await app.launch();
      await expect(shown(page, welcome)).toBeVisible();
    });
  });
}
