import { mkdir } from 'node:fs/promises';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { fill, see, shown, startApp, tap } from '../e2e/support/app';
import { DEVICE, LAUNCH, serveApp } from '../e2e/support/browser';

// Makes the README's pictures from the sample home.
const { width, height } = DEVICE.viewport;
const GAP = 20;
const ROUND_CORNERS = Buffer.from(
  `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="28"/></svg>`,
);

async function openSample(page: Page) {
  await startApp(page, [], { today: '2026-11-20' });
  await tap(page, 'Look at a sample home');
}

async function typeReading(page: Page) {
  await tap(page, 'Add reading for Electricity');
  await see(page, /^Previous: /);
  const previous = await shown(page, /^Previous: /).allTextContents();
  for (const [zone, name] of ['Day', 'Night'].entries())
    await fill(page, name, String(parseInt(previous[zone].slice('Previous: '.length)) + 140 - 55 * zone));
}

async function leaveForStatistics(page: Page) {
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await tap(page, 'Statistics', 'tab');
}

const STEPS = [openSample, typeReading, leaveForStatistics, (page: Page) => tap(page, 'Payments', 'tab')];

const server = await serveApp();
const browser = await chromium.launch(LAUNCH);
await mkdir('docs/images', { recursive: true });
try {
  for (const colorScheme of ['light', 'dark'] as const) {
    const page = await browser.newPage({ ...DEVICE, colorScheme, baseURL: server.url });
    const screens = [];
    for (const [index, step] of STEPS.entries()) {
      await step(page);
      await page.waitForTimeout(1500);
      const input = await sharp(await page.screenshot())
        .composite([{ input: ROUND_CORNERS, blend: 'dest-in' }])
        .toBuffer();
      screens.push({ input, left: GAP + index * (width + GAP), top: GAP });
    }
    const background = colorScheme === 'light' ? '#cfd6e2' : '#2b303a';
    await sharp({
      create: { width: GAP + STEPS.length * (width + GAP), height: height + 2 * GAP, channels: 3, background },
    })
      .composite(screens)
      .png({ palette: true })
      .toFile(`docs/images/screens-${colorScheme}.png`);
  }
} finally {
  await browser.close();
  await server.stop();
}
