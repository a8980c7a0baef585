import { home } from '../../../test/homes';
import { fill, restartApp, see, startApp, tap } from '../../../test/start-app';

test('a service is added with its price, and has its first bill after a restart', async () => {
  await startApp(home());
  await tap('Add meter');
  await tap(/^Solar, a tank/);
  await tap(/^A bill with no meter/);
  await fill('Name', 'Rent');
  await fill('Price', '900');
  await tap('Save');
  await see('Saved');
  await restartApp();
  await tap(/^Rent/);
  await see(/^For the days up to/);
  await see('$900.00');
});

test('a tank that rose asks what was added', async () => {
  await startApp(
    home([
      { counts: 'down', unit: 'l', tariffs: { '2024-01-01': 2 }, readings: { '2024-01-01': 900, '2024-02-01': 2000 } },
    ]),
  );
  await tap('Check Feb 1, 2024');
  await tap('Save');
  await tap(/^Yes, it was filled/);
  await fill('Added since the previous reading', '1500');
  await tap('Save');
  await see('Filled');
  await see('$800.00');
});
