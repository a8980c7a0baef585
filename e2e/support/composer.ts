import { expect, tap } from './app';

/** The link that this button opens. It is not followed, since the browser's own prompt would block the page. */
export async function linkOf(page, button) {
  await page.evaluate(() => void (window.open = (...opened) => (globalThis.opened = opened)));
  await tap(page, button);
  const [link, target] = await (await page.waitForFunction(() => globalThis.opened)).jsonValue();
  expect(target, 'webmail must not take the place of the app').toBe('_blank');
  return link;
}
