import puppeteer from 'puppeteer-core';
import { Builder } from 'selenium-webdriver';
import { findFreePort } from 'selenium-webdriver/net/portprober.js';
import remote from 'selenium-webdriver/remote/index.js';
import { DEVICE } from '../support/browser';

// Each gives a new browser with empty storage. `find` runs a function in the page and gives the element that it returns.

/** Debian has no WebDriver program for Firefox, so Puppeteer speaks to the browser itself. */
export async function firefox() {
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath: '/usr/bin/firefox-esr',
    defaultViewport: DEVICE.viewport,
  });
  const page = await browser.newPage();
  return {
    open: (url) => page.goto(url),
    run: (script, ...values) => page.evaluate(script, ...values),
    find: async (script, ...values) => (await page.evaluateHandle(script, ...values)).asElement(),
    type: (element, text) => element.type(text),
    picture: () => page.screenshot({ encoding: 'base64' }),
    close: () => browser.close(),
  };
}

export async function webkit() {
  const port = await findFreePort();
  const service = new remote.DriverService('/usr/bin/WebKitWebDriver', {
    port,
    loopback: true,
    args: [`--port=${port}`],
    env: { ...process.env, LC_ALL: 'C' },
  });
  const driver = await new Builder()
    .usingServer(await service.start())
    .withCapabilities({ browserName: 'MiniBrowser' })
    .build();
  return {
    open: (url) => driver.get(url),
    run: (script, ...values) => driver.executeScript(script, ...values),
    find: (script, ...values) => driver.executeScript(script, ...values),
    type: (element, text) => element.sendKeys(text),
    picture: () => driver.takeScreenshot(),
    close: () => driver.quit().finally(() => service.kill()),
  };
}
