import { leakingWater, monthlyReadings, twoYears } from '../app/test/two-years';
import {
  checkLook,
  expect,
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

const open = (page, edits) => startApp(page, edits, { path: '/statistics', today: '2024-12-10' });

test('acceptance 11: year mode shows two bars a month and a total for each year', async ({ page }) => {
  await open(page, twoYears());
  await tap(page, 'Year', 'radio');
  const chart = page.getByRole('group', { name: 'Year against year · Cost' });
  await expect(chart.getByRole('button', { name: /^\w+ 2023: \$200\.00$/ })).toHaveCount(12);
  await expect(chart.getByRole('button', { name: /^\w+ 2024: \$330\.00$/ })).toHaveCount(12);
  await expect(page.getByRole('button', { name: 'Total for 2023: $2,400.00' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Total for 2024: $3,960.00' })).toBeVisible();
  await tap(page, 'Higher prices added $1,320.00.');
  // The leap day is the one day that only 2024 has.
  for (const text of ['$1,560.00 more than 2023', '+$233.42', '+$1,320.00', '+$6.58']) await see(page, text);
  await tap(page, 'Close');

  await tap(page, 'Table: Year against year · Cost');
  await expect(page.getByRole('row', { name: /^Mar, 2023: \$200\.00, 2024: \$330\.00/ })).toBeVisible();
  await checkLook(page, 'statistics-table');
});

test("a bar leads to its readings, a reading to its sheet, and the history's rows still open", async ({ page }) => {
  await open(page, twoYears());
  await tap(page, 'Month', 'radio');
  await tap(page, /^Choose a month/);
  await checkLook(page, 'statistics-months');
  await tap(page, 'Previous year');
  await page.getByRole('radiogroup', { name: '2023' }).getByRole('radio', { name: 'Jul' }).click();
  await tap(page, 'Previous month');
  await tap(page, /^Jun 5, 2023: 3.33 kWh, Estimated/);
  await see(page, 'Electricity · 1 of 30 days');
  await tap(page, /^Jul 1, 2023/);
  const edit = page.getByRole('button', { name: 'Edit reading' });
  await expect(edit).toBeInViewport();
  await tap(page, 'Close');
  await expect(edit).toHaveCount(0);
  await historyRow(page, 'Nov 1, 2024').click();
  await expect(edit).toBeInViewport();
});

test("Home's figure opens the same month with the same amount", async ({ page }) => {
  await startApp(page, twoYears(), { today: '2024-12-10' });
  await page
    .getByRole('button', { name: /This month/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: /^Cost in December 2024 \$330\.00/i })).toBeVisible();
  await checkLook(page, 'statistics-month');
});

test('the filter and the way of counting are remembered', async ({ page }) => {
  await open(page, twoYears(leakingWater));
  await see(page, '4 readings are left out of 2024');
  await see(page, 'Possible leak: Kitchen');
  await tap(page, 'Meters');
  await tap(page, 'Electricity', 'checkbox');
  await tap(page, 'Show 1 meter');
  await expect(shown(page, /^Possible leak/)).toHaveCount(0);
  await tap(page, 'How to count');
  await page.getByRole('radiogroup', { name: 'Cost' }).getByRole('radio', { name: 'By days used' }).click();
  await checkLook(page, 'statistics-counting');
  await see(page, '$3,630.00');

  await page.reload();
  await see(page, '$3,630.00');
  await expect(shown(page, /^Possible leak/)).toHaveCount(0);
});

test('the last 12 months, a billing year and two dates count the days used', async ({ page }) => {
  await open(page, twoYears());
  await tap(page, /^Choose a year/);
  await tap(page, 'The last 12 months');
  await see(page, 'Cost in Dec 1, 2023 – Nov 30, 2024');
  await see(page, '$3,960.00');

  await tap(page, /^Choose a period/);
  await tap(page, 'A billing year');
  await fill(page, 'First day', '2019-04-01');
  await tap(page, 'Show');
  await tap(page, 'Previous period');
  await see(page, 'Cost in Apr 1, 2023 – Mar 31, 2024');
  await see(page, '$2,920.00');
  await checkLook(page, 'statistics-billing-year');

  await tap(page, /^Choose a period/);
  await tap(page, 'Between two dates');
  await fill(page, 'First day', '2024-06-16');
  await tap(page, 'Show');
  await see(page, 'The last day is before the first.');
  await checkLook(page, 'statistics-dates');
  await fill(page, 'Last day', '2024-08-31');
  await tap(page, 'Show');
  await see(page, '$825.00');
});

test('the first screen holds the total, its change, why and a chart, and detail opens on a tap', async ({ page }) => {
  await startApp(page, [], { today: '2025-10-10' });
  await tap(page, 'Look at a sample home');
  await checkLook(page, 'statistics-home');
  await tap(page, 'Statistics', 'tab');
  const why = page.getByRole('button', { name: /(added|saved) \$/ });
  const chart = page.getByRole('group', { name: 'Year against year · Cost' });
  for (const part of [page.getByRole('button', { name: /^Cost in 2025 so far .* than 2024/i }), why, chart])
    await expect(part).toBeInViewport({ ratio: 1 });
  await checkLook(page, 'statistics-sample');

  for (const [name, button] of Object.entries({
    causes: /(added|saved) \$/,
    forecast: /^Forecast for 2025/,
    meter: /^Gas \$/,
  })) {
    await tap(page, button);
    await checkLook(page, `statistics-${name}`);
    await tap(page, 'Close');
  }
  await page.setViewportSize({ width: 1180, height: 1400 });
  const [left, right] = [await chart.boundingBox(), await shown(page, 'All years').boundingBox()];
  expect(right.x).toBeGreaterThan(left.x + left.width);
  await checkLook(page, 'statistics-wide');

  await page.setViewportSize({ width: 390, height: 1500 });
  await tap(page, /^Electricity [\d,]+ kWh/);
  await expect(page.getByRole('group', { name: 'Year against year · Electricity' })).toBeVisible();
  await checkLook(page, 'statistics-utility');
});

test('a leak is told on Save, stays on Home and in the history, and goes once it is expected', async ({ page }) => {
  const water = { ...leakingWater, tariffs: { '2024-01-01': 4 }, readings: monthlyReadings('2024-08', [6.2, 6, 6.2]) };
  await startApp(page, home([water]), { today: '2024-12-01' });
  await tap(page, 'Add reading for Kitchen');
  await fill(page, 'Reading', '36.4');
  await tap(page, 'Save');
  await expect(page.getByRole('alertdialog')).toContainText(
    '12 m³ more than usual since Nov 1, 2024, about $48.00 so far.',
  );
  await checkLook(page, 'statistics-leak-on-save');
  await tap(page, 'I will check');
  await see(page, 'Unusual use: check for a leak');

  await page.goto('/');
  await tap(page, 'What to check');
  await checkLook(page, 'statistics-leak');
  await tap(page, 'Close');
  await tap(page, 'This is expected');
  await expect(shown(page, /^Possible leak/)).toHaveCount(0);
  await tap(page, 'Undo');
  await see(page, 'Possible leak: Kitchen');
});

test('an offer is priced beside the prices of today, and stored only when adopted', async ({ page }) => {
  const meter = {
    ...twoZoneMeter(monthlyReadings('2023-12', Array(12).fill([150, 50]))),
    fixedFee: '10',
    feeBasis: 'month',
  };
  await open(page, home([{ ...meter, tariffs: { '2023-01-01': [0.3, 0.1] } }]));
  await tap(page, 'Would another tariff be cheaper?');
  await see(page, 'With your use, it is cheaper below $0.25 per kWh.');
  await tap(page, 'One price for all zones', 'switch');
  await see(page, 'The same as today');
  const price = page.getByRole('textbox').first();
  await price.fill('0.22');
  await see(page, '$72.00 cheaper');
  await page.reload();
  await see(page, '$72.00 cheaper');
  const address = page.url();
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await page.goto(address);
  await expect(price).toHaveValue('0.3');

  await tap(page, 'One price for all zones', 'switch');
  await price.fill('0.22');
  await fill(page, 'Monthly fee', '12');
  await see(page, '$48.00 cheaper');
  await expect(page.getByRole('row', { name: 'Total $720.00 $672.00' })).toBeVisible();
  await checkLook(page, 'statistics-offer');
  await tap(page, 'Switch to this tariff');
  await see(page, 'New tariff saved');
  await page.goto(address);
  await expect(page.getByRole('row', { name: 'Total $672.00 $672.00' })).toBeVisible();
});

const seasons = (months, scale) =>
  Array.from({ length: months }, (_, month) => scale * (1.5 + Math.cos((month * Math.PI) / 6)) + month * scale * 0.004);
const meter = (name, utility, unit, uses, fields = {}) => ({
  name,
  utility,
  unit,
  digitCapacity: 9,
  tariffs: { '2010-01-01': [uses[0]].flat().map(() => 2) },
  readings: monthlyReadings(`${2025 - Math.ceil(uses.length / 12)}-01`, uses),
  ...fields,
});

const cycle = { months: 1, billedOn: '2024-01-01' };
const FEED_IN = { cycle, lines: [{ kind: 'unit', name: 'Feed-in', price: '-0.15' }] };
const GAS_BILL = {
  cycle,
  factors: ['11.2', '0.95'],
  billedUnit: 'kWh',
  lines: [
    { kind: 'unit', name: 'Gas', price: '0.08' },
    { kind: 'fixed', name: '', price: '0.3', per: 'day' },
    { kind: 'percent', name: 'VAT', percent: '19' },
  ],
};

const HOMES = {
  'no readings': [[{}], 'No readings yet'],
  'a baseline only': [[{ readings: { '2024-11-05': 10 } }], 'One more reading to go'],
  'two readings': [[{ tariffs: { '2024-01-01': 2 }, readings: { '2024-10-20': 10, '2024-12-08': 99 } }], '$178.00'],
  'no tariff': [[{ readings: monthlyReadings('2024-06', [90, 0, 120, 80, 95]) }], 'Set a tariff'],
  'a reading in the year 0225': [
    [{ tariffs: { '2024-01-01': 2 }, readings: { '0225-09-01': 0, '2024-10-01': 80, '2024-11-01': 170 } }],
    '$340.00',
  ],
  'itemised gas, and power that is fed in': [
    [
      meter('Gas', 'gas', 'm³', seasons(23, 50), { tariffs: { '2010-01-01': GAS_BILL } }),
      meter(
        'Roof',
        'electricity',
        'kWh',
        seasons(23, 200).map((use) => 800 - use),
        { tariffs: { '2010-01-01': FEED_IN } },
      ),
    ],
    /^Billed as [\d,]+ kWh/,
  ],
  'eight meters over ten years': [
    [
      meter(
        'House',
        'electricity',
        'kWh',
        seasons(119, 40).map((use) => [use, use / 2, 30, 12]),
        { zoneCount: 4, fixedFee: '9' },
      ),
      meter('Drip', 'other', 'l', Array(11).fill(0.003)),
      meter('The foundry behind the old railway station', 'heating', 'Wh', Array(23).fill(3_000_000)),
      ...['Kitchen', 'Bathroom', 'Garden'].map((name) => meter(name, 'cold-water', 'm³', seasons(35, 2))),
      ...['Boiler', 'Cooker'].map((name) => meter(name, 'gas', 'm³', seasons(59, 50))),
    ],
    '33,000,000',
  ],
};

const cutOffTexts = () =>
  [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility() && text.clientWidth > 0 && text.scrollWidth > text.clientWidth + 1)
    .map((text) => text.textContent);

for (const [name, [meters, expected]] of Object.entries(HOMES)) {
  test(`${name}: nothing is cut off at 320 pt`, async ({ page }) => {
    await page.setViewportSize({ width: 320, height: meters.length > 1 ? 3200 : 1700 });
    await open(page, home(meters));
    await see(page, expected);
    await expect(page.locator('body')).not.toContainText(/NaN|Infinity|undefined/);
    expect.soft(await page.evaluate(cutOffTexts)).toEqual([]);
    await checkLook(page, `statistics-${name.replaceAll(' ', '-')}`);
  });
}
