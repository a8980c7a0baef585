import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../values';
import { MAX_CSV_ROWS, MAX_FILE_BYTES, readReadingsCsv } from '.';

const read = (text, options = {}) => readReadingsCsv(text, { dateColumn: 0, zoneColumns: [1], ...options });
const pairs = ({ readings }) => readings.map(({ takenOn, values }) => [takenOn, ...values]);
const causes = ({ skipped }) => skipped.map(({ line, cause }) => [line, cause]);
const offered = ({ questions }) => questions[0].options.map(({ form, example }) => [form, example.value]);
const ofDates = (dates, options = {}) => read(dates.map((date, row) => `${date};${row}`).join('\n'), options);
const ofNumbers = (numbers, options = {}) =>
  read(numbers.map((number, row) => `${addDays('2024-01-01', row)};${number}`).join('\n'), options);
const days = ({ readings }) => readings.map(({ takenOn }) => takenOn);
const values = ({ readings }) => readings.map((reading) => reading.values[0]);

const TWO_READINGS = [
  { takenOn: '2024-02-01', values: ['1012.5'] },
  { takenOn: '2024-03-15', values: ['1104.25'] },
];

describe('layouts', () => {
  it.each([
    ['commas', 'Date,Gas\n2024-02-01,1012.5\n2024-03-15,1104.25\n'],
    ['semicolons', 'Datum;Stand\n01.02.2024;1012,5\n15.03.2024;1.104,25'],
    ['tabs', 'Date\tGas\n2024-02-01\t1012,5\n2024-03-15\t1104,25'],
    ['quoted decimal commas', 'Date,Gas\n"2024-02-01","1012,5"\n"2024-03-15","1.104,25"'],
    ['a BOM and CRLF', '\ufeff"Date",Gas\r\n2024-02-01,1012.5\r\n2024-03-15,1104.25\r\n'],
    ['mixed line ends', 'Date,Gas\r2024-02-01,1012.5\n2024-03-15,1104.25\r\n'],
    ['no header', '\ufeff01.02.2024;1012,5\n15.03.2024;1104,25'],
    [
      'title lines',
      'sep=;\nGas, flat 3, cellar\nPrinted;2024-05-01\n\nDate;Gas\n2024-02-01;1012,5\n2024-03-15;1104,25',
    ],
    ['comments', '# gas\nDate,Gas\n2024-02-01,1012.5  # new pump, at last\n# 2024-02-20,5\n2024-03-15,1104.25'],
    ['blank rows and cells', 'Date,Gas,Note\n\n2024-02-01,1012.5,\n,,\n2024-02-09,,away\n2024-03-15, 1104.25 '],
    ['newest first', 'Date,Gas\n2024-03-15,1104.25\n2024-02-01,1012.5'],
    ['a separator after each row', 'Date,Gas\n2024-02-01,1012.5,\n2024-03-15,1104.25,'],
    ['a note without a heading', 'Datum;Stand\n01.02.2024;1012,5;neu\n15.03.2024;1104,25'],
    ['a row of totals', 'Date,Gas\n2024-02-01,1012.5\n2024-03-15,1104.25\nTotal,2116.75'],
  ])('reads %s', (_, text) => {
    expect(read(text).readings).toEqual(TWO_READINGS);
  });

  it('reads a column for each zone, in the order chosen', () => {
    const file = read('Night,Date,Day\n500,2024-01-31,1000\n,2024-02-29,1100', { dateColumn: 1, zoneColumns: [2, 0] });
    expect(pairs(file)).toEqual([['2024-01-31', '1000', '500']]);
    expect(causes(file)).toEqual([[3, 'missing-zone']]);
  });

  it('keeps only the rows of the chosen meter', () => {
    const text = 'Date,Gas,Meter\n2024-02-01,1012.5,Küche\n2024-02-01,7,Bad\n2024-03-15,1104.25, KU\u0308CHE';
    const file = read(text, { filter: { column: 2, value: 'Küche' } });
    expect(file.readings).toEqual(TWO_READINGS);
    expect(causes(file)).toEqual([[3, 'filtered']]);
  });
});

