import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect } from '@playwright/test';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** The two schemes differ only in colour, so the other rules run once. */
const AXE_OPTIONS = { dark: { runOnly: ['color-contrast', 'link-in-text-block'] }, light: {} };

const stillAnimating = () =>
  document
    .getAnimations()
    .some(({ playState, effect }) => playState === 'running' && effect.getTiming().iterations !== Infinity);

async function seriousViolations(options) {
  const { violations } = await globalThis.axe.run({ ...options, resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

/** Scans the screen with axe, light and dark. With SCREENSHOTS set to a folder, also saves both pictures there. */
export async function checkLook(page, name) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(AXE);
  for (const [colorScheme, options] of Object.entries(AXE_OPTIONS)) {
    await page.emulateMedia({ colorScheme });
    // Animations that scripts drive are not among the document's own.
    await page.waitForTimeout(300);
    await expect.poll(() => page.evaluate(stillAnimating)).toBe(false);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${colorScheme}.png` });
    expect.soft(await page.evaluate(seriousViolations, options), `${name}, ${colorScheme}`).toEqual([]);
  }
}
