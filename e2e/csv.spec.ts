import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { addDays, addMonths } from '@meters/core';
import {
  checkLook,
  expect,
  field,
  fill,
  historyRow,
  home,
  see,
  shown,
  startApp,
  tap,
  test,
  twoZoneMeter,
} from './support/app';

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

async function importUnpaid(page, readings) {
  await tap(page, `Import ${readings} readings`);
  await tap(page, /^Record no payments/);
  await see(page, `Imported ${readings} readings`);
}

/** Two years of a household's sheet: three meters beside a temperature and a bill. */
function householdSheet() {
  let [gas, day, night, water] = [210.5, 8100, 4300, 44.1];
  const rows = Array.from({ length: 24 }, (_, month) => {
    const cold = 1 + Math.cos((month * Math.PI) / 6);
    [gas, day, night, water] = [
      gas + 8 + cold * 90,
      day + 120 + (month % 5) * 9,
      night + 70 + cold * 11,
      water + 7 + (month % 3),
    ];
    const figures = [gas, day, night, 20 - cold * 9, water].map((figure) => figure.toFixed(1));
    return [`${addMonths('2023-01', month)}-15`, ...figures, `$${(cold * 80).toFixed(2)}`].join();
  });
  return ['Date,Gas,Power day,Power night,Outside,Water,Gas bill', ...rows].join('\n');
}

test('a whole spreadsheet goes from the empty Home to Statistics, and one Undo takes it all back', async ({ page }) => {
  await startApp(page, [], { today: '2024-12-20' });
  await checkLook(page, 'csv-welcome');
  await tap(page, 'Import a spreadsheet');
  await choose(page, householdSheet());
  await see(page, 'New meter, from “Power day, Power night”');
  await checkLook(page, 'csv-home');
  await tap(page, 'Change Power');
  await fill(page, 'Name', 'House');
  await checkLook(page, 'csv-meter');
  await tap(page, 'Done');
  await tap(page, /^Add another meter/);
  await expect(page.getByRole('dialog', { name: 'Add another meter' })).toContainText(/Outside.*Gas bill/);
  await tap(page, 'Close');
  await fill(page, 'Household name', 'Mill Lane');
  await checkLook(page, 'csv-home-end');
  await importUnpaid(page, 72);
  await see(page, 'Mill Lane');
  await see(page, 'House');
  await tap(page, 'Undo');
  await see(page, 'Create your first household');

  await tap(page, 'Import a spreadsheet');
  await choose(page, await readFile('core/test/workbooks/home.ods'), 'home.ods');
  await importUnpaid(page, 7);
  await tap(page, /Statistics/, 'tab');
  await see(page, /kWh/);
});

test('a file is imported after its questions and preview, changes nothing twice, and is undone', async ({ page }) => {
  const file =
    'My meters\nWhen;Which;Shown;Temp\n01/02/24;Power;1012,5;3\n01/02/24;Water;7;3\n01/03/24;Power;1.104,25;9\nsoon;Power;1200;9';
  await startApp(page, home([{ id: meterId, tariffs: { '2024-01-01': 2 } }]), history);
  await openImport(page);
  await choose(page, 'PK\x03\x04', 'readings.xlsx');
  await see(page, 'This file is damaged, or is not a workbook');
  await checkLook(page, 'csv-start');

  await choose(page, file);
  await expect(page.getByRole('button', { name: 'Answer the question first' })).toBeDisabled();
  await tap(page, /^Day first/, 'radio');
  await see(page, '2 readings, Feb 1, 2024 to Mar 1, 2024');
  await see(page, '91.75 kWh used');
  await checkLook(page, 'csv-preview');
  await tap(page, /^Not a date/);
  await expect(page.getByRole('dialog', { name: 'Not a date' })).toContainText(/Line 6.*soon/);
  await checkLook(page, 'csv-left-out');
  await tap(page, 'Close');
  await tap(page, 'Import 3 readings');
  await see(page, '$183.50 is then due');
  await see(page, 'Records 1 payment, and $0.00 is then due');
  await checkLook(page, 'csv-payments');
  await tap(page, /^All were paid in full/);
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
  await see(page, /3 readings that it added.*The meter that it created goes too/);
  await tap(page, 'Undo import');
  await see(page, 'Import undone');
  await expect(historyRow(page, 'Mar 1, 2024')).toHaveCount(0);
});

test("a supplier's use is added up from one of the meter's readings, or from a typed value", async ({ page }) => {
  const days = Array.from({ length: 60 }, (_, day) => `${addDays('2024-01-01', day)},${6 + (day % 7)},$1.50`);
  await startApp(page, home([{ id: meterId, readings: { '2024-01-03': 1013 } }]), history);
  await openImport(page);
  await choose(page, ['Date,Usage (kWh),Cost', ...days].join('\n'));
  await see(page, 'Fits your reading of 1013 on Jan 3, 2024');
  await checkLook(page, 'csv-use');
  await tap(page, /^Starting value/);
  await expect(field(page, 'Meter value')).toHaveValue('1000');
  await fill(page, 'Meter value', '1001');
  await checkLook(page, 'csv-use-start');
  await tap(page, 'Done');
  await importUnpaid(page, 60);
  await expect(historyRow(page, 'Mar 1, 2024')).toContainText('1535');
});

test('50,000 rows show progress, and can be cancelled', async ({ page }) => {
  test.slow();
  const kinds = ['Gas', 'Water', 'Power', 'Heating'];
  const rows = Array.from(
    { length: 50_000 },
    (_, row) => `${addDays('1990-01-01', row >> 2)},${kinds[row % 4]},${row}`,
  );
  const file = ['Date,Meter,Reading', ...rows].join('\n');
  await startApp(page, [], { path: '/import' });
  await choose(page, file);
  await expect(page.getByRole('progressbar', { name: 'Reading the file…' })).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).dispatchEvent('click');
  await see(page, 'Choose a file');

  await choose(page, file);
  await tap(page, 'Import 50,000 readings');
  await expect(page.getByRole('progressbar', { name: 'Importing…', includeHidden: true })).toBeVisible();
  await page.getByRole('button', { name: 'Cancel', includeHidden: true }).first().dispatchEvent('click');
  await tap(page, /^Record no payments/);
  await expect(shown(page, 'Import cancelled')).toBeVisible({ timeout: 60_000 });
  await tap(page, 'Back');
  await see(page, 'Create your first household');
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
  await see(page, '14.5 kWh used');
  await checkLook(page, 'csv-split-number');
});

test.describe('on a Danish device', () => {
  test.use({ locale: 'da-DK' });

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
    await importUnpaid(page, 2);
    await expect(historyRow(page, '15. feb')).toContainText('250,63');

    await page.goto(`/household?householdId=${householdId}`);
    const household = await exportFile(page);
    expect(household.text.replaceAll(';Copy;', ";'=Power;")).toBe(text + text.slice(text.indexOf('\n') + 1));
  });
});
