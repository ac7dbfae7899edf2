import { defineConfig } from 'vitest/config';

// Apart from the other suites, because two Metro runs in one checkout empty each other's compiled styles.
export default defineConfig({
  test: { include: ['test/build/bundles.check.ts'], hookTimeout: 900_000, testTimeout: 60_000 },
});
