import { test as baseTest, expect } from '@playwright/test';

import { i18n } from '@/i18n';

import { TEST_LOGINS } from '../../../dev/testLogins';
import { startServerProcess } from '../../support/startServerProcess';
import { signIn } from '../../support/testClient';
import { findHorizontalOverflow, findSeriousAxeViolations, findUntranslatedText } from './screenChecks';
import { storePreviewSession } from './storePreviewSession';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
const SAFE_AREA_INSETS = { top: 32, bottom: 16 };

function waitForPaint(page) {
  return page.evaluate(async () => {
    await Promise.allSettled(
      document
        .getAnimations()
        .filter((animation) => animation.effect.getTiming().iterations === 1)
        .map((animation) => animation.finished),
    );
    // A resize reaches a sheet's position through several layout events, one a frame.
    for (let frameIndex = 0; frameIndex < 6; frameIndex++) await new Promise(requestAnimationFrame);
  });
}

async function saveScreenshots(page, pathPrefix) {
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await page.screenshot({ path: `${pathPrefix}.${colorScheme}.png`, animations: 'disabled' });
  }
}

function createAppDriver({ page, server, language, colorScheme }) {
  const findControl = (role, name) => page.getByRole(role, { name, exact: true }).last();
  const findField = (label) =>
    page.getByLabel(label, { exact: true }).and(page.locator('input:visible, textarea:visible')).last();
  return {
    findControl,
    findField,
    pressControl: (role, name) => findControl(role, name).click(),
    pressButton: (name) => findControl('button', name).click(),
    /** Presses the first button whose name contains `text`, such as a list row. */
    pressRow: (text) => page.getByRole('button', { name: text }).first().click(),
    enterText: (label, text) => findField(label).fill(text),
    waitForText: (text) => expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible(),

    /** Opens the app at `path`. With `client`, it is already signed in as that client's member. */
    async open(client?, path = '/') {
      await storePreviewSession(page, server.url, client?.session);
      await page.goto(path);
    },

    /** Checks the present screen at both widths. With SCREENSHOTS=1, also saves it in both themes. */
    async checkScreen(name) {
      await page.mouse.move(0, 0);
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport);
        await waitForPaint(page);
        expect.soft(await findHorizontalOverflow(page), `overflow on ${name} at ${viewport.width}`).toEqual([]);
        if (process.env.SCREENSHOTS) await saveScreenshots(page, `screenshots/${name}.${language}.${viewport.width}`);
      }
      await page.emulateMedia({ colorScheme });
      await waitForPaint(page);
      expect.soft(await findUntranslatedText(page), `untranslated text on ${name}`).toEqual([]);
      expect.soft(await findSeriousAxeViolations(page), `axe findings on ${name}`).toEqual([]);
    },
  };
}

export const test = baseTest.extend({
  /** A seeded server for each worker. Its tests share the seeded organisation, one after another. */
  server: [
    async ({}, provide) => {
      const server = await startServerProcess({ isSeeded: true });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 240_000 },
  ],
  manager: [async ({ server }, provide) => provide(await signIn(server.url, TEST_LOGINS.manager)), { scope: 'worker' }],
  staff: [async ({ server }, provide) => provide(await signIn(server.url, TEST_LOGINS.staff)), { scope: 'worker' }],

  /** Translates into the project's language. */
  t: ({}, provide, { project }) => provide(i18n.getFixedT(project.name)),

  async app({ page, server, colorScheme }, provide, { project }) {
    const consoleErrors = [];
    page.on('pageerror', (error) => consoleErrors.push(error.message));
    page.on('console', (message) => {
      // Chromium itself logs each refused or offline request, which the app handles.
      if (message.type() === 'error' && !/^Failed to load resource|^WebSocket connection/.test(message.text())) {
        consoleErrors.push(message.text());
      }
    });
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    // A preview served by Metro would otherwise reload in the middle of a test when a file is saved.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await server.setDoorResponseMode('confirm');
    await server.setClockOffset(0);

    await provide(createAppDriver({ page, server, language: project.name, colorScheme }));

    expect(consoleErrors).toEqual([]);
  },
});

export { expect };
