import { expect, home, see, startApp, tap, test } from './support/app';

const today = '2024-08-20';

/** The words and figures that are split over two lines. */
const brokenWords = (page) =>
  page.evaluate(() => {
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const broken = [];
    for (let text; (text = texts.nextNode());) {
      for (const { 0: word, index } of text.data.matchAll(/[^\s/–-]+/g)) {
        const range = document.createRange();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) broken.push(word);
      }
    }
    return broken;
  });

test('no word or amount is split on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const meter = { tariffs: { '2024-01-01': 1234.5678 }, readings: { '2024-07-20': 0, [today]: 9999.5 } };
  await startApp(page, home([meter], { currency: 'CZK' }), { today });
  for (const path of ['/', '/payments', '/settings']) {
    await startApp(page, [], { path });
    expect(await brokenWords(page), path).toEqual([]);
  }
});

test('a toast takes room of its own, so the last row stays in reach', async ({ page }) => {
  const readings = Object.fromEntries(Array.from({ length: 12 }, (_, day) => [`2024-08-${day + 10}`, day]));
  await startApp(page, home([{ tariffs: { '2024-01-01': 1 }, readings }]), { today: '2024-08-30' });
  await tap(page, /^Electricity/);
  await tap(page, /^Aug 21, 2024/);
  await tap(page, 'Delete reading');
  await tap(page, 'Delete');
  await see(page, 'Reading deleted');

  const first = page.getByRole('button', { name: /^Aug 10, 2024/ });
  await first.evaluate((row) => row.scrollIntoView({ block: 'end' }));
  const [row, toast, button] = await Promise.all(
    [first, page.getByRole('status'), page.getByRole('button', { name: 'Add reading', exact: true })].map((part) =>
      part.boundingBox(),
    ),
  );
  expect(row.y + row.height).toBeLessThanOrEqual(toast.y);
  expect(toast.y + toast.height).toBeLessThanOrEqual(button.y);
});
