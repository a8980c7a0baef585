import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { printToFileAsync } from 'expo-print';
import { openAlert } from '@/navigation/open-alert';
import { currentStore } from '@/stores/scope';
import { fill, pick, see, startApp, tap } from '../../../test/start-app';
import { suppliedHome } from '../../../test/supplied-home';

const pending = () => [...Notifications.system.pending.values()];

beforeEach(() =>
  jest.useFakeTimers({
    now: new Date('2025-10-15T08:00'),
    advanceTimers: true,
    doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'],
  }),
);
afterEach(() => jest.useRealTimers());

test('an instalment’s reminder leads to marking it as paid, and is then withdrawn', async () => {
  await startApp(suppliedHome({ remindAt: '09:00' }));
  await waitFor(() => expect(pending()).toHaveLength(13));
  const [{ content }] = pending();
  expect(content).toMatchObject({ title: 'Instalment due', body: '$160.00 to Northern Energy' });
  await act(async () => openAlert(content.data));
  await tap(/October 2025/, 'checkbox');
  await tap('Mark as paid');
  await waitFor(() => expect(pending()).toHaveLength(12));
});

test('a direct debit is recorded at launch, a bill is accepted, and the year is settled with a statement', async () => {
  await startApp(suppliedHome({ debitedAfter: '2025-10-01' }));
  await screen.findByRole('button', { name: 'Due: $0.00' });
  const [october] = currentStore().records.liveWhere('payment', 'instalment', '2025-10');
  expect(october).toMatchObject({ paidOn: '2025-10-15', updatedAt: '1970-01-01T00:00:00.000Z' });

  await tap(/On course for about \$\d+ back on March 31/);
  await see('Likely range');
  await tap(/Check a bill/);
  await pick('Last day', '2025-09-30T12:00');
  await fill('Total for the period', '570');
  await tap('Check it');
  await see('A price that is not in your tariff');
  await tap(/Accept the supplier’s total/);
  await see('Accepted');
  await tap('Back');

  await tap(/Settle the year/);
  await pick('Last day of the year', '2025-09-30T12:00');
  await see('$390.00');
  await tap('I got a refund', 'radio');
  await tap('Settle');
  await see('Nothing left');
  await tap('Statement as a PDF');
  await waitFor(() => expect(printToFileAsync.mock.lastCall[0].html).toContain('Customer number 8841 2207'));
});
