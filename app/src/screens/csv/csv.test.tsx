import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { addDays } from '@meters/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { navigation } from '@/navigation/navigation';
import { shownRows } from '@/stores/shown-rows';
import { home } from '../../../test/homes';
import { restartApp, see, startApp, tap } from '../../../test/start-app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const id = randomUUID();
const ledger = () => shownRows.getState().ledgers.get(id);
const stored = () => ledger().entries.map(({ reading }) => [reading.takenOn, ...reading.values]);
const daily = (count) => Array.from({ length: count }, (_, row) => `${addDays('2020-01-01', row)},${row}`).join('\n');

async function openMenu() {
  await act(async () => navigation.navigate('MeterHistory', { meterId: id }));
  await tap('More');
}

async function openImport(meter = {}) {
  await startApp(home([{ id, name: 'Gas', utility: 'gas', unit: 'm³', ...meter }]));
  await openMenu();
  await tap(/^Import readings/);
}

async function choose(content, name = 'readings.csv') {
  const copy = new File(Paths.cache, name);
  copy.write(new Uint8Array(Buffer.from(content)));
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: copy.uri, name, size: content.length }] });
  await tap(/Choose (a|another) file/);
}

test('a German file is previewed, imported as settled, and undone as a whole', async () => {
  await openImport({ tariffs: { '2024-01-01': 1 }, fixedFee: '5' });
  await choose(Buffer.from('Datum;Zählerstand\n01.02.2024;1012,5\nkaputt;1050\n15.04.2024;1.104,25', 'latin1'));
  await see('91.75 m³ used');
  await see('Not a date');
  await see('Line 3');
  expect(stored()).toEqual([]);
  expect(new File(Paths.cache, 'readings.csv').exists).toBe(false);

  await tap('Import 2 readings');
  await tap(/Once a month/);
  await see('$101.75 is then due');
  await tap(/All were paid in full/);
  await see('Imported 2 readings');
  expect(stored()).toEqual([
    ['2024-02-01', '1012.5'],
    ['2024-04-15', '1104.25'],
  ]);
  expect(ledger().payments).toMatchObject([{ paid: true, paidOn: '2024-04-15', paidAmount: null }]);
  expect(ledger().meter.feeBasis).toBe('month');

  await tap('Undo');
  await see('Undone');
  expect(stored()).toEqual([]);
  expect(ledger().payments).toEqual([]);
  expect(ledger().meter.feeBasis).toBeNull();
});

test('nothing can be imported until each question is answered', async () => {
  await openImport();
  await choose('PK\x03\x04', 'readings.xlsx');
  await see('This file is damaged, or is not a workbook');
  await choose('01/02/24;298\n01/03/24;350.237');
  await see('“01/02/24” is February 1, 2024');
  await see('“01/02/24” is January 2, 2024');
  await tap(/Month first/, 'radio');
  expect(screen.getByRole('button', { name: 'Answer the question first' })).toBeDisabled();
  await tap(/The dot/, 'radio');
  await tap('Import 2 readings');
  await tap(/Record no payments/);
  await see('Imported 2 readings');
  expect(stored()).toEqual([
    ['2024-01-02', '298'],
    ['2024-01-03', '350.237'],
  ]);
  expect(ledger().payments).toEqual([]);
});

test('a long import shows progress, and a double tap adds each reading once', async () => {
  await openImport();
  await choose(daily(1200));
  const button = await screen.findByRole('button', { name: 'Import 1,200 readings' });
  let paint;
  jest
    .spyOn(jest.requireActual('@/lib/next-paint'), 'nextPaint')
    .mockReturnValueOnce(new Promise((resolve) => (paint = resolve)));
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  await act(async () => paint());
  await tap(/Record no payments/);
  await see('Imported 1,200 readings');
  expect(stored()).toHaveLength(1200);
});

test('an import that fills the disk leaves nothing, and the form is kept', async () => {
  await openImport();
  await choose(daily(600));
  for (const disk of jest.requireMock('react-native-mmkv').files.values()) {
    const set = disk.set.bind(disk);
    disk.set = (key, value) => {
      if (value.includes(addDays('2020-01-01', 550))) throw new Error('No space left');
      set(key, value);
    };
  }
  await tap('Import 600 readings');
  await tap(/Record no payments/);
  await see(/^Not saved/);
  await see('Import 600 readings');
  expect(stored()).toEqual([]);
});

test('an import can be undone after a restart, which keeps the readings that were there', async () => {
  await openImport({ readings: { '2020-01-02': '1.5' } });
  await choose(daily(3));
  await see('Date already recorded');
  await tap('Import 2 readings');
  await tap(/Record no payments/);
  await see('Imported 2 readings');
  await screen.findByRole('button', { name: 'More' });
  await restartApp();
  await openMenu();
  await tap('Undo the last import');
  await tap('Undo import');
  await see('Import undone');
  expect(stored()).toEqual([['2020-01-02', '1.5']]);
});

test('a workbook starts the first home, with a meter for each sheet', async () => {
  await startApp();
  await tap('Import a spreadsheet');
  await choose(readFileSync(`${__dirname}/../../../../core/test/workbooks/home.xlsx`), 'home.xlsx');
  await tap('Change Wasser');
  await tap('Leave this meter out');
  await tap('Import 6 readings');
  await tap(/Record no payments/);
  await see('Imported 6 readings');
  expect(
    [...shownRows.getState().ledgers.values()].map(({ meter, entries }) => [meter.name, entries.at(-1).reading.values]),
  ).toEqual([
    ['Electricity', ['305.625', '150.25']],
    ['Gas', ['790']],
  ]);
});

test('an export goes to the share sheet', async () => {
  await startApp(home([{ id, tariffs: { '2024-01-01': 3 }, readings: { '2024-01-15': 100, '2024-02-15': 110 } }]));
  await openMenu();
  await tap(/^Export as CSV/);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(options).toEqual({ mimeType: 'text/csv' });
  expect(await new File(uri).text()).toContain('2024-02-15,Electricity,110,10,kWh,3,0.00,30.00,USD,priced,no');
});
