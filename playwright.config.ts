import { defineConfig } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from './test/browser/support/chromium';

const EXPORTED_PREVIEW_URL = 'http://localhost:8090';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.PREVIEW_URL ?? EXPORTED_PREVIEW_URL,
    launchOptions: CHROMIUM_LAUNCH_OPTIONS,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: Number(process.env.SCREENSHOT_SCALE ?? 1),
    timezoneId: 'Asia/Shanghai',
    permissions: ['clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
  },
  // Contrast depends on the theme and names on the language, so two projects give axe all of both.
  projects: [
    { name: 'en', use: { locale: 'en-GB', colorScheme: 'light' } },
    { name: 'zh', use: { locale: 'zh-CN', colorScheme: 'dark' } },
  ],
  // PREVIEW_URL names a preview that is already running, such as that of `npm run dev`.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: 'npm run export:preview && sirv dev/preview/dist --single --quiet --port 8090',
        url: EXPORTED_PREVIEW_URL,
        timeout: 600_000,
      },
});
