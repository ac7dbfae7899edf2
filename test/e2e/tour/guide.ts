import { expect, type Locator, type Page } from '@playwright/test';
import { DEMO_HOSTS } from '@/dev/demo/hosts';
import type { startFakeHost } from '@/dev/fakes/serve';
import type { Language } from '@/lib/i18n/languages';
import type { App } from '../support/app';
import { button, row, sheet, tab } from '../support/find';
import { translator } from './words';

interface Fixtures {
  app: App;
  page: Page;
  startFake: typeof startFakeHost;
}

export type Guide = ReturnType<typeof createGuide>;

/** Resolves once the fonts are in and the page has not changed for a few frames. */
export async function stillness() {
  await document.fonts.ready;
  let quietFrames = 0;
  const changes = new MutationObserver(() => (quietFrames = 0));
  changes.observe(document.body, { subtree: true, childList: true, attributes: true });
  // A tapped control stays dimmed for a moment.
  while (quietFrames++ < 4 || document.querySelector('[role]:active:not([role=dialog])'))
    await new Promise(requestAnimationFrame);
  changes.disconnect();
}

/** Scrolls every drawn list on by most of its height, and from its end back to its top. */
function scrollOn() {
  for (const list of document.querySelectorAll('div')) {
    if (getComputedStyle(list).overflowY !== 'auto' || !list.checkVisibility({ visibilityProperty: true }))
      continue;
    const isAtEnd = list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
    list.scrollTop = isAtEnd ? 0 : list.scrollTop + list.clientHeight * 0.8;
  }
}

/** The moves of the tour, in any language and on any screen. `look` is called at each stop. */
export function createGuide(
  { app, page, startFake }: Fixtures,
  language: Language,
  look: (stop: string) => Promise<void>,
) {
  const t = translator(language);

  /** Lists draw only the rows near the screen. */
  async function scrollTo(target: Locator) {
    await expect(async () => {
      await page.evaluate(stillness);
      if (await target.first().isVisible()) return;
      await page.evaluate(scrollOn);
      throw new Error(`${target} is not drawn.`);
    }).toPass({ intervals: [50], timeout: 30_000 });
    return target.first();
  }

  async function stop(name: string, ...awaited: Locator[]) {
    for (const locator of awaited) await expect(locator.first()).toBeVisible();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await page.evaluate(stillness);
    await look(name);
  }

  const tap = async (name: string | RegExp) => (await scrollTo(button(page, name))).tap();

  return {
    ...{ app, page, t, scrollTo, stop, tap },
    openTab: (title: string) => tab(page, title).tap(),
    openRow: async (title: string) => (await scrollTo(row(page, title))).tap(),
    back: () => tap(t('common.back')),

    async visitSheet(name: string, opener: string | RegExp) {
      await tap(opener);
      await stop(name, sheet(page));
      await button(sheet(page), t('common.dismiss')).tap();
    },

    /** Starts the app on the demo's hosts, and returns them by id. */
    async launchDemo() {
      const hosts = await Promise.all(
        DEMO_HOSTS.map(async ({ kind, saved, fill }, index) => {
          const fake = await startFake(kind);
          fill(fake);
          return { fake, seed: fake.seed({ ...saved, createdAt: new Date(index).toISOString() }) };
        }),
      );
      await app.launch(hosts.map(({ seed }) => seed));
      return Object.fromEntries(hosts.map(({ fake, seed }) => [seed.host.id, fake]));
    },
  };
}
