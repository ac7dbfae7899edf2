import { expect, test, type CDPSession, type Page } from '@playwright/test';
import { join } from 'node:path';
import type { Seed, SeededHost } from '@/dev/stand-ins/seed';

/** A fake host or the real Gitea as the test user, or what its `seed(overrides, token)` returns. */
type HostSource = SeededHost | { seed(): SeededHost };

interface LaunchOptions extends Omit<Seed, 'hosts'> {
  /** Where to start. The default is the Inbox. */
  path?: string;
}

interface PullSource {
  ref: { owner: string; repo: string; number: number };
}

const seedOf = (source: HostSource) => ('seed' in source ? source.seed() : source);

/** What a test does to the phone, as opposed to what it taps on `page`. */
export class App {
  private seed: Seed | null = null;
  private starts = 0;
  private session: CDPSession | null = null;

  constructor(
    private readonly page: Page,
    private readonly url: string,
  ) {}

  /** A fresh install, with these hosts saved and their tokens in the keychain. */
  async launch(hosts: HostSource[] = [], { path = '/', ...options }: LaunchOptions = {}): Promise<void> {
    if (this.seed) await this.uninstall();
    await this.start({ hosts: hosts.map(seedOf), ...options }, path);
  }

  /** A cold start at the Inbox or at `path`. As on a phone, storage and the keychain are kept. */
  async restart({ path = '/', ...options }: LaunchOptions = {}): Promise<void> {
    await this.start({ ...this.seed, keychain: await this.keychain(), ...options }, path);
  }

  /** A cold start on the pull request. The first one saves its host. */
  async openPull(host: HostSource, { ref }: PullSource, tab?: 'Files' | 'Checks'): Promise<void> {
    const { owner, repo, number } = ref;
    const path = `/pull?${new URLSearchParams({ hostId: seedOf(host).host.id, owner, repo, number: `${number}` })}`;
    await (this.seed ? this.restart({ path }) : this.launch([host], { path }));
    if (tab) await this.page.getByRole('tab', { name: tab }).tap();
  }

  /** Airplane mode. The app itself still loads, as it would from a phone's disk. */
  async setOffline(isOffline: boolean): Promise<void> {
    const context = this.page.context();
    // Not `context.setOffline`: it would cut the page off from its own files too.
    const elsewhere = new RegExp(`^(?!${this.url}/)http`);
    if (isOffline) await context.route(elsewhere, (route) => route.abort('internetdisconnected'));
    else await context.unroute(elsewhere);

    this.session ??= await context.newCDPSession(this.page);
    await this.session.send('Network.enable');
    await this.session.send('Network.overrideNetworkState', {
      offline: isOffline,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  }

  keychain(): Promise<Record<string, string>> {
    return this.page.evaluate(() => pullfinch.keychain.entries());
  }

  /** Everything in AsyncStorage. */
  storage(): Promise<Record<string, string>> {
    return this.page.evaluate(() => ({ ...localStorage }));
  }

  /** The system's theme. */
  async setTheme(colorScheme: 'light' | 'dark'): Promise<void> {
    await this.page.emulateMedia({ colorScheme });
    await expect(this.page.locator('html.dark')).toHaveCount(colorScheme === 'dark' ? 1 : 0);
  }

  /** Writes NAME-light.png and NAME-dark.png to SCREENSHOT_DIR, or else to test-results/screenshots. */
  async screenshots(name: string): Promise<void> {
    const folder = process.env.SCREENSHOT_DIR ?? join(test.info().project.outputDir, 'screenshots');
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.setTheme(colorScheme);
      await this.page.screenshot({ path: join(folder, `${name}-${colorScheme}.png`) });
    }
  }

  private async uninstall() {
    // A file of the app's origin on which no app runs that could write again.
    await this.page.goto(`${this.url}/metadata.json`);
    await this.page.evaluate(() => [localStorage, sessionStorage].forEach((storage) => storage.clear()));
  }

  private async start(seed: Seed, path: string) {
    this.seed = seed;
    await this.page.addInitScript(
      (latest) => {
        // The scripts of earlier starts run too, in no fixed order.
        if (latest.start > (globalThis.pullfinchSeed?.start ?? 0)) globalThis.pullfinchSeed = latest;
      },
      { ...seed, start: ++this.starts },
    );
    await this.page.goto(this.url + path);
    await this.page.locator('[role=button], [role=tab], button').first().waitFor({ state: 'attached' });
  }
}
