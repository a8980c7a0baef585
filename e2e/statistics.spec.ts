import { leakingWater, monthlyReadings, twoYears } from '../app/test/two-years';
import { checkLook, expect, home, see, shown, startApp, tap, test } from './support/app';

const open = (page, edits) => startApp(page, edits, { path: '/statistics', today: '2024-12-10' });

test('acceptance 11: year mode shows two bars a month and a total for each year', async ({ page }) => {
  await open(page, twoYears());
  await tap(page, 'Year', 'radio');
  const chart = page.getByRole('group', { name: 'Year against year · Cost' });
  await expect(chart.getByRole('button', { name: /^\w+ 2023: \$200\.00$/ })).toHaveCount(12);
  await expect(chart.getByRole('button', { name: /^\w+ 2024: \$330\.00$/ })).toHaveCount(12);
  await expect(page.getByRole('button', { name: 'Total for 2023: $2,400.00' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Total for 2024: $3,960.00' })).toBeVisible();
  for (const text of ['$1,560.00 more than 2023', '+$240.00', '+$1,320.00']) await see(page, text);

  await tap(page, 'Table: Year against year · Cost');
  await expect(page.getByRole('row', { name: /^Mar, 2023: \$200\.00, 2024: \$330\.00/ })).toBeVisible();
  await checkLook(page, 'statistics-table');
});

test('a bar leads to its readings, and a reading to the history', async ({ page }) => {
  await open(page, twoYears());
  await tap(page, 'Month', 'radio');
  await tap(page, /^Choose a month/);
  await checkLook(page, 'statistics-months');
  await page.getByRole('radiogroup', { name: '2023' }).getByRole('radio', { name: 'Jul' }).click();
  await tap(page, 'Previous month');
  await tap(page, /^Jun 5, 2023: 3.33 kWh, Estimated/);
  await see(page, 'Electricity · 1 of 30 days');
  await checkLook(page, 'statistics-detail');
  await tap(page, /^Jul 1, 2023/);
  await expect(page).toHaveURL(/history\?meterId=.*readingId=/);
});

test('the filter and the way of counting are remembered', async ({ page }) => {
  await open(page, twoYears(leakingWater));
  await see(page, '4 readings are left out of 2024');
  await see(page, /^Check for a leak/);
  await tap(page, 'Meters');
  await tap(page, 'Electricity', 'checkbox');
  await checkLook(page, 'statistics-meters');
  await tap(page, 'Show 1 meter');
  await expect(shown(page, 'Unusual use')).toHaveCount(0);
  await page.getByRole('button', { name: 'Count cost: By reading date' }).first().click();
  await tap(page, /^By days used/, 'radio');
  await see(page, '$3,630.00');

  await page.reload();
  await see(page, '$3,630.00');
  await expect(shown(page, 'Unusual use')).toHaveCount(0);
});

test("the sample home's card leads to its meter's statistics, and its leak is marked in the history", async ({
  page,
}) => {
  await startApp(page, [], { today: '2025-10-10' });
  await tap(page, 'Look at a sample home');
  await checkLook(page, 'statistics-home');
  await tap(page, 'Statistics for Cold water');
  await see(page, 'Cold water · September 2025');
  await expect(shown(page, 'kWh by month')).toHaveCount(0);
  await checkLook(page, 'statistics-sample');
  await tap(page, 'Per meter');
  await checkLook(page, 'statistics-causes');
  await tap(page, 'Close');
  await tap(page, 'Open the reading');
  await see(page, 'Unusual use: check for a leak');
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

const HOMES = {
  'no readings': [[{}], 'No readings yet'],
  'a baseline only': [[{ readings: { '2024-11-05': 10 } }], 'One more reading to go'],
  'two readings': [[{ tariffs: { '2024-01-01': 2 }, readings: { '2024-10-20': 10, '2024-12-08': 99 } }], '$178.00'],
  'no tariff': [[{ readings: monthlyReadings('2024-06', [90, 0, 120, 80, 95]) }], 'Set a tariff'],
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
    await page.setViewportSize({ width: 320, height: meters.length > 1 ? 7200 : 2400 });
    await open(page, home(meters));
    await see(page, expected);
    await expect(page.locator('body')).not.toContainText(/NaN|Infinity|undefined/);
    expect.soft(await page.evaluate(cutOffTexts)).toEqual([]);
    await checkLook(page, `statistics-${name.replaceAll(' ', '-')}`);
  });
}
