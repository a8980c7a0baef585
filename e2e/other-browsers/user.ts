import { writeFile } from 'node:fs/promises';
import { test as base, expect } from '@playwright/test';
import { serveApp } from '../support/browser';
import * as launch from './launch';

/** Runs in the page. Gives the last control whose name fits the pattern, once a tap would reach it. */
function reachable(selector, name) {
  const control = [...document.querySelectorAll(selector)].findLast(
    (element) =>
      element.checkVisibility() &&
      new RegExp(`^${name}$`).test(element.getAttribute('aria-label') ?? element.innerText.trim()),
  );
  if (!control) return null;
  control.scrollIntoView({ block: 'nearest' });
  const { x, y, width, height } = control.getBoundingClientRect();
  return control.contains(document.elementFromPoint(x + width / 2, y + height / 2)) ? control : null;
}

/** Runs in the page. Neither driver can answer the system's file dialog, so this stands in for it. */
function willChoose(base64) {
  HTMLInputElement.prototype.click = function () {
    const chosen = new DataTransfer();
    chosen.items.add(new File([Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0))], 'receipt'));
    this.files = chosen.files;
    this.dispatchEvent(new Event('change'));
  };
}

function userOf(browser, url) {
  async function control(selector, name) {
    let found;
    await expect.poll(async () => Boolean((found = await browser.find(reachable, selector, name))), name).toBe(true);
    return found;
  }
  const tap = async (name) => (await control('button, [role=button], [role=tab], [role=switch]', name)).click();
  const field = (label) => control('input, textarea', label);
  return {
    run: browser.run,
    tap,
    open: (path) => browser.open(url + path),
    see: (text) =>
      expect(async () => expect(await browser.run(() => document.body.innerText)).toContain(text)).toPass({
        timeout: 30_000,
      }),
    fill: async (label, text) => browser.type(await field(label), text),
    valueOf: async (label) => browser.run((input) => input.value, await field(label)),
    async attach(button, bytes) {
      await browser.run(willChoose, Buffer.from(bytes).toString('base64'));
      await tap(button);
    },
  };
}

/** `newDevice` starts another browser of the project's kind, on the test's one server. */
export const test = base.extend({
  // Playwright reads a fixture's needs from this pattern.
  newDevice: async ({}, use, info) => {
    const server = await serveApp();
    const browsers = [];
    await use(async () => {
      browsers.push(await launch[info.project.name]());
      return userOf(browsers.at(-1), server.url);
    });
    for (const [index, browser] of browsers.entries()) {
      const saving = browser
        .picture()
        .then((picture) => writeFile(info.outputPath(`device-${index}.png`), picture, 'base64'));
      await Promise.allSettled([saving]);
      await browser.close();
    }
    await server.stop();
  },
});
