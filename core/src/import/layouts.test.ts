import { describe, expect, it } from 'vitest';
import { runImport } from '../../test/run-import';

const run = (text, answers?, encoding = 'utf8') =>
  runImport({ fileName: 'readings.csv', bytes: Buffer.from(text, encoding), answers, today: '2025-06-15' });
const series = async (text, answers?) => (await run(text, answers)).series.map((list) => list.join(', '));

const FIRST = { dayOfMonth: 'first' };
const WINTER = '2023-12-01 100, 2024-01-01 130, 2024-02-01 150';
const GAS = '2024-01-15 700, 2024-02-15 745, 2024-03-15 781';
const WATER = '2024-01-15 40, 2024-02-15 44, 2024-03-15 49';

describe('months with no day', () => {
  it.each([
    ['names', 'Monat;Gas\nDez 23;100\nJan 24;130\nFeb 24;150'],
    ['numbers', 'Month,Gas\n12/2023,100\n01/2024,130\n02/2024,150'],
    ['the year first', 'Month,Gas\n2023-12,100\n2024-01,130\n2024-02,150'],
    ['six digits', 'Month,Gas\n202312,100\n202401,130\n202402,150'],
    ['a year that is written once', 'Rok;Měsíc;Plyn\n2023;prosinec;100\n2024;leden;130\n;únor;150'],
    ['years in rows of their own', 'Month,Gas\n2023,\nDec,100\n2024,\nJan,130\nFeb,150'],
    ['the year in a title', 'Gas 2024\nMonth,Reading\nDec,100\nJan,130\nFeb,150'],
    ['a column for each year', 'Gas,2023,2024\nJan,,130\nFeb,,150\nDec,100,'],
    ['a row for each year', 'Year,Jan,Feb,Dec\n2023,,,100\n2024,130,150,'],
    ['months across, under their years', ',2023,2024,\n,Dec,Jan,Feb\nGas,100,130,150'],
  ])('reads %s', async (_, text) => {
    expect(await series(text, FIRST)).toEqual([WINTER]);
    expect(await run(text)).toEqual({ series: [], questions: ['day-of-month'] });
  });

  it('names the rows whose letters a legacy encoding has lost', async () => {
    expect(await run('Monat;Zählerstand\nMär 24;10\nApr 24;14\nMai 24;17', FIRST, 'latin1')).toEqual({
      series: [['2024-04-01 14', '2024-05-01 17']],
      garbled: [2],
    });
  });
});

it.each([
  ['year, month and day apart', 'Jahr;Monat;Tag;Gas;Wasser\n2024;1;15;700;40\n2024;2;15;745;44\n2024;3;15;781;49'],
  ['serial dates with a time', '45306.5,700,40\n45337.25,745,44\n45366.75,781,49', { splitNumber: 'apart' }],
  ['serial dates across', 'Meter,45306,45337,45366\nGas,700,745,781\nWater,40,44,49'],
  ['short years after one day of the month', 'Date,Gas,Water\n15/01/24,700,40\n15/02/24,745,44\n15/03/24,781,49'],
  [
    'a date that is written once',
    'Date,Meter,Value\n15.1.2024,Gas,700\n,Water,40\n15.2.2024,Gas,745\n,Water,44\n15.3.2024,Gas,781\n,Water,49',
  ],
  [
    'rows that were entered later',
    'created_at,date,gas,water\n2024-04-01,2024-01-15,700,40\n2024-04-01,2024-02-15,745,44\n2024-04-02,2024-03-15,781,49',
  ],
  ['a log with spaces', '# date gas water\n2024-01-15  700 40\n2024-02-15  745 44\n2024-03-15  781 49'],
  [
    'dates across, with units',
    'Readings\n,Unit,15.01.2024,15.02.2024,15.03.2024\nGas,m3,700,745,781\nUsed,m3,,45,36\nWater,m3,40,44,49',
  ],
  [
    'a header of two rows',
    ',Gas,,Water,\nDate,Reading,Used,Reading,Used\n2024-01-15,700,,40,\n2024-02-15,745,45,44,4\n2024-03-15,781,36,49,5',
  ],
  [
    'tables side by side',
    'Date,Gas,,Date,Water\n2024-01-15,700,,2024-03-15,49\n2024-02-15,745,,2024-02-15,44\n2024-03-15,781,,2024-01-15,40',
  ],
  [
    'tables under one another',
    'Gas\nDate,Reading\n2024-01-15,700\n2024-02-15,745\n2024-03-15,781\n\nWater\nDate,Reading\n2024-01-15,40\n2024-02-15,44\n2024-03-15,49',
  ],
  [
    'a row a reading, in unknown words',
    'Ā;Ē;Ī\n15.1.2024;x;700\n15.2.2024;x;745\n15.3.2024;x;781\n15.1.2024;y;40\n15.2.2024;y;44\n15.3.2024;y;49',
  ],
  [
    'rows made ahead',
    'Date,Gas,Water,Diff\n2024-01-15,700,40,\n2024-02-15,745,44,45\n2024-03-15,781,49,36\n2024-04-15,0,,-781\n2024-05-15,0,-,0\n2030-01-15,781,49,0',
  ],
])('reads %s', async (_, text, answers?) => {
  expect(await series(text, typeof answers === 'object' ? answers : {})).toEqual([GAS, WATER]);
});

