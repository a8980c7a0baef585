import { checkLook, expect, field, fill, home, see, shown, startApp, tap, test, twoZoneMeter } from './support/app';

const today = '2024-08-20';
const meter = (name, utility, rate, value) => ({
  name,
  utility,
  unit: 'm³',
  tariffs: { '2024-01-01': rate },
  readings: { '2024-07-20': value },
});
const FIVE = [
  twoZoneMeter({ '2024-07-20': [1000, 500] }),
  meter('Cold water', 'cold-water', 2, 120),
  meter('Hot water', 'hot-water', 9, 40),
  meter('Gas', 'gas', 1, 3000),
  { ...meter('Heating', 'heating', 0.5, 380), unit: 'units' },
];

test('five meters are read with two taps besides the digits and Next, as one save', async ({ page }) => {
  await startApp(page, home(FIVE), { today });
  await tap(page, 'Add reading');
  await expect(field(page, 'Electricity (Day)')).toBeFocused();
  await checkLook(page, 'round-empty');
  await page.keyboard.type('1100\n550\n128,5\n43');
  await see(page, '$17.00');
  await checkLook(page, 'round');
  await page.keyboard.type('\n3080\n400');
  await expect(field(page, 'Heating')).toBeInViewport({ ratio: 1 });
  await see(page, '5 of 5 meters');
  await see(page, '$734.00');
  await tap(page, 'Save');
  await see(page, '5 readings saved');
  await see(page, '5 of 5');
  await tap(page, 'Undo');
  await see(page, '0 of 5');
});

test('a round skips blank meters, names the meter in a question, survives a reset and leads to Send', async ({
  page,
}) => {
  await startApp(page, home(FIVE), { today });
  await tap(page, 'Add reading');
  await tap(page, 'Save');
  await see(page, 'Type what at least one meter shows.');
  await fill(page, 'Electricity (Day)', '1100');
  await fill(page, 'Heating', '35');
  await tap(page, 'Save');
  await see(page, 'Enter a number.');
  await fill(page, 'Electricity (Night)', '550');
  await tap(page, 'Save');
  await see(page, 'Heating: Lower than the previous reading');
  await tap(page, /^The counter was reset/);
  await fill(page, 'Value before the reset', '412');
  await expect(shown(page, 'Save and next meter')).toHaveCount(0);
  await tap(page, 'Save');

  await see(page, 'Already read: 35 units');
  await see(page, '$633.50');
  await checkLook(page, 'round-partly-read');
  await tap(page, 'Save and send');
  await see(page, '1 reading saved');
  await expect(page.getByRole('heading', { name: 'Send readings' })).toBeVisible();
});

test('the meters’ order is set once for Home and the round, and outlasts a reload', async ({ page }) => {
  await startApp(page, home(FIVE), { today });
  await tap(page, 'Change the order of the meters');
  await tap(page, 'Move Cold water up');
  await expect(page.getByRole('button', { name: 'Move Cold water up' })).toBeDisabled();
  await checkLook(page, 'meter-order');
  await tap(page, 'Close');
  await expect(shown(page, 'Order of the meters')).toHaveCount(0);
  await page.reload();
  await expect(page.getByRole('button', { name: /^Add reading for/ }).first()).toHaveAccessibleName(
    'Add reading for Cold water',
  );
  await tap(page, 'Add reading');
  await expect(field(page, 'Cold water')).toBeFocused();
});

test('someone with one meter meets neither the list nor the order', async ({ page }) => {
  await startApp(page, home(FIVE.slice(1, 2)), { today });
  await see(page, 'Cold water');
  await expect(shown(page, 'Change the order of the meters')).toHaveCount(0);
  await tap(page, 'Add reading');
  await expect(field(page, 'Reading')).toBeFocused();
});
