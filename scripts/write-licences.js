import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import lock from '../package-lock.json' with { type: 'json' };
import { ROOT } from './run.js';

const INTRODUCTION = `Household Meter Reading and its server contain code from the packages below, or are built with them.

The web app reads HEIC photos with heic-to, which contains libheif and libde265. These three are under the GNU Lesser
General Public License, version 3. Its text is below, and adds to that of the GNU General Public License, version 3:
https://www.gnu.org/licenses/gpl-3.0.txt

They are a script of their own, _expo/static/js/web/heic-to-*.js. To use another version, install it in place of the
package heic-to and build the web app again. Their source is at:
https://github.com/hoppergee/heic-to
https://github.com/strukturag/libheif
https://github.com/strukturag/libde265`;

// Workbox is installed as a build tool, but its code is in the service worker.
const mayBeBundled = (folder, { dev, link }) =>
  folder.includes('node_modules/') && !link && (!dev || folder.includes('/workbox-'));

const noticesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)/i.test(entry.name))
    .map(({ name }) => readFileSync(join(folder, name), 'utf8').trim())
    .join('\n\n');

/** Bundling drops the packages' licences, most of which must go with every copy. This writes them to one file. */
export function writeLicences(file) {
  const packagesByText = new Map();
  for (const [folder, entry] of Object.entries(lock.packages)) {
    if (!mayBeBundled(folder, entry) || !existsSync(join(ROOT, folder))) continue;
    const text = noticesIn(join(ROOT, folder)) || `Licence: ${entry.license}`;
    const name = `${folder.split('node_modules/').at(-1)} ${entry.version}`;
    packagesByText.set(text, (packagesByText.get(text) ?? new Set()).add(name));
  }
  const sections = Array.from(packagesByText, ([text, names]) => `${[...names].join('\n')}\n\n${text}`);
  writeFileSync(file, `${[INTRODUCTION, ...sections].join(`\n\n${'='.repeat(80)}\n\n`)}\n`);
}
