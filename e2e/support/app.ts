import { test as base, expect } from '@playwright/test';
import { storedAfter } from '../../app/test/memory-disk';
import { serveApp, storeOnDevice } from './browser';

export { expect };
export { home, twoZoneMeter } from '../../app/test/homes';
export { checkLook } from './look';

export const test = base.extend({
  server: [
    // Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await serveApp({ SUPPORT_EMAIL: 'support@example.com' });
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.stack));
    await use(page);
    expect(errors).toEqual([]);
  },
});

/** Opens the app on a device that holds these edits. The clock starts at noon on `today`, and runs. */
export async function startApp(page, edits = [], { path = '/', today = '' } = {}) {
  if (today) await page.clock.setSystemTime(`${today}T11:00:00Z`);
  if (edits.length > 0) await storeOnDevice(page, await storedAfter(edits));
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
}

const named = (name) => ({ name, exact: typeof name === 'string' });

/** Of several controls with one name, the last is in the dialog or sheet on top. */
export const tap = (page, name, role = 'button') => page.getByRole(role, named(name)).last().click();

export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last();

export const fill = (page, label, text) => field(page, label).fill(text);

export const shown = (page, text) =>
  page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });

export const see = (page, text) => expect(shown(page, text).first()).toBeVisible();

export const historyRow = (page, day) => page.getByRole('button', { name: new RegExp(`^${day}`) });
