import { isPending } from '@meters/core';
import { screen } from '@testing-library/react-native';
import { shownRows } from '@/stores/shown-rows';
import { home } from '../../../test/homes';
import { see, startApp, tap } from '../../../test/start-app';

const meter = (name, value, fields = {}) => ({
  name,
  tariffs: { '2024-01-01': 1 },
  readings: { '2024-01-01': 0, '2024-02-01': value },
  ...fields,
});

const HOME = home([meter('Hall', 1), meter('Cellar', 20), meter('Shed', 300, { archived: true }), meter('Loft', 4000)]);
const pending = () => [...shownRows.getState().ledgers.values()].filter(isPending).map(({ meter }) => meter.name);

const paints = jest.requireActual('@/lib/next-paint');

afterEach(() => paints.afterPaint.mockRestore?.());

test("a launch shows what is due on all meters, and opens the first one's form, before it builds the others", async () => {
  jest.spyOn(paints, 'afterPaint').mockReturnValue(() => {});
  await startApp(HOME);
  await see('$4,321.00');
  await tap('Add reading for Hall');
  await see(/^Previous: 1/);
  expect(pending()).toEqual(['Cellar', 'Shed', 'Loft']);
});

test('it then builds them all, and draws their cards', async () => {
  await startApp(HOME);
  await see('Loft');
  expect(screen.getAllByText(/^[\d,]+ kWh$/)).toHaveLength(3);
  expect([pending(), screen.getAllByText('$4,321.00').length]).toEqual([[], 1]);
});