describe('dates', () => {
  it.each([
    ['2024-02-01', '2024-03-15'],
    ['2024/2/1', '2024/3/15'],
    ['2024.02.01.', '2024.03.15.'],
    ['20240201', '20240315'],
    ['1.2.2024', '15. 3. 2024'],
    ['01/02/2024', '15/03/2024'],
    ['02/01/2024', '03/15/2024'],
    ['01-02-2024', '15-03-2024'],
    ['01.02.24', '15.03.24'],
    ['1/2/24', '15/3/24'],
    ['2/1/24', '3/15/24'],
    ['1 Feb 2024', '15 March 2024'],
    ['01-Feb-24', '15-MAR-24'],
    ['Feb 1, 2024', 'March 15th, 2024'],
    ['2024-Feb-01', '2024-Mar-15'],
    ['2024. febr. 1.', '2024. március 15.'],
    ['1. Februar 2024', '15. März 2024'],
    ['1er févr. 2024', '15 de marzo de 2024'],
    ['1 февраля 2024', '15 marca 2024'],
    ['Thu, 1 Feb 2024', 'Friday, March 15, 2024'],
    ['2024-02-01T23:59:59.000Z', '2024-03-15T00:10:00+02:00'],
    ['01.02.2024 7:05', '15.03.2024, 18:30:10'],
    ['1.2.2024 klo 7.05', '15/03/2024 à 18h30'],
    ['1 февраля 2024 г. в 18:30', '15.03.2024г.'],
    ['2024年2月1日', '2024년 3월 15일'],
    ['Thu Feb 01 07:05:00 CET 2024', 'Fri Mar 15 2024 08:15:00 GMT+0100 (Central European Standard Time)'],
    ['2024-02-01_07:05', '2024-03-15T08:15:00+01:00[Europe/Berlin]'],
    ['\u200e2/\u200e1/\u200e2024', '\u200e3/\u200e15/\u200e2024'],
    ['1. 2.24', '15. 03.24'],
    ['2/1/2024 7:05 PM', '3/15/2024 12:00:00\u202fAM'],
  ])('reads %s and %s', (...dates) => {
    expect(days(ofDates(dates))).toEqual(['2024-02-01', '2024-03-15']);
  });

  it('asks which is the day, showing both, and reads nothing until it knows', () => {
    const dates = ['01/02/24', '01/03/24'];
    expect(ofDates(dates).readings).toEqual([]);
    expect(offered(ofDates(dates))).toEqual([
      ['dmy', '2024-02-01'],
      ['mdy', '2024-01-02'],
    ]);
    expect(days(ofDates(dates, { answers: { 0: 'dmy' } }))).toEqual(['2024-02-01', '2024-03-01']);
    expect(days(ofDates(dates, { answers: { 0: 'mdy' } }))).toEqual(['2024-01-02', '2024-01-03']);
  });

  it('does not ask where both orders give the same days, or where dots put the day first', () => {
    expect(days(ofDates(['01/01/2024', '02/02/2024']))).toEqual(['2024-01-01', '2024-02-02']);
    expect(days(ofDates(['01.02.2024', '01.03.2024']))).toEqual(['2024-02-01', '2024-03-01']);
  });

  it.each([
    [
      ['02.01.2024', '03.01.2024', '04.01.2024'],
      ['2024-02-01', '2024-03-01', '2024-04-01'],
    ],
    [
      ['12.01.2023', '01.01.2024', '02.01.2024'],
      ['2023-12-01', '2024-01-01', '2024-02-01'],
    ],
    [
      ['01.05.2024', '02.03.2024', '03.07.2024'],
      ['2024-01-05', '2024-02-03', '2024-03-07'],
    ],
    [
      ['07.01.2023', '07.01.2024'],
      ['2023-07-01', '2024-07-01'],
    ],
  ])('asks whether %j has the month first', (dates, expected) => {
    expect(ofDates(dates).readings).toEqual([]);
    expect(days(ofDates(dates, { answers: { 0: 'mdy' } }))).toEqual(expected);
  });

  it.each([
    [['01.01.24', '01.02.24', '01.03.24'], '2024-03-01'],
    [['01.12.2023', '02.01.2024', '01.02.2024'], '2024-02-01'],
    [['03.01.2024', '01.02.2024', '04.03.2024'], '2024-03-04'],
    [['15/11/23', '15/12/23', '15/01/24'], '2024-01-15'],
    [['04/03/24', '11/03/24', '18/03/24'], '2024-03-18'],
  ])('lets the rhythm of %j settle the order', (dates, last) => {
    expect(days(ofDates(dates)).at(-1)).toBe(last);
  });

  it.each([
    ['12/01/25', '12/02/25', '12/03/26'],
    ['09.12.24', '10.12.24', '11.12.24'],
  ])('offers the year first for %s, however long ago that is', (...dates) => {
    const expected = dates.map((date) => `20${date.replace(/\D/g, '-')}`);
    expect(days(ofDates(dates, { answers: { 0: 'ymd' }, today: '2027-01-01' }))).toEqual(expected);
  });

  it('asks when a short year may come first', () => {
    const dates = ['24/01/15', '24/02/15'];
    expect(offered(ofDates(dates))).toEqual([
      ['dmy', '2015-01-24'],
      ['ymd', '2024-01-15'],
    ]);
    expect(days(ofDates(dates, { answers: { 0: 'ymd' } }))).toEqual(['2024-01-15', '2024-02-15']);
    expect(days(ofDates(['31/01/24', '29/02/24'], { today: '2025-01-01' }))).toEqual(['2024-01-31', '2024-02-29']);
  });

  it('asks about a column that mixes orders, and leaves out what does not fit the answer', () => {
    const dates = ['13/01/2024', '02/03/2024', '04/25/2024'];
    expect(ofDates(dates).questions[0].options.map(({ unread }) => unread)).toEqual([1, 1]);
    const file = ofDates(dates, { answers: { 0: 'dmy' } });
    expect(days(file)).toEqual(['2024-01-13', '2024-03-02']);
    expect(causes(file)).toEqual([[3, 'bad-date']]);
  });

  it.each(['2023-02-29', '31/04/2024', '2024-13-01', 'March 2024', '2024-03', '45366', '1899-12-30', 'Sum 1.2.2024'])(
    'leaves out %s',
    (date) => {
      expect(ofDates(['2020-01-01', date]).skipped).toEqual([{ line: 2, cause: 'bad-date', text: date }]);
    },
  );
});

