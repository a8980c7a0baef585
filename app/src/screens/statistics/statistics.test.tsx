import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { see, startApp, tap } from '../../../test/start-app';
import { leakingWater, twoYears } from '../../../test/two-years';

test('acceptance 11: year mode shows two bars a month and a total for each year', async () => {
  await startApp(twoYears());
  await tap('Statistics', 'tab');
  await tap('Year', 'radio');

  const chart = within(screen.getByLabelText('Year against year · Cost'));
  expect(chart.getAllByLabelText(/^\w+ 2023: \$200\.00$/)).toHaveLength(12);
  expect(chart.getAllByLabelText(/^\w+ 2024: \$330\.00$/)).toHaveLength(12);
  screen.getByLabelText(/^Total for 2023: \$2,400\.00/);
  screen.getByLabelText(/^Total for 2024: \$3,960\.00/);
  await tap('Higher prices added $1,320.00.');
  await see('$1,560.00 more than 2023');
  await tap('Close');

  await tap('March 2024: 110 kWh');
  await see('Electricity · all 31 days');
});

test('a leak stands on Home until it is said to be expected', async () => {
  await startApp(twoYears(leakingWater));
  await see('Possible leak: Kitchen');
  await tap('This is expected');
  await see('It now counts as usual use');
  expect(screen.queryByText('Possible leak: Kitchen')).toBeNull();
});

test('an offer starts at the prices of today, and all years open from the page', async () => {
  await startApp(twoYears());
  await tap('Statistics', 'tab');
  await tap('Would another tariff be cheaper?');
  await see('The same as today');
  await tap('Back');
  await tap('All years');
  await see('Highest');
});

test('a screen reader gets each chart as a table', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  await startApp(twoYears());
  await tap('Statistics', 'tab');
  expect(await screen.findByLabelText('Mar, 2023: $200.00, 2024: $330.00')).toBeTruthy();
  expect(screen.queryByLabelText('March 2024: 110 kWh')).toBeNull();
});
