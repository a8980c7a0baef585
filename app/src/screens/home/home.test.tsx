import { screen } from '@testing-library/react-native';
import { home } from '../../../test/homes';
import { restartApp, see, startApp } from '../../../test/start-app';

const meter = (name, value, fields = {}) => ({
  name,
  tariffs: { '2024-01-01': 1 },
  readings: { '2024-01-01': 0, '2024-02-01': value },
  ...fields,
});

test('after a restart Home shows what is due on all meters, and then each card', async () => {
  await startApp(
    home([meter('Hall', 1), meter('Cellar', 20), meter('Shed', 300, { archived: true }), meter('Loft', 4000)]),
  );
  await restartApp();
  await see('$4,321.00');
  await see('Loft');
  expect(screen.getAllByText(/^[\d,]+ kWh$/)).toHaveLength(3);
});