describe('numbers', () => {
  it.each([
    ['1,012.5', '1,104.25'],
    ['1.012,5', '1.104,25'],
    ['1 012,5', '1\u00a0104,250'],
    ["1'012.50", '1’104.25'],
    ['01012.5', "'001104.25"],
    ['1.0125E+03', '1,10425e3'],
    ['1012.5 kWh', '1104.25m3'],
    ['１０１２．５', '+1104.25'],
    ['1012.4999999999999', '1104.2500000000002'],
  ])('reads %s and %s', (...numbers) => {
    expect(values(ofNumbers(numbers))).toEqual(['1012.5', '1104.25']);
  });

  it.each([
    [['46.413999999999994'], ['46.414']],
    [
      ['998,5', '1.104'],
      ['998.5', '1104'],
    ],
    [
      ['000.288', '104.292'],
      ['0.288', '104.292'],
    ],
    [
      ['999,000', '1,000,200', '12,34,567'],
      ['999000', '1000200', '1234567'],
    ],
  ])('settles the marks of %j for the whole column', (numbers, expected) => {
    expect(values(ofNumbers(numbers))).toEqual(expected);
  });

  it('asks when no cell tells the decimal mark', () => {
    const numbers = ['298', '348158', '350.237'];
    expect(ofNumbers(numbers).readings).toEqual([]);
    expect(offered(ofNumbers(numbers))).toEqual([
      ['.', '350.237'],
      [',', '350237'],
    ]);
    expect(values(ofNumbers(numbers, { answers: { 1: ',' } }))).toEqual(['298', '348158', '350237']);
  });

  it('asks about a column that mixes decimal marks', () => {
    expect(offered(ofNumbers(['998,5', '1.104', '1200.5']))).toEqual([
      ['.', '1.104'],
      [',', '1104'],
    ]);
  });

  it.each(['-5', 'n/a', '#REF!', '1.23E+05', '1.2 MWh', '12k', '12 34', '1.2.3', '.', '12²', '1234567890123'])(
    'leaves out %s',
    (number) => {
      expect(ofNumbers(['1', number]).skipped).toEqual([{ line: 2, cause: 'bad-number', text: number }]);
    },
  );

  it('lets no row without a date settle the decimal mark', () => {
    const text = 'Date;Gas\n2024-01-01;998\n2024-02-01;1.104\nAverage;1051.0';
    expect(read(text).readings).toEqual([]);
    expect(values(read(text, { answers: { 1: ',' } }))).toEqual(['998', '1104']);
  });

  it('leaves out a row that an unquoted decimal comma has split', () => {
    const file = read('Date,Gas\n2024-01-01,998\n2024-02-01,1012,5\n2024-03-15,1104,25');
    expect(pairs(file)).toEqual([['2024-01-01', '998']]);
    expect(causes(file)).toEqual([
      [3, 'extra-cells'],
      [4, 'extra-cells'],
    ]);
  });
});