it('takes a column as readings for every meter once it plainly is for one', async () => {
  const text = 'date,type,amount\n2024-01-15,gas,10\n2024-01-15,power,5000\n2024-02-15,gas,60\n2024-02-15,power,5200';
  expect(await series(text)).toEqual(['2024-01-15 10, 2024-02-15 60', '2024-01-15 5000, 2024-02-15 5200']);
});

it('tells meters apart that were never read on one day, but not estimates from readings', async () => {
  const rows = (values) => values.map((value, row) => `2024-0${row + 1}-15,${'ab'[row % 2]},${value}`).join('\n');
  expect(await series(rows([700, 40, 745, 44, 781, 49]))).toHaveLength(2);
  expect(await series(rows([700, 760, 755, 830, 826, 900]))).toHaveLength(1);
});

describe('use instead of readings', () => {
  it.each([
    ['months', 'Month,Usage\nJan 2024,30\nFeb 2024,20', '2024-01-01 5, 2024-02-01 35, 2024-03-01 55'],
    [
      'the last days of months',
      'Date,Usage\n2024-01-31,30\n2024-02-29,20',
      '2024-01-01 5, 2024-02-01 35, 2024-03-01 55',
    ],
    [
      'bills',
      'Bill date,Usage,Amount\n2024-02-10,30,12.50\n2024-03-10,20,9.10',
      '2024-01-12 5, 2024-02-10 35, 2024-03-10 55',
    ],
    [
      'periods that end the day before the next',
      'Start,End,kWh\n2024-01-10,2024-02-09,30\n2024-02-10,2024-03-11,20',
      '2024-01-10 5, 2024-02-10 35, 2024-03-12 55',
    ],
    [
      'periods that share a day',
      'Zeitraum;Verbrauch\n20.01.2024 - 20.02.2024;30\n20.02.2024 - 21.03.2024;20',
      '2024-01-20 5, 2024-02-20 35, 2024-03-21 55',
    ],
    [
      'half hours',
      'Consumption (kWh), Start, End\n0.25, 2024-01-01T23:00:00Z, 2024-01-01T23:30:00Z\n0.5, 2024-01-01T23:30:00Z, 2024-01-02T00:00:00Z\n0.1, 2024-01-02T00:00:00Z, 2024-01-02T00:30:00Z',
      '2024-01-01 5, 2024-01-02 5.75, 2024-01-03 5.85',
    ],
    [
      'half hours that are dated by their end',
      'End time,Usage\n2024-01-01 23:30,0.5\n2024-01-02 00:00,0.25\n2024-01-02 00:30,0.1',
      '2024-01-01 5, 2024-01-02 5.75, 2024-01-03 5.85',
    ],
    [
      'hours across the columns',
      `Day;${Array.from({ length: 24 }, (_, hour) => `${hour}:00`).join(';')}\n20.01.2024${';0,5'.repeat(24)}\n21.01.2024${';0,25'.repeat(24)}`,
      '2024-01-20 5, 2024-01-21 17, 2024-01-22 23',
    ],
    ['no month that is still running', 'Month,Usage\n2025-05,30\n2025-06,11', '2025-05-01 5, 2025-06-01 35'],
  ])('adds up %s', async (_, text, expected) => {
    expect(await series(text, { start: '5' })).toEqual([expected]);
  });

  it('takes a zone with no figure as unused', async () => {
    expect(await series('Date,Day use,Night use\n2024-01-05,9,4\n2024-01-06,,12\n2024-01-07,3,2')).toEqual([
      '2024-01-05 0, 2024-01-06 9, 2024-01-07 9, 2024-01-08 12',
      '2024-01-05 0, 2024-01-06 4, 2024-01-07 16, 2024-01-08 18',
    ]);
  });
});

