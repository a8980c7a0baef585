import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { buildLedger } from '../ledger';
import { makeRow } from '../schemas';
import { toMoney } from '../values';
import { insertTag, parseRecipient, renderMessage, smsLength } from '.';

const format = {
  day: (day) => day,
  values: (values) => values.join(' / '),
  currencyOf: ({ householdId }) => (householdId === 'abroad' ? 'CZK' : 'EUR'),
  money: (amount, currency) => `${toMoney(amount)}\u00a0${currency}`,
  zoneName: (meter, zone) => meter.zoneNames[zone] ?? 'Main',
};

function latest(fields, zoneRates, readings) {
  const zoneCount = Object.values(readings)[0].length;
  const meter = makeRow('meter', 'm', {
    householdId: 'h',
    utility: 'other',
    unit: 'u',
    zoneCount,
    digitCapacity: 5,
    ...fields,
  });
  const ledger = buildLedger(
    meter,
    zoneRates ? [makeRow('tariff', 't', { meterId: 'm', validFrom: '2025-01-01', zoneRates })] : [],
    Object.entries(readings).map(([takenOn, values]) => makeRow('reading', takenOn, { meterId: 'm', takenOn, values })),
  );
  return { householdName: 'Flat', ledger, entry: ledger.entries.at(-1) };
}

const power = latest({ name: 'Electricity', serial: 'E-1', zoneNames: ['Day', 'Night'] }, ['5', '2'], {
  '2025-01-01': ['1000', '500'],
  '2025-02-01': ['1100', '550'],
});
const water = latest({ name: 'Water' }, ['2'], { '2025-01-01': ['10'], '2025-02-03': ['12.5'] });
const unpriced = latest({ name: 'Gas' }, null, { '2025-01-01': ['1'], '2025-02-01': ['2'] });

const render = (body, chosen = [power, water], subject = null) =>
  renderMessage({ channel: 'email', subject, body }, chosen, format);

describe('keywords', () => {
  test('never add different currencies', () => {
    const abroad = latest({ name: 'Well', householdId: 'abroad' }, ['40'], {
      '2025-01-01': ['1'],
      '2025-02-01': ['3'],
    });
    expect(render('{total}', [power, abroad, water]).body.text).toBe('605.00 EUR + 80.00 CZK');
  });

  test.each([
    ['household', 'Flat', 'Flat\nFlat'],
    ['date', '2025-02-03', '2025-02-01\n2025-02-03'],
    ['meter', 'Electricity, Water', 'Electricity\nWater'],
    ['serial', 'E-1, —', 'E-1\n—'],
    ['zone', 'Day / Night, Main', 'Day / Night\nMain'],
    ['value', '1100 / 550, 12.5', '1100 / 550\n12.5'],
    ['previous', '1000 / 500, 10', '1000 / 500\n10'],
    ['consumption', '100 / 50, 2.5', '100 / 50\n2.5'],
    ['amount', '600.00 EUR, 5.00 EUR', '600.00 EUR\n5.00 EUR'],
    ['total', '605.00 EUR', '605.00 EUR\n605.00 EUR'],
  ])('{%s} outside and inside a block', (keyword, outside, inside) => {
    expect(render(`{${keyword}}`).body.text).toBe(outside);
    expect(render(`{#meters}{${keyword}}{/meters}`).body.text).toBe(inside);
  });

  test('a missing amount is a dash in the total too, and is reported only where it shows', () => {
    const message = render('{amount} = {total}', [water, unpriced]);
    expect([message.body.text, message.incomplete]).toEqual(['5.00 EUR, — = —', [unpriced]]);
    expect(render('{value}', [water, unpriced]).incomplete).toEqual([]);
  });

  test('a baseline has no previous value and costs nothing', () => {
    const first = latest({ name: 'New' }, ['1'], { '2025-01-01': ['7'] });
    expect(render('{previous} {consumption} {amount}', [first]).body.text).toBe('— 0 0.00 EUR');
  });

  test('inserted text is never expanded again', () => {
    const names = fc.oneof(
      fc.constantFrom('{total}', '{#meters}', '{/meters}', '$&', '{x}'),
      fc.string({ unit: 'grapheme' }),
    );
    fc.assert(
      fc.property(names, (name) => {
        const message = render('{meter}|{#meters}{meter}{/meters}', [latest({ name }, null, { '2025-01-01': ['1'] })]);
        expect([message.body.text, message.unknown]).toEqual([`${name}|${name}`, []]);
      }),
    );
  });
});

