import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': `${import.meta.dirname}/src` } },
  test: {
    include: ['{domain,server}/src/**/*.test.ts', 'dev/**/*.test.ts', 'test/{door,sync,release}/**/*.test.ts'],
    globalSetup: 'test/release/buildServer.ts',
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Differs from every organisation's zone, so that a result that depends on the process's zone fails.
    env: { TZ: 'America/Los_Angeles' },
  },
});