describe('a form that no cell settles', () => {
  const monthly = (...values) => values.map((value, month) => `2024-0${month + 1}-01 ${value}`).join(', ');

  it.each([
    ['days first', 'Date,Gas\n01/01/2024,500\n01/02/2024,560\n01/03/2024,610', [monthly(500, 560, 610)]],
    [
      'months first',
      'Date,Power\n1/1/24,"45,210"\n2/1/24,"45,980"\n3/1/24,"46,700"',
      [monthly(45_210, 45_980, 46_700)],
    ],
    [
      'dots that group',
      'Datum;Strom\n1.1.2024;12.345\n1.2.2024;12.601\n1.3.2024;12.850',
      [monthly(12_345, 12_601, 12_850)],
    ],
    [
      'decimal dots',
      'Datum;Wasser\n1.1.2024;45.678\n1.2.2024;49.001\n1.3.2024;53.341',
      [monthly(45.678, 49.001, 53.341)],
    ],
    [
      'two counters',
      '2024-01-01,1000,500\n2024-02-01,1130,570\n2024-03-01,1241,633',
      [monthly(1000, 1130, 1241), monthly(500, 570, 633)],
    ],
    [
      'hours of use',
      'Time,kWh\n01/03/2024 22:00,1\n01/03/2024 23:00,4\n02/03/2024 00:00,3\n02/03/2024 01:00,1',
      ['2024-03-01 0, 2024-03-02 5, 2024-03-03 9'],
    ],
    [
      'American units',
      'Date,Usage (therms)\n3/1/2024,3\n3/2/2024,1\n3/3/2024,2',
      ['2024-03-01 0, 2024-03-02 3, 2024-03-03 4, 2024-03-04 6'],
    ],
  ])('is guessed for %s', async (_, text, expected) => {
    expect(await series(text)).toEqual(expected);
  });

  it('stays a question where use may be daily or monthly', async () => {
    expect((await run('Date,Usage\n1/1/2024,12\n1/2/2024,13\n1/3/2024,9')).questions).toEqual(['date-order']);
  });
});

describe("a supplier's file", () => {
  const [USED, FED_IN] = ['2024-01-14 0, 2024-01-15 12, 2024-01-16 18', '2024-01-14 0, 2024-01-15 4.8, 2024-01-16 7.2'];
  const channel = (suffix, unit, first, second) =>
    `200,6001234567,E1B1Q1,,${suffix},,77,${unit},30,\n300,20240114${`,${first}`.repeat(48)},A,,,20240115000000,\n300,20240115${`,${second}`.repeat(48)},V\n400,1,48,A`;
  const block = (way, day, use) =>
    `Data for 2024-01-${day}\nEnergy ${way} time,Usage ${way} (kWh)\n2024-01-${day} 00:00,${use}\n2024-01-${day} 01:00,0`;

  it.each([
    [
      'NEM12',
      [
        '100,NEM12,202401160000,A,B',
        channel('E1', 'kWh', 0.25, 0.125),
        channel('Q1', 'kVArh', 1, 1),
        channel('B1', 'kWh', 0.1, 0.05),
        '900',
      ],
    ],
    [
      'blocks under one header',
      ['Date,kWh', 'Consumption,', '2024-01-14,12', '2024-01-15,6', 'Generation,', '2024-01-14,4.8', '2024-01-15,2.4'],
    ],
    [
      'blocks for each day',
      [block('Delivered', 14, 12), block('Received', 14, 4.8), block('Delivered', 15, 6), block('Received', 15, 2.4)],
    ],
    [
      'a column that says which',
      [
        'Date,Kind,From,Usage',
        ...[
          '14,Consumption,0:00,7',
          '14,Consumption,1:00,5',
          '14,Generation,0:00,4.8',
          '14,Generation,1:00,0',
          '15,Consumption,0:00,6',
          '15,Generation,0:00,2.4',
        ].map((row) => `2024-01-${row}`),
      ],
    ],
  ])('keeps use and feed-in apart in %s', async (_, lines) => {
    expect(await series(lines.join('\n'))).toEqual([USED, FED_IN]);
  });

  it.each([
    [
      'mean power',
      'Time,Value,Type\n2024-01-14 23:00,20,Import (kW)\n2024-01-14 23:30,4,Import (kW)\n2024-01-15 00:00,12,Import (kW)',
    ],
    ['a table with the weather', 'Date,Usage,Avg Temp,High,Low\n2024-01-14,12,35,41,29\n2024-01-15,6,31,38,25'],
    ['downloads that overlap', 'Date,Usage\n2024-01-14,12\n2024-01-15,6\nDate,Usage\n2024-01-15,6'],
  ])('counts only the use, and that once, in %s', async (_, text) => {
    expect(await series(text)).toEqual([USED]);
  });

  it('lets net use turn the counter back, from a start that is high enough', async () => {
    expect(await series('Date,Usage (kWh)\n2024-01-14,2\n2024-01-15,-14.5\n2024-01-16,-1')).toEqual([
      '2024-01-14 100, 2024-01-15 102, 2024-01-16 87.5, 2024-01-17 86.5',
    ]);
  });
});

it("keeps a logger's register that stood still", async () => {
  const text = 'time,r1,r2\n2024-01-15,700,40\n2024-02-15,745,40\n2024-03-15,781,40';
  expect(await series(text)).toEqual([GAS, '2024-01-15 40, 2024-02-15 40, 2024-03-15 40']);
});
