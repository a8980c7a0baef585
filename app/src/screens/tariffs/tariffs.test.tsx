import { fireEvent, screen } from '@testing-library/react-native';
import { home } from '../../../test/homes';
import { fill, pick, restartApp, see, startApp, tap } from '../../../test/start-app';

test('a bill in pence is typed, tried and saved, and its reading shows each line after a restart', async () => {
  await startApp(home([{ readings: { '2021-09-29': 0, '2021-11-01': 282.262 } }], { currency: 'GBP' }));
  await tap('Set a tariff');
  await tap('My bill has more lines');
  await tap(/^A charge per day/);
  await tap('Save');
  await see('Enter a number.');

  await fill('Consumption', '19.349');
  await fill('Standing charge', '22,63');
  await fill('Tax', '5');
  await tap('Options of Tax');
  await fill('Name on the bill', 'VAT');
  await tap('Done');
  expect(screen.getByLabelText('VAT').props).toMatchObject({ inputMode: 'decimal', enterKeyHint: 'next' });

  await tap('Try it with my bill');
  await pick('From', '2021-09-29T12:00');
  await fill('Use', '282.262');
  await fill('Total on the bill', '65.18');
  await see('33 days × 22.63p');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  expect(await screen.findByRole('button', { name: /It matches your bill/ })).toBeOnTheScreen();
  await tap('Save');
  await see('Saved');

  await restartApp();
  await tap(/^Electricity/);
  await tap(/^Nov 1, 2021/);
  await see('282.262 kWh × 19.349p');
  await see('5% of £62.08');
});
