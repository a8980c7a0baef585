import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

const find = (names) =>
  process.env.CHROME_PATH ||
  names.flatMap((name) => process.env.PATH.split(delimiter).map((folder) => join(folder, name))).find(existsSync);

/** The machine's own Chromium, if it has one. Otherwise Playwright uses the one that it installs. */
export const findChromium = () => find(NAMES);

/** Prefers the headless shell: the same engine, which builds no browser window for each test. */
export const findLightChromium = () => find(['chromium-headless-shell', ...NAMES]);
