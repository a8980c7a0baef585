import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { checkLook, expect, historyRow, home, see, startApp, tap, test, twoZoneMeter } from './support/app';

const meterId = randomUUID();
const history = { path: `/history?meterId=${meterId}` };

async function openImport(page) {
  await tap(page, 'More');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Import readings/ })
    .click();
}

async function choose(page, content, name = 'readings.csv') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, /Choose (a|another) file/)]);
  await chooser.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}

async function exportFile(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, /^Export as CSV/)]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}

test('a file is imported after its questions and preview, changes nothing twice, and is undone', async ({ page }) => {
  const file =
    'My meters\nWhen;Which;Shown;Temp\n01/02/24;A;1012,5;3\n01/02/24;B;7;3\n01/03/24;A;1.104,25;9\nsoon;A;1200;9';
  await startApp(page, home([{ id: meterId, tariffs: { '2024-01-01': 2 } }]), history);
  await openImport(page);
  await choose(page, 'PK', 'readings.xlsx');
  await see(page, 'Save it as CSV first');
  await checkLook(page, 'csv-start');

  await choose(page, file);
  await tap(page, /^Meter value/);
  await checkLook(page, 'csv-columns');
  await tap(page, /^Shown/, 'radio');
  await tap(page, /^Filter rows/);
  await tap(page, /^Which/, 'radio');
  await tap(page, /^Only where Which is/);
  await tap(page, 'A', 'radio');
  await expect(page.getByRole('button', { name: 'Answer the question first' })).toBeDisabled();
  await tap(page, /^Day first/, 'radio');
  await see(page, 'Feb 1, 2024 to Mar 1, 2024');
  await see(page, '91.75 kWh');
  await checkLook(page, 'csv-preview');
  await tap(page, /^Not a date/);
  await expect(page.getByRole('dialog', { name: 'Not a date' })).toContainText(/Line 6.*soon/);
  await checkLook(page, 'csv-left-out');
  await tap(page, 'Close');
  await tap(page, 'Import 2 readings');
  await expect(historyRow(page, 'Mar 1, 2024')).toContainText('$183.50');

  await expect(page).toHaveURL(/history/);
  await page.reload();
  await openImport(page);
  await choose(page, 'Datum;Stand\n01.02.2024;1\n01.03.2024;2');
  await see(page, /^Nothing new/);
  await tap(page, 'Back');
  await tap(page, 'More');
  await checkLook(page, 'csv-menu');
  await tap(page, 'Undo the last import');
  await tap(page, 'Undo import');
  await see(page, 'Import undone');
  await expect(historyRow(page, 'Mar 1, 2024')).toHaveCount(0);
});

test('an unquoted decimal comma is asked about, and a file over the limits is refused', async ({ page }) => {
  await startApp(page, home([{ id: meterId }]), history);
  await openImport(page);
  await choose(page, '2024-01-01,1\n'.repeat(50_001));
  await see(page, 'This file has over 50,000 rows');
  await choose(page, 'x'.repeat(10 * 2 ** 20 + 1));
  await see(page, 'This file is over 10 MB');

  await choose(page, 'Date,Reading,Note\n2024-01-01,998\n2024-02-01,1012,5');
  await expect(page.getByRole('button', { name: 'Answer the question first' })).toBeDisabled();
  await tap(page, /^Yes, it is one number/, 'radio');
  await see(page, '14.5 kWh');
  await checkLook(page, 'csv-split-number');
});

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' });

  test('an export uses semicolons and decimal commas, and imports again with its rollover', async ({ page }) => {
    const [householdId, copyId] = [randomUUID(), randomUUID()];
    const readings = { '2024-01-15': [999990, 500], '2024-02-15': { values: ['20.125', 550], rollover: true } };
    const meters = [
      { ...twoZoneMeter(readings), id: meterId, name: '=Power' },
      { ...twoZoneMeter(), id: copyId, name: 'Copy' },
    ];
    await startApp(page, home(meters, { id: householdId }), { ...history, today: '2024-03-01' });
    await tap(page, 'More');
    const { name, text } = await exportFile(page);
    expect(name).toBe('=Power 2024-03-01.csv');
    expect(text).toContain("2024-02-15;'=Power;Day / Night;20,1250;550;30,1250;50;kWh;5;2;0,00;250,63;USD;priced;no");

    await page.goto(`/history?meterId=${copyId}`);
    await openImport(page);
    await choose(page, text);
    await tap(page, 'Import 2 readings');
    await expect(historyRow(page, '15. Feb')).toContainText('250,63');

    await page.goto(`/household?householdId=${householdId}`);
    const household = await exportFile(page);
    expect(household.text.replaceAll(';Copy;', ";'=Power;")).toBe(text + text.slice(text.indexOf('\n') + 1));
  });
});