describe('rows left out', () => {
  it('counts lines as an editor does', () => {
    const text = 'Gas\n\nDate,Gas,Note\n2024-01-01,1,"two\nlines"\n\n2024-01-02,,\n2031-01-01,3,';
    expect(causes(read(text, { today: '2025-01-01' }))).toEqual([
      [1, 'comment'],
      [7, 'no-value'],
      [8, 'future'],
    ]);
  });

  it.each([
    ['the lower row', '2024-01-01,1\n2024-01-02,2\n2024-01-02,3', 2],
    ['the upper row of a file that runs backwards', '2024-01-02,3\n2024-01-02,2\n2024-01-01,1', 2],
    ['the later time', '2024-01-01,1\n2024-01-02 1:00 pm,3\n2024-01-02 11:00 am,2', 3],
    ['the later time in the next column', '2024-01-01,8:00,1\n2024-01-02,18:00,3\n2024-01-02,8:00,2', 3, 2],
  ])('of two rows on one date takes %s', (_, text, line, column = 1) => {
    const file = read(text, { zoneColumns: [column] });
    expect(values(file)).toEqual(['1', '3']);
    expect(causes(file)).toEqual([[line, 'same-date']]);
  });
});

describe('payments', () => {
  const payments = (text) => read(text).readings.map(({ payment }) => payment);

  it('keeps what the file gives, and nothing where it is silent', () => {
    const text =
      'date;gas;PAID;paid_on;Amount paid\n1.1.2024;1;yes;20.1.2024;45,20 €\n1.2.2024;2;no;;\n1.3.2024;3;;-;-';
    expect(payments(text)).toEqual([
      { paid: true, paidOn: '2024-01-20', paidAmount: '45.2' },
      { paid: false, paidOn: null, paidAmount: null },
      undefined,
    ]);
  });

  it('takes a "Paid" column of sums or of dates for what it holds', () => {
    expect(payments('Date,Gas,Paid\n2024-01-01,1,$12.50')).toEqual([{ paid: true, paidOn: null, paidAmount: '12.5' }]);
    expect(payments('Date,Gas,Paid\n2024-01-01,1,2024-01-09')[0].paidOn).toBe('2024-01-09');
  });

  it.each(['45,20 zł', 'kr. 45,20', 'R$ 45,20', '45,20 руб.', 'CHF 45.20'])('reads the sum %s', (amount) => {
    expect(payments(`Date;Gas;Paid amount\n2024-01-01;1;${amount}`)[0].paidAmount).toBe('45.2');
  });

  it('never guesses at a payment', () => {
    expect(causes(read('Date,Gas,Paid\n2024-01-01,1,partly'))).toEqual([[2, 'bad-payment']]);
  });
});