describe('blocks', () => {
  test.each([
    'A\n{#meters}{meter}{/meters}\nZ',
    'A\n{#meters}\n{meter}\n{/meters}\nZ',
    'A\r\n{#meters} \r\n{meter}\r\n{/meters}\r\nZ',
    'A\n{#meters}{meter}\n{/meters}Z',
    'A{#meters}\n{meter}{/meters}\nZ',
  ])('%j gives each meter one line', (body) => expect(render(body).body.text).toBe('A\nElectricity\nWater\nZ'));

  test('two blocks in a row keep their lines apart', () => {
    expect(render('{#meters}{meter}\n{/meters}{#meters}{serial}{/meters}').body.text).toBe(
      'Electricity\nWater\nE-1\n—',
    );
  });

  test('a subject stays on one line', () => {
    const subject = (text) => render('', undefined, text).subject.text;
    expect(subject('{date}\n{#meters}{meter} {value}{/meters}')).toBe('2025-02-03 Electricity 1100 / 550, Water 12.5');
    expect(subject('{#meters}{meter}; {/meters}end')).toBe('Electricity; Water; end');
  });

  test('an SMS has no subject', () => {
    const message = renderMessage({ channel: 'sms', subject: '{oops}', body: 'x' }, [water], format);
    expect([message.subject.text, message.unknown]).toEqual(['', []]);
  });

  test.each([
    ['{price} {constructor} {Meter}', '{price} {constructor} {Meter}', ['{price}', '{constructor}', '{Meter}']],
    ['{#meters}{meter}', '{#meters}Water', ['{#meters}']],
    ['{meter}{/meters}', 'Water{/meters}', ['{/meters}']],
    ['{#meters}a{#meters}{meter}{/meters}', '{#meters}aWater', ['{#meters}']],
    ['{ {meter}', '{ Water', []],
  ])('%j keeps and marks what it cannot fill in', (body, text, unknown) => {
    const message = render(body, [water]);
    expect([message.body.text, message.unknown]).toEqual([text, unknown]);
    expect(message.body.parts.filter((part) => part.unknown).map((part) => part.text)).toEqual(unknown);
  });
});

test.each([
  ['a'.repeat(160), 1, 'GSM-7', null],
  ['a'.repeat(161), 2, 'GSM-7', null],
  ['€'.repeat(81), 2, 'GSM-7', null],
  ['m³'.padEnd(70, 'a'), 1, 'UCS-2', '³'],
  ['m³'.padEnd(71, 'a'), 2, 'UCS-2', '³'],
  ['я'.repeat(135), 3, 'UCS-2', 'я'],
])('SMS length, case %#', (text, segments, encoding, wideCharacter) =>
  expect(smsLength(text)).toEqual({ segments, encoding, wideCharacter }),
);

test.each([
  ['sms', '12345', { address: '12345' }],
  ['sms', '\u202a+1 (555) 010\u20110199\u202c', { address: '+15550100199' }],
  ['sms', '+44 (0)20 7946 0000', { address: '+442079460000' }],
  ['sms', 'tel:+1-555-0100', { address: '+15550100' }],
  ['sms', '+12-34', { problem: 'too-few-digits' }],
  ['sms', '', { problem: 'too-few-digits' }],
  ['sms', '12345, 67890', { problem: 'not-a-number' }],
  ['sms', '12345?body=x', { problem: 'not-a-number' }],
  ['sms', '5550100199 5550100198', { problem: 'too-many-digits' }],
  ['email', " o'neil+flat@example.org ", { address: "o'neil+flat@example.org" }],
  ['email', 'Landlord <rent@example.org>', { address: 'rent@example.org' }],
  ['email', 'mailto:почта@пример.рф', { address: 'почта@пример.рф' }],
  ['email', 'rent@example', { problem: 'not-an-address' }],
  ['email', 'a@example.org, b@example.org', { problem: 'not-an-address' }],
  ['email', 'a@example.org?bcc=x', { problem: 'not-an-address' }],
])('%s recipient %j', (channel, recipient, parsed) => expect(parseRecipient({ channel, recipient })).toEqual(parsed));

test.each([
  [1, 1, 'date', 'a{date}bc', 7],
  [2, 1, 'date', 'a{date}c', 7],
  [9, 9, 'date', 'abc{date}', 9],
  [1, 2, 'block', 'a{#meters}b{/meters}c', 11],
])('inserting at %i–%i: %s', (start, end, tag, text, cursor) =>
  expect(insertTag('abc', { start, end }, tag)).toEqual({ text, cursor }),
);
