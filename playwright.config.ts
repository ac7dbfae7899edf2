import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import { findChromium, PHONE } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/global-setup.ts',
  fullyParallel: true,
  // The extra worker uses the CPU while another one waits for a timer or a server.
  workers: availableParallelism() + 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // A tap during a sheet's opening animation can land on the neighbouring control.
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
});