describe('refusals', () => {
  const rows = (count) => `Date,Gas\n${'2024-01-01,1\n\n'.repeat(count)}`;

  it.each([
    ['spreadsheet', 'PK\u0003\u0004\u0014\u0000'],
    ['not-text', 'D\u0000a\u0000t\u0000e\u0000'],
    ['no-readings', ''],
    ['no-readings', 'Date,Gas\n'],
    ['no-readings', '100\n200'],
  ])('refuses a file as %s', (cause, text) => {
    expect(read(text)).toMatchObject({ refusal: { cause }, readings: [] });
  });

  it('names the line of a quote that would swallow the rest', () => {
    const { refusal } = read('Date,Gas,Note\n2024-01-01,1,\n2024-02-01,2,"new\n2024-03-01,3,');
    expect(refusal).toEqual({ cause: 'open-quote', line: 3 });
  });

  it('holds to its limits', () => {
    expect(read(rows(MAX_CSV_ROWS)).refusal).toBeNull();
    expect(read(rows(MAX_CSV_ROWS + 1)).refusal).toEqual({ cause: 'too-many-rows' });
    expect(read('x'.repeat(MAX_FILE_BYTES + 1)).refusal).toEqual({ cause: 'too-large' });
    expect(read(`2024-01-01${',1'.repeat(1200)}`).refusal).toEqual({ cause: 'too-many-columns' });
  });
});

it('reads any ordinary file right, or asks a question that has the right answer', () => {
  const dateForms = [
    ['ymd', (y, m, d) => `${y}-${m}-${d}`],
    ['ymd', (y, m, d) => `${y}/${m}/${d} 08:15`],
    ['dmy', (y, m, d) => `${d}.${m}.${y}`],
    ['dmy', (y, m, d) => `${+d}/${+m}/${y}`],
    ['dmy', (y, m, d) => `${d}/${m}/${y.slice(2)}`],
    ['mdy', (y, m, d) => `${+m}/${+d}/${y}`],
    ['mdy', (y, m, d) => `${m}/${d}/${y.slice(2)}`],
    ['ymd', (y, m, d) => `${y.slice(2)}/${m}/${d}`],
    ['ymd', (y, m, d) => `${y.slice(2)}.${m}.${d}`],
    ['dmy', (y, m, d) => `${d}.${m}.${y.slice(2)}`],
    ['mdy', (y, m, d) => `${m}.${d}.${y}`],
  ];
  const steps = fc.array(fc.tuple(fc.integer({ min: 1, max: 120 }), fc.nat(99_999_999)), {
    minLength: 1,
    maxLength: 8,
  });
  const file = fc.record({
    steps,
    year: fc.integer({ min: 2002, max: 2023 }),
    dateForm: fc.constantFrom(...dateForms),
    locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'),
    useGrouping: fc.boolean(),
    delimiter: fc.constantFrom(',', ';', '\t'),
    header: fc.boolean(),
    newestFirst: fc.boolean(),
  });
  fc.assert(
    fc.property(
      file,
      ({ steps, year, dateForm: [order, spell], locale, useGrouping, delimiter, header, newestFirst }) => {
        const format = new Intl.NumberFormat(locale, { useGrouping });
        let day = `${year}-01-01`;
        const expected = steps.map(([gap, thousandths]) => [(day = addDays(day, gap)), String(thousandths / 1000)]);
        // Month first with dots, the first days of one month read exactly like a day-first file of monthly readings.
        const isOneMonth = expected[0][0].slice(0, 7) === day.slice(0, 7) && expected.length > 1;
        fc.pre(!(isOneMonth && order === 'mdy' && spell('2024', '01', '01').includes('.')));
        const lines = expected.map(
          ([date, value]) => `${spell(...date.split('-'))}${delimiter}"${format.format(value)}"`,
        );
        const text = [...(header ? [`Date${delimiter}Gas`] : []), ...(newestFirst ? lines.reverse() : lines)].join(
          '\n',
        );
        // Where day and month are alike in every row, one option stands for both orders.
        const isAlike = order === 'mdy' && expected.every(([date]) => date.slice(5, 7) === date.slice(8));
        const answers = { 0: isAlike ? 'dmy' : order, 1: format.format(0.5).charAt(1) };
        expect(pairs(read(text, { answers, today: '2026-01-01' }))).toEqual(expected);
      },
    ),
    { numRuns: 2000 },
  );
});
